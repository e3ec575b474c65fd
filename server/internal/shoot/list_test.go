package shoot_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sunslate.app/server/internal/apptest"
)

// newUserWithShoots returns a user with categorised shoots, half of them on a board.
func newUserWithShoots(server *apptest.Server, shootCount int) *apptest.User {
	board := server.NewBoard()
	references := object{"categoryId": board.Owner.CreateCategory("Brand").ID, "locationId": board.Owner.CreateLocation("Pier").ID}
	for index := range shootCount {
		board.Owner.CreateShoot(references, object{"boardId": []any{board.ID, nil}[index%2]})
	}
	return board.Owner
}

func TestListUsesAConstantNumberOfQueries(t *testing.T) {
	server := apptest.New(t)
	users := map[int]*apptest.User{5: newUserWithShoots(server, 5), 500: newUserWithShoots(server, 500)}
	var queryCount int
	countQuery := func(*gorm.DB) { queryCount++ }
	callbacks := server.App.DB.WithContext(t.Context()).Callback()
	require.NoError(t, callbacks.Query().Register("count", countQuery))
	require.NoError(t, callbacks.Row().Register("count", countQuery))
	require.NoError(t, callbacks.Raw().Register("count", countQuery))

	for shootCount, user := range users {
		queryCount = 0
		assert.Len(t, user.ListShoots(), shootCount)
		assert.Equal(t, 2, queryCount, "expected one query for the session and one for %d shoots", shootCount)
	}
}

func BenchmarkListShoots(b *testing.B) {
	server := apptest.New(b)
	for _, shootCount := range []int{5, 50, 500} {
		user := newUserWithShoots(server, shootCount)
		b.Run(fmt.Sprintf("shoots=%d", shootCount), func(b *testing.B) {
			request := httptest.NewRequestWithContext(b.Context(), http.MethodGet, "/shoots", nil)
			request.Header.Set("Authorization", "Bearer "+user.AccessToken())
			for b.Loop() {
				recorder := httptest.NewRecorder()
				server.App.Router.ServeHTTP(recorder, request)
				require.Equal(b, http.StatusOK, recorder.Code)
			}
		})
	}
}
