-- +goose Up
-- One row for each phone number or e-mail address that has asked to sign in.
CREATE TABLE sign_in_challenges (
    recipient text PRIMARY KEY,
    -- The hash of the latest code or link token; NULL once it has been used.
    secret_hash text UNIQUE,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    request_count integer NOT NULL,
    window_ends_at timestamptz NOT NULL
);

-- One row for each signed-in device. Its tokens, one for each account, all name this row.
CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name text NOT NULL,
    push_token text,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);

CREATE TABLE reminder_deliveries (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    reminder_id text NOT NULL,
    delivered_at timestamptz NOT NULL,
    PRIMARY KEY (session_id, reminder_id)
);

-- +goose Down
DROP TABLE reminder_deliveries, sessions, sign_in_challenges;
