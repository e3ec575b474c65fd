-- +goose Up
CREATE TABLE users (
    id             uuid PRIMARY KEY,
    email          text NOT NULL UNIQUE,
    display_name   text NOT NULL,
    password_hash  bytea,
    google_subject text UNIQUE,
    pro_expires_at timestamptz,
    shoot_type     text NOT NULL,
    -- NULL stands for the preset of shoot_type.
    preferences    jsonb,
    units          text NOT NULL,
    theme          text NOT NULL,
    onboarded      boolean NOT NULL,
    created_at     timestamptz NOT NULL
);

-- +goose Down
DROP TABLE users;
