-- +goose Up
CREATE TABLE cache_entries (
    name       text        NOT NULL,
    base_url   text        NOT NULL,
    key        text        NOT NULL,
    value      bytea       NOT NULL,
    fetched_at timestamptz NOT NULL,
    -- From refresh_at the entry is served only while its provider fails.
    refresh_at timestamptz NOT NULL,
    -- From expires_at the entry is never served, and the pruning job deletes it.
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (name, base_url, key)
);

CREATE INDEX cache_entries_expires_at_idx ON cache_entries (expires_at);

-- +goose Down
DROP TABLE cache_entries;
