-- +goose Up
CREATE TABLE calendar_feeds (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- Not hashed, because the app shows the feed's address again on every device.
    token   text UNIQUE,
    filter  jsonb NOT NULL
);

-- +goose Down
DROP TABLE calendar_feeds;
