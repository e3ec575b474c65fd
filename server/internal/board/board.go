package board

import (
	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
)

type board struct {
	ID         uuid.UUID
	OwnerID    uuid.UUID
	Name       string
	InviteCode string
}

type boardMember struct {
	BoardID uuid.UUID
	UserID  uuid.UUID
	Role    api.BoardRole
}

// membership is a board as one of its members sees it.
type membership struct {
	Board   board `gorm:"embedded"`
	Role    api.BoardRole
	Members []api.BoardMember `gorm:"serializer:json"`
}

func (m membership) toResponse() api.Board {
	response := api.Board{ID: m.Board.ID, Name: m.Board.Name, OwnerID: m.Board.OwnerID, Role: m.Role, Members: m.Members}
	if m.Role == api.BoardRoleOwner {
		response.InviteCode = &m.Board.InviteCode
	}
	return response
}
