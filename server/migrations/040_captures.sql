-- +goose Up
-- A row without a shoot or an uploader is an orphan. It stays, unreadable, until its file is deleted.
CREATE TABLE captures (
    file_id       uuid PRIMARY KEY,
    shoot_id      uuid REFERENCES shoots ON DELETE SET NULL,
    uploader_id   uuid REFERENCES users ON DELETE SET NULL,
    id            uuid NOT NULL,
    location_name text NOT NULL,
    lat           double precision NOT NULL,
    lon           double precision NOT NULL,
    timezone      text NOT NULL,
    event_type    text NOT NULL,
    event_time    timestamptz NOT NULL,
    saved_at      timestamptz NOT NULL
);
CREATE INDEX captures_shoot_id_idx ON captures (shoot_id);
CREATE INDEX captures_uploader_id_idx ON captures (uploader_id);

-- +goose Down
DROP TABLE captures;
