-- +goose Up
-- A row names a file that may exist without a capture. The upload's transaction deletes it.
CREATE TABLE pending_uploads (
    file_id    uuid PRIMARY KEY,
    started_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE pending_uploads;
