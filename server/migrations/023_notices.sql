-- +goose Up
CREATE TABLE notices (
    sequence   bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    id         uuid NOT NULL,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    shoot_id   uuid NOT NULL REFERENCES shoots ON DELETE CASCADE,
    title      text NOT NULL,
    body       text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX notices_user_id_idx ON notices (user_id, sequence);
CREATE INDEX notices_shoot_id_idx ON notices (shoot_id);

-- A user without a row has both settings on.
CREATE TABLE notification_settings (
    user_id      uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    pre_shoot    boolean NOT NULL,
    score_change boolean NOT NULL
);

-- +goose Down
DROP TABLE notification_settings;
DROP TABLE notices;
