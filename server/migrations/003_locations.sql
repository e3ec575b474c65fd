-- +goose Up
CREATE TABLE locations (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name       text NOT NULL,
    lat        double precision NOT NULL,
    lon        double precision NOT NULL,
    timezone   text NOT NULL,
    sort_order integer NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX locations_user_id_idx ON locations (user_id);

-- +goose Down
DROP TABLE locations;
