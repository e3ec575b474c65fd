-- +goose Up
-- However a session ends, every replica rechecks that user's open WebSockets.
-- +goose StatementBegin
CREATE FUNCTION notify_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('session_revocations', OLD.user_id::text);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER sessions_notify_revoked AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_session_revoked();

-- +goose Down
DROP TRIGGER sessions_notify_revoked ON sessions;
DROP FUNCTION notify_session_revoked;
