-- +goose Up
-- One row for each phone number or e-mail address that has asked to sign in.
CREATE TABLE sign_in_challenges (
    recipient text PRIMARY KEY,
    secret_hash text UNIQUE,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    request_count integer NOT NULL,
    window_started_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE sign_in_challenges;
