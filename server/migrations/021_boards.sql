-- +goose Up
CREATE TABLE boards (
    id          uuid PRIMARY KEY,
    owner_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name        text NOT NULL,
    invite_code text NOT NULL UNIQUE
);
CREATE INDEX boards_owner_id_idx ON boards (owner_id);

CREATE TABLE board_members (
    board_id   uuid NOT NULL REFERENCES boards ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role       text NOT NULL CHECK (role IN ('owner', 'editor', 'viewer')),
    join_order bigint GENERATED ALWAYS AS IDENTITY,
    PRIMARY KEY (board_id, user_id)
);
CREATE INDEX board_members_user_id_idx ON board_members (user_id);

-- +goose Down
DROP TABLE board_members;
DROP TABLE boards;
