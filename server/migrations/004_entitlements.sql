-- +goose Up
-- users.pro_expires_at is the latest expires_at among the user's entitlements.
CREATE TABLE entitlements (
    source     text NOT NULL CHECK (source IN ('store', 'operator')),
    reference  text NOT NULL,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (source, reference)
);
CREATE INDEX entitlements_user_id_idx ON entitlements (user_id);

-- +goose Down
DROP TABLE entitlements;
