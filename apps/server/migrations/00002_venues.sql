-- +goose Up
CREATE TABLE venues (
    account_id uuid NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    name text NOT NULL,
    type text NOT NULL,
    capacity integer NOT NULL,
    gstin text,
    state_code text NOT NULL,
    invoice_prefix text NOT NULL,
    next_invoice_seq integer NOT NULL,
    invoice_financial_year integer NOT NULL,
    archived boolean NOT NULL,
    legal_name text NOT NULL,
    address text NOT NULL,
    phone text,
    charges_gst boolean NOT NULL,
    uses_own_place_of_supply boolean NOT NULL,
    upi_id text,
    terms_and_conditions text NOT NULL,
    tax_defaults jsonb NOT NULL,
    festival_region text,
    instalment_plan jsonb NOT NULL,
    extra_presets jsonb NOT NULL,
    PRIMARY KEY (account_id, id),
    CONSTRAINT venues_unique_prefix EXCLUDE (invoice_prefix WITH =, account_id WITH =)
        WHERE (deleted_at IS NULL)
        DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX venues_version ON venues (account_id, version) WHERE version IS NOT NULL;

-- A prefix that has numbered a document belongs to its venue for good.
CREATE TABLE used_prefixes (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    prefix text NOT NULL,
    venue_id uuid NOT NULL,
    PRIMARY KEY (account_id, id),
    UNIQUE (account_id, prefix),
    FOREIGN KEY (account_id, venue_id) REFERENCES venues ON DELETE CASCADE
);

CREATE TABLE slots (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    venue_id uuid NOT NULL,
    label text NOT NULL,
    start_time text NOT NULL,
    end_time text NOT NULL,
    base_rate_paise bigint NOT NULL,
    muhurat_rate_paise bigint,
    weekend_rate_paise bigint,
    archived boolean NOT NULL,
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, venue_id) REFERENCES venues ON DELETE CASCADE
);
CREATE INDEX slots_version ON slots (account_id, version) WHERE version IS NOT NULL;
CREATE INDEX slots_venue_id ON slots (account_id, venue_id) WHERE venue_id IS NOT NULL;

CREATE TABLE packages (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    venue_id uuid NOT NULL,
    name text NOT NULL,
    components jsonb NOT NULL,
    archived boolean NOT NULL,
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, venue_id) REFERENCES venues ON DELETE CASCADE
);
CREATE INDEX packages_version ON packages (account_id, version) WHERE version IS NOT NULL;
CREATE INDEX packages_venue_id ON packages (account_id, venue_id) WHERE venue_id IS NOT NULL;

CREATE TABLE rooms (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    venue_id uuid NOT NULL,
    number text NOT NULL,
    type text NOT NULL,
    rate_paise bigint NOT NULL,
    archived boolean NOT NULL,
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, venue_id) REFERENCES venues ON DELETE CASCADE
);
CREATE INDEX rooms_version ON rooms (account_id, version) WHERE version IS NOT NULL;
CREATE INDEX rooms_venue_id ON rooms (account_id, venue_id) WHERE venue_id IS NOT NULL;

CREATE TABLE menu_items (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    venue_id uuid NOT NULL,
    name text NOT NULL,
    category text NOT NULL,
    veg boolean NOT NULL,
    price_per_plate_paise bigint NOT NULL,
    archived boolean NOT NULL,
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, venue_id) REFERENCES venues ON DELETE CASCADE
);
CREATE INDEX menu_items_version ON menu_items (account_id, version) WHERE version IS NOT NULL;
CREATE INDEX menu_items_venue_id ON menu_items (account_id, venue_id) WHERE venue_id IS NOT NULL;

CREATE TABLE auspicious_dates (
    account_id uuid NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    date date NOT NULL,
    name text NOT NULL,
    kind text NOT NULL,
    region text NOT NULL,
    is_hidden boolean NOT NULL,
    PRIMARY KEY (account_id, id)
);
CREATE INDEX auspicious_dates_version ON auspicious_dates (account_id, version) WHERE version IS NOT NULL;

-- +goose Down
DROP TABLE auspicious_dates, menu_items, rooms, packages, slots, used_prefixes, venues;
