package board_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

const (
	boardLimit  = 20
	memberLimit = 50
)

func createBoardsConcurrently(user *apptest.User, count int) (countByStatus map[int]int) {
	return apptest.SendConcurrently(count, func(int) *apptest.Response { return user.Post("/boards", api.BoardName{Name: "Crew"}) })
}

func TestConcurrentCreatesStopAtTheBoardLimit(t *testing.T) {
	countByStatus := createBoardsConcurrently(apptest.New(t).NewProUser(), boardLimit+5)

	assert.Equal(t, map[int]int{http.StatusCreated: boardLimit, http.StatusConflict: 5}, countByStatus)
}

func TestJoiningCountsAgainstTheBoardLimit(t *testing.T) {
	server := apptest.New(t)
	user := server.NewProUser()
	createBoardsConcurrently(user, boardLimit)

	sendJoin(user, *server.NewBoard().InviteCode).RequireError(http.StatusConflict, "board_limit")
}

func TestAFullBoardRefusesOnlyNewMembers(t *testing.T) {
	server := apptest.New(t)
	board := server.NewBoard()
	apptest.InsertViewers(t, server.App.DB, board.ID, memberLimit-2)
	lastMember := board.AddMember(api.BoardRoleViewer)

	sendJoin(server.NewFreeUser(), *board.InviteCode).RequireError(http.StatusConflict, "member_limit")
	sendJoin(lastMember, *board.InviteCode).RequireStatus(http.StatusOK)
}
