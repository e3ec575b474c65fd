-- +goose Up
CREATE TABLE assistant_conversations (
    user_id         uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- Replies within the UTC day of last_message_at.
    message_count   integer NOT NULL,
    last_message_at timestamptz NOT NULL,
    last_message_id uuid,
    last_reply      jsonb NOT NULL,
    -- The last question that was understood, which a follow-up continues.
    last_question   jsonb
);

-- +goose Down
DROP TABLE assistant_conversations;
