package apptest

import (
	"net/http"

	"sunslate.app/server/internal/api"
)

// Board is a shared board and its owner.
type Board struct {
	api.Board
	Owner *User
	Path  string
}

// NewBoard creates a board that a new Pro user owns.
func (s *Server) NewBoard() Board {
	s.t.Helper()
	owner := s.NewProUser()
	created := Decode[api.Board](owner.Post("/boards", api.BoardName{Name: "Studio board"}), http.StatusCreated)
	return Board{Board: created, Owner: owner, Path: "/boards/" + created.ID.String()}
}

// AddMember returns a new Free user who has joined the board with role.
func (b Board) AddMember(role api.BoardRole) *User {
	b.Owner.server.t.Helper()
	member := b.Owner.server.NewFreeUser()
	member.Post("/boards/join", Object{"inviteCode": b.InviteCode}).RequireStatus(http.StatusOK)
	b.Owner.Patch(b.MemberPath(member), Object{"role": role}).RequireStatus(http.StatusOK)
	return member
}

// MemberPath returns the path of member on the board.
func (b Board) MemberPath(member *User) string {
	return b.Path + "/members/" + member.ID.String()
}
