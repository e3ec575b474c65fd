package board_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	openapi "sunslate.app/server/api"
	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

var callerRoles = [...]string{"owner", "editor", "viewer", "removed", "nonMember"}

type routeCase struct {
	route string
	// newBody is nil for a request without a body.
	newBody func(apptest.Board) any
	// expectedStatuses follows the order of callerRoles.
	expectedStatuses [len(callerRoles)]int
}

func withBody(body object) func(apptest.Board) any {
	return func(apptest.Board) any { return body }
}

func newRouteCases(server *apptest.Server) []routeCase {
	newInvite := func(board apptest.Board) any { return object{"inviteCode": board.InviteCode} }
	newShoot := func(board apptest.Board) any { return apptest.NewShoot(object{"boardId": board.ID}) }
	return []routeCase{
		{"GET /boards", nil, [...]int{200, 200, 200, 200, 200}},
		{"POST /boards", withBody(object{"name": "Only the owner has Pro"}), [...]int{201, 403, 403, 403, 403}},
		{"POST /boards/join", newInvite, [...]int{200, 200, 200, 404, 200}},
		{"GET /boards/{id}", nil, [...]int{200, 200, 200, 404, 404}},
		{"PATCH /boards/{id}", withBody(object{"name": "Renamed"}), [...]int{200, 403, 403, 404, 404}},
		{"DELETE /boards/{id}", nil, [...]int{204, 403, 403, 404, 404}},
		{"POST /boards/{id}/leave", nil, [...]int{403, 204, 204, 404, 404}},
		{"PATCH /boards/{id}/members/{userId}", withBody(object{"role": "editor"}), [...]int{200, 403, 403, 404, 404}},
		{"DELETE /boards/{id}/members/{userId}", nil, [...]int{200, 403, 403, 404, 404}},
		{"GET /shoots", nil, [...]int{200, 200, 200, 200, 200}},
		{"POST /shoots", newShoot, [...]int{201, 201, 403, 404, 404}},
		{"GET /shoots/{id}", nil, [...]int{200, 200, 200, 404, 404}},
		{"GET /shoots/{id}/scores", nil, [...]int{200, 200, 200, 404, 404}},
		{"PATCH /shoots/{id}", withBody(server.NewEdit(object{"title": "Renamed"})), [...]int{200, 200, 403, 404, 404}},
		{"PATCH /shoots/{id}", withBody(server.NewEdit(object{"boardId": nil})), [...]int{200, 403, 403, 404, 404}},
		{"PATCH /shoots/{id}", withBody(server.NewEdit(object{"notifyPreShoot": false})), [...]int{200, 200, 200, 404, 404}},
		{"DELETE /shoots/{id}", nil, [...]int{200, 200, 403, 404, 404}},
	}
}

func newCaller(server *apptest.Server, board apptest.Board, role string) *apptest.User {
	switch role {
	case "owner":
		return board.Owner
	case "nonMember":
		return server.NewFreeUser()
	case "removed":
		member := board.AddMember(api.BoardRoleEditor)
		board.Owner.Delete(board.MemberPath(member)).RequireStatus(200)
		return member
	default:
		return board.AddMember(api.BoardRole(role))
	}
}

func TestEachRouteAsEachRole(t *testing.T) {
	server := apptest.New(t)
	for caseIndex, testCase := range newRouteCases(server) {
		for roleIndex, role := range callerRoles {
			board := server.NewBoard()
			method, path, _ := strings.Cut(strings.NewReplacer(
				"/boards/{id}", board.Path,
				"/shoots/{id}", apptest.ShootPath(board.Owner.CreateShoot(object{"boardId": board.ID})),
				"{userId}", board.AddMember(api.BoardRoleViewer).ID.String(),
			).Replace(testCase.route), " ")
			var body any
			if testCase.newBody != nil {
				body = testCase.newBody(board)
			}

			response := newCaller(server, board, role).Send(method, path, body)

			assert.Equal(t, testCase.expectedStatuses[roleIndex], response.Status, "case %d: %s as %s", caseIndex, testCase.route, role)
		}
	}
}

func TestRouteCasesCoverEveryBoardAndShootOperation(t *testing.T) {
	spec, err := openapi.Load()
	require.NoError(t, err)
	expected, covered := map[string]bool{}, map[string]bool{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if tag := operation.Tags[0]; tag == "boards" || tag == "shoots" {
				expected[method+" "+path] = true
			}
		}
	}

	for _, testCase := range newRouteCases(apptest.New(t)) {
		covered[testCase.route] = true
	}

	assert.Equal(t, expected, covered)
}

func TestOnlyMembersListABoardAndItsShoots(t *testing.T) {
	server := apptest.New(t)
	for role, expectedCount := range map[string]int{"owner": 1, "editor": 1, "viewer": 1, "removed": 0, "nonMember": 0} {
		board := server.NewBoard()
		board.Owner.CreateShoot(object{"boardId": board.ID})

		caller := newCaller(server, board, role)

		assert.Len(t, apptest.Decode[[]api.Board](caller.Get("/boards"), 200), expectedCount, role)
		assert.Len(t, caller.ListShoots(), expectedCount, role)
	}
}
