-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE users (
    id uuid PRIMARY KEY,
    phone text UNIQUE,
    email text UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- Every write transaction increments its account's row first, so version order equals commit order.
-- Deleting the row deletes the whole account.
CREATE TABLE account_versions (
    account_id uuid PRIMARY KEY,
    version bigint NOT NULL,
    epoch uuid NOT NULL DEFAULT gen_random_uuid()
) WITH (fillfactor = 50);

-- Every synced table starts with the same six columns. A deleted row stays as a tombstone, and
-- field_times holds the time at which each field was last written, once the row has been updated.
-- Secondary indexes are partial (IS NOT NULL) so that the planner cannot pick one for account_id
-- alone. Without statistics it otherwise does, and a foreign key check then scans the whole account.
CREATE TABLE accounts (
    account_id uuid NOT NULL REFERENCES account_versions ON DELETE CASCADE,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    name text NOT NULL,
    owner_user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (id),
    UNIQUE (account_id, id),
    CHECK (id = account_id)
);

-- One row for each mutation that a push applied. Its id is the mutation's.
CREATE TABLE applied_mutations (
    account_id uuid NOT NULL REFERENCES account_versions ON DELETE CASCADE,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    PRIMARY KEY (account_id, id)
);

-- reset_version is the last version at which a record moved into or out of the member's venues.
CREATE TABLE members (
    account_id uuid NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    user_id uuid REFERENCES users,
    role text NOT NULL,
    venue_ids uuid[] NOT NULL,
    active boolean NOT NULL,
    name text NOT NULL,
    phone text,
    email text,
    reset_version bigint NOT NULL DEFAULT 0,
    PRIMARY KEY (account_id, id),
    CONSTRAINT members_one_per_user EXCLUDE (user_id WITH =, account_id WITH =)
        WHERE (active AND deleted_at IS NULL)
        DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX members_version ON members (account_id, version) WHERE version IS NOT NULL;
CREATE INDEX members_invited_phone ON members (phone) WHERE user_id IS NULL;
CREATE INDEX members_invited_email ON members (email) WHERE user_id IS NULL;

CREATE TABLE role_permissions (
    account_id uuid NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    field_times jsonb,
    role text NOT NULL,
    flags jsonb NOT NULL,
    PRIMARY KEY (account_id, id),
    UNIQUE (account_id, role)
);
CREATE INDEX role_permissions_version ON role_permissions (account_id, version) WHERE version IS NOT NULL;

-- +goose Down
DROP TABLE role_permissions, members, applied_mutations, accounts, account_versions, users;
