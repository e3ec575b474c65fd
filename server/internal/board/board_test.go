package board_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

type object = apptest.Object

func sendJoin(user *apptest.User, inviteCode string) *apptest.Response {
	return user.Post("/boards/join", api.BoardInvite{InviteCode: inviteCode})
}

func TestANewMemberIsAViewerWithoutTheInviteCode(t *testing.T) {
	server := apptest.New(t)
	board, member := server.NewBoard(), server.NewFreeUser()

	joined := apptest.Decode[api.Board](sendJoin(member, *board.InviteCode), http.StatusOK)

	assert.Nil(t, joined.InviteCode)
	assert.Equal(t, []api.BoardMember{
		{UserID: board.Owner.ID, DisplayName: "Alex Rivera", Role: api.BoardRoleOwner},
		{UserID: member.ID, DisplayName: "Alex Rivera", Role: api.BoardRoleViewer},
	}, joined.Members)
}

func TestJoinIgnoresCaseSpacesAndDashes(t *testing.T) {
	server := apptest.New(t)
	code := *server.NewBoard().InviteCode
	require.Len(t, code, 8)

	for _, typed := range []string{strings.ToLower(code), code[:4] + "-" + code[4:], " " + code[:4] + " – " + code[4:] + "\n"} {
		sendJoin(server.NewFreeUser(), typed).RequireStatus(http.StatusOK)
	}
}

func TestJoiningAgainKeepsTheRole(t *testing.T) {
	board := apptest.New(t).NewBoard()

	joined := apptest.Decode[api.Board](sendJoin(board.AddMember(api.BoardRoleEditor), *board.InviteCode), http.StatusOK)

	assert.Equal(t, api.BoardRoleEditor, joined.Role)
}

func TestJoinAttemptsAreRateLimited(t *testing.T) {
	server := apptest.New(t)
	board, user := server.NewBoard(), server.NewFreeUser()
	for range 10 {
		sendJoin(user, "WRONG").RequireStatus(http.StatusNotFound)
	}

	sendJoin(user, *board.InviteCode).RequireStatus(http.StatusTooManyRequests)
	server.Clock.Advance(time.Minute)
	sendJoin(user, *board.InviteCode).RequireStatus(http.StatusOK)
}

func TestAMemberSeesOnlyThePlaceAndCategoryOfTheOwners(t *testing.T) {
	board := apptest.New(t).NewBoard()
	category := board.Owner.CreateCategory("Brand")
	board.Owner.CreateShoot(object{"title": "Personal"})
	board.Owner.CreateShoot(object{"boardId": board.ID, "categoryId": category.ID, "locationId": board.Owner.CreateLocation("Baker Beach").ID})

	shoots := board.AddMember(api.BoardRoleViewer).ListShoots()

	require.Len(t, shoots, 1)
	assert.Equal(t, &category, shoots[0].Category)
	assert.Equal(t, "Baker Beach", shoots[0].Location.Name)
	assert.Nil(t, shoots[0].LocationID)
}

func TestTogglesBelongToEachMember(t *testing.T) {
	board := apptest.New(t).NewBoard()
	shoot := board.Owner.CreateShoot(object{"boardId": board.ID})

	edited := board.AddMember(api.BoardRoleViewer).EditShoot(shoot, object{"notifyScoreChange": false})

	assert.False(t, edited.NotifyScoreChange)
	assert.True(t, edited.NotifyPreShoot)
	assert.Equal(t, shoot, board.Owner.ReloadShoot(shoot))
}

func TestAShootNamesWhoLastChangedIt(t *testing.T) {
	board := apptest.New(t).NewBoard()
	editor := board.AddMember(api.BoardRoleEditor)

	shoot := editor.EditShoot(board.Owner.CreateShoot(object{"boardId": board.ID}), object{"notes": "Permit approved"})

	assert.Equal(t, &api.ShootAuthor{ID: editor.ID, DisplayName: "Alex Rivera"}, board.Owner.ReloadShoot(shoot).UpdatedBy)
}

func TestAnOlderEditThatArrivesLateDoesNotChangeTheNamedAuthor(t *testing.T) {
	board := apptest.New(t).NewBoard()
	editor := board.AddMember(api.BoardRoleEditor)
	shoot := board.Owner.EditShoot(board.Owner.CreateShoot(object{"boardId": board.ID}), object{"title": "Sunrise session"})

	merged := editor.EditShoot(shoot, object{"notes": "Permit approved", "editedAt": apptest.StartTime.Add(-time.Hour)})

	require.Equal(t, "Permit approved", merged.Notes)
	assert.Equal(t, board.Owner.ID, merged.UpdatedBy.ID)
}

func TestAFormerMembersShootsPassToTheBoardsOwner(t *testing.T) {
	server := apptest.New(t)
	for cause, endMembership := range map[string]func(apptest.Board, *apptest.User){
		"leaving":          func(board apptest.Board, member *apptest.User) { member.Post(board.Path+"/leave", nil) },
		"removal":          func(board apptest.Board, member *apptest.User) { board.Owner.Delete(board.MemberPath(member)) },
		"account deletion": func(_ apptest.Board, member *apptest.User) { member.Delete("/me") },
	} {
		board := server.NewBoard()
		member := board.AddMember(api.BoardRoleEditor)
		shoot := member.CreateShoot(object{"boardId": board.ID, "categoryId": member.CreateCategory("Family").ID})

		endMembership(board, member)

		transferred := board.Owner.ReloadShoot(shoot)
		assert.Equal(t, board.Owner.ID, transferred.OwnerID, cause)
		assert.Nil(t, transferred.Category, cause)
	}
}

func TestEachShootOfADeletedBoardBecomesPersonal(t *testing.T) {
	server := apptest.New(t)
	for _, deletesAccount := range []bool{false, true} {
		board := server.NewBoard()
		member := board.AddMember(api.BoardRoleEditor)
		board.Owner.CreateShoot(object{"boardId": board.ID})
		expected := member.CreateShoot(object{"boardId": board.ID, "categoryId": member.CreateCategory("Family").ID})
		expected.BoardID = nil

		if deletesAccount {
			board.Owner.Delete("/me").RequireStatus(http.StatusNoContent)
		} else {
			board.Owner.Delete(board.Path).RequireStatus(http.StatusNoContent)
		}

		assert.Equal(t, []api.Shoot{expected}, member.ListShoots())
	}
}

func TestTheOwnerOfADeletedBoardKeepsTheirShoots(t *testing.T) {
	board := apptest.New(t).NewBoard()
	shoot := board.Owner.CreateShoot(object{"boardId": board.ID})

	board.Owner.Delete(board.Path).RequireStatus(http.StatusNoContent)

	assert.Nil(t, board.Owner.ReloadShoot(shoot).BoardID)
}

func TestNoShootCreatedDuringARemovalStaysWithTheRemovedMember(t *testing.T) {
	board := apptest.New(t).NewBoard()
	member := board.AddMember(api.BoardRoleEditor)
	member.CreateShoot(object{"boardId": board.ID})

	countByStatus := apptest.SendConcurrently(10, func(index int) *apptest.Response {
		if index == 5 {
			return board.Owner.Delete(board.MemberPath(member))
		}
		return member.Post("/shoots", apptest.NewShoot(object{"boardId": board.ID}))
	})

	assert.Zero(t, countByStatus[http.StatusInternalServerError])
	for _, shoot := range board.Owner.ListShoots() {
		assert.Equal(t, board.Owner.ID, shoot.OwnerID)
	}
}

func TestAShootThatLeavesItsBoardKeepsOnlyItsOwnersCategory(t *testing.T) {
	board := apptest.New(t).NewBoard()
	for categoryOwner, isKept := range map[*apptest.User]bool{board.Owner: true, board.AddMember(api.BoardRoleEditor): false} {
		shoot := board.Owner.CreateShoot(object{"boardId": board.ID})
		categoryOwner.EditShoot(shoot, object{"categoryId": categoryOwner.CreateCategory("Family").ID})

		moved := board.Owner.EditShoot(shoot, object{"boardId": nil})

		assert.Equal(t, isKept, moved.Category != nil)
	}
}
