-- +goose Up
CREATE TABLE categories (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name       text NOT NULL,
    color      text NOT NULL,
    sort_order bigint GENERATED ALWAYS AS IDENTITY
);
CREATE UNIQUE INDEX categories_user_id_name_idx ON categories (user_id, lower(name));

-- +goose Down
DROP TABLE categories;
