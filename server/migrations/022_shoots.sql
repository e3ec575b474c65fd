-- +goose Up
CREATE TABLE shoots (
    id                uuid PRIMARY KEY,
    owner_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    board_id          uuid REFERENCES boards ON DELETE SET NULL,
    category_id       uuid REFERENCES categories ON DELETE SET NULL,
    title             text NOT NULL,
    notes             text NOT NULL,
    shoot_type        text NOT NULL,
    cancelled         boolean NOT NULL,
    location_id       uuid REFERENCES locations ON DELETE SET NULL,
    location_name     text NOT NULL,
    location_lat      double precision NOT NULL,
    location_lon      double precision NOT NULL,
    location_timezone text NOT NULL,
    cell_key          text COLLATE "C" NOT NULL,
    start_at          timestamptz NOT NULL,
    end_at            timestamptz NOT NULL,
    saved_as_done     boolean NOT NULL,
    sync_state        jsonb NOT NULL,
    revision          integer NOT NULL,
    updated_at        timestamptz NOT NULL,
    updated_by_id     uuid REFERENCES users ON DELETE SET NULL,
    score_state       jsonb,
    -- Every write to score_state increments score_version, which makes it a compare-and-swap.
    score_version     bigint NOT NULL DEFAULT 0,
    last_notice_at    timestamptz,
    CHECK (end_at > start_at AND end_at - start_at <= interval '24 hours')
);
CREATE INDEX shoots_owner_id_idx ON shoots (owner_id, end_at);
CREATE INDEX shoots_board_id_idx ON shoots (board_id) WHERE board_id IS NOT NULL;
CREATE INDEX shoots_category_id_idx ON shoots (category_id) WHERE category_id IS NOT NULL;
CREATE INDEX shoots_location_id_idx ON shoots (location_id) WHERE location_id IS NOT NULL;
CREATE INDEX shoots_updated_by_id_idx ON shoots (updated_by_id);
-- end_at lets the refresh job skip past shoots without reading their rows.
CREATE INDEX shoots_refresh_idx ON shoots (cell_key, id, end_at);

-- A member without a row has both toggles on.
CREATE TABLE shoot_toggles (
    shoot_id            uuid NOT NULL REFERENCES shoots ON DELETE CASCADE,
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    notify_pre_shoot    boolean NOT NULL,
    notify_score_change boolean NOT NULL,
    PRIMARY KEY (shoot_id, user_id)
);
CREATE INDEX shoot_toggles_user_id_idx ON shoot_toggles (user_id);

CREATE TABLE shoot_tombstones (
    id       uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    board_id uuid
);
CREATE INDEX shoot_tombstones_owner_id_idx ON shoot_tombstones (owner_id);

CREATE TABLE score_samples (
    shoot_id      uuid NOT NULL REFERENCES shoots ON DELETE CASCADE,
    score_version bigint NOT NULL,
    sampled_at    timestamptz NOT NULL,
    score         smallint NOT NULL,
    PRIMARY KEY (shoot_id, score_version)
);

-- The one definition of who may read and edit a shoot, with that user's toggles.
CREATE VIEW shoot_access AS
SELECT
    shoot_id,
    user_id,
    can_edit,
    notify_pre_shoot IS NOT false AS notify_pre_shoot,
    notify_score_change IS NOT false AS notify_score_change
FROM (
    SELECT id AS shoot_id, owner_id AS user_id, true AS can_edit FROM shoots WHERE board_id IS NULL
    UNION ALL
    SELECT id, user_id, role <> 'viewer' FROM shoots JOIN board_members USING (board_id)
) AS readers
LEFT JOIN shoot_toggles USING (shoot_id, user_id);

-- +goose Down
DROP VIEW shoot_access;
DROP TABLE score_samples;
DROP TABLE shoot_tombstones;
DROP TABLE shoot_toggles;
DROP TABLE shoots;
