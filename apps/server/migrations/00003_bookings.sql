-- +goose Up
CREATE TABLE customers (
    account_id uuid NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    name text NOT NULL,
    phone text NOT NULL,
    state_code text NOT NULL,
    gstin text,
    address text NOT NULL,
    PRIMARY KEY (account_id, id)
);
CREATE INDEX customers_version ON customers (account_id, version) WHERE version IS NOT NULL;

CREATE TABLE bookings (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    venue_id uuid NOT NULL,
    customer_id uuid,
    date date NOT NULL,
    slot_ids uuid[] NOT NULL,
    event_type text NOT NULL,
    guests integer NOT NULL,
    package_id uuid,
    status text NOT NULL,
    hold_until date,
    discount_paise bigint NOT NULL,
    cancellation_charge_paise bigint NOT NULL,
    parent_booking_id uuid,
    note text NOT NULL,
    is_block boolean NOT NULL,
    instalments jsonb NOT NULL,
    opening_total_paise bigint NOT NULL,
    created_by uuid NOT NULL,
    is_created_cancelled boolean NOT NULL,
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, venue_id) REFERENCES venues ON DELETE CASCADE,
    FOREIGN KEY (account_id, customer_id) REFERENCES customers ON DELETE CASCADE,
    FOREIGN KEY (account_id, package_id) REFERENCES packages ON DELETE CASCADE,
    FOREIGN KEY (account_id, parent_booking_id) REFERENCES bookings ON DELETE CASCADE
);
CREATE INDEX bookings_version ON bookings (account_id, version) WHERE version IS NOT NULL;
CREATE INDEX bookings_venue_id_date ON bookings (account_id, venue_id, date) WHERE venue_id IS NOT NULL;
CREATE INDEX bookings_customer_id ON bookings (account_id, customer_id) WHERE customer_id IS NOT NULL;
CREATE INDEX bookings_package_id ON bookings (account_id, package_id) WHERE package_id IS NOT NULL;
CREATE INDEX bookings_parent_booking_id ON bookings (account_id, parent_booking_id) WHERE parent_booking_id IS NOT NULL;

-- One row for each slot that a live booking takes. Only the triggers below write it, so no write to
-- bookings can bypass its primary key. The key is deferred so that two bookings can swap slots.
CREATE TABLE slot_occupancies (
    account_id uuid NOT NULL,
    venue_id uuid NOT NULL,
    date date NOT NULL,
    slot_id uuid NOT NULL,
    booking_id uuid NOT NULL,
    PRIMARY KEY (account_id, venue_id, date, slot_id) DEFERRABLE INITIALLY DEFERRED,
    FOREIGN KEY (account_id, booking_id) REFERENCES bookings ON DELETE CASCADE
);
CREATE INDEX slot_occupancies_booking_id ON slot_occupancies (account_id, booking_id) WHERE booking_id IS NOT NULL;

-- +goose StatementBegin
CREATE FUNCTION update_slot_occupancies() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    freed record;
BEGIN
    IF TG_OP = 'UPDATE' THEN
        FOR freed IN SELECT * FROM old_bookings WHERE status <> 'cancelled' AND deleted_at IS NULL LOOP
            DELETE FROM slot_occupancies WHERE account_id = freed.account_id AND booking_id = freed.id;
        END LOOP;
    END IF;
    INSERT INTO slot_occupancies
    SELECT account_id, venue_id, date, unnest(slot_ids), id
    FROM new_bookings WHERE status <> 'cancelled' AND deleted_at IS NULL;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER bookings_inserted AFTER INSERT ON bookings
    REFERENCING NEW TABLE AS new_bookings
    FOR EACH STATEMENT EXECUTE FUNCTION update_slot_occupancies();
CREATE TRIGGER bookings_updated AFTER UPDATE ON bookings
    REFERENCING OLD TABLE AS old_bookings NEW TABLE AS new_bookings
    FOR EACH STATEMENT EXECUTE FUNCTION update_slot_occupancies();

CREATE TABLE line_items (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    booking_id uuid NOT NULL,
    kind text NOT NULL,
    description text NOT NULL,
    qty double precision NOT NULL,
    unit_paise bigint NOT NULL,
    gst_rate_pct double precision NOT NULL,
    hsn_sac text NOT NULL,
    source_id uuid,
    creation_order bigint NOT NULL,
    PRIMARY KEY (account_id, id),
    FOREIGN KEY (account_id, booking_id) REFERENCES bookings ON DELETE CASCADE
);
CREATE INDEX line_items_version ON line_items (account_id, version) WHERE version IS NOT NULL;
CREATE INDEX line_items_booking_id ON line_items (account_id, booking_id) WHERE booking_id IS NOT NULL;

-- Append-only: one row for each mutation and each booking that it changed.
CREATE TABLE booking_history (
    account_id uuid NOT NULL,
    booking_id uuid NOT NULL,
    version bigint NOT NULL,
    mutation_index integer NOT NULL,
    member_id uuid NOT NULL,
    occurred_at timestamptz NOT NULL,
    changes json NOT NULL,
    PRIMARY KEY (account_id, booking_id, version, mutation_index),
    FOREIGN KEY (account_id, booking_id) REFERENCES bookings ON DELETE CASCADE
);

-- +goose Down
DROP TABLE booking_history, line_items, slot_occupancies, bookings, customers;
DROP FUNCTION update_slot_occupancies;
