package apptest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/database"
)

const insertDoneShootsQuery = `
	INSERT INTO shoots
	SELECT copy.* FROM shoots, generate_series(1, ?) AS n, jsonb_populate_record(shoots, jsonb_build_object(
		'id', gen_random_uuid(),
		'start_at', start_at - make_interval(days => 30 + n),
		'end_at', end_at - make_interval(days => 30 + n)
	)) AS copy
	WHERE shoots.id = ?`

const insertViewersQuery = `
	WITH viewers AS (
		INSERT INTO users (id, email, display_name, shoot_type, units, theme, onboarded, created_at)
		SELECT gen_random_uuid(), gen_random_uuid() || '@example.test', 'Viewer', 'portrait', 'metric', 'system', true, now()
		FROM generate_series(1, ?)
		RETURNING id
	)
	INSERT INTO board_members (board_id, user_id, role) SELECT ?, id, 'viewer' FROM viewers`

// InsertDoneShoots inserts count copies of a shoot, each over a month before it.
func InsertDoneShoots(t testing.TB, db *database.DB, shootID uuid.UUID, count int) {
	t.Helper()
	require.NoError(t, db.WithContext(t.Context()).Exec(insertDoneShootsQuery, count, shootID).Error)
}

// InsertViewers inserts count new users as viewers of a board.
func InsertViewers(t testing.TB, db *database.DB, boardID uuid.UUID, count int) {
	t.Helper()
	require.NoError(t, db.WithContext(t.Context()).Exec(insertViewersQuery, count, boardID).Error)
}
