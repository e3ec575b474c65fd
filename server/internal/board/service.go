// Package board manages shared boards and their members.
package board

import (
	"context"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/live"
	"sunslate.app/server/internal/plan"
	"sunslate.app/server/internal/ratelimit"
	"sunslate.app/server/internal/text"
)

const (
	joinBurst          = 10
	joinRefillInterval = time.Minute
)

var (
	errBlankName = apperror.InvalidField("name", "Enter a name.")
	errOwnerOnly = apperror.New(apperror.KindForbidden, "owner_only", "Only the board's owner can do this.")
)

// Service applies the rules of boards. A board is reported as not found to anyone but its members.
type Service struct {
	store       store
	transactor  database.Transactor
	publisher   live.Publisher
	plans       *plan.Service
	joinLimiter *ratelimit.Limiter
}

// NewService returns a Service.
func NewService(db *database.DB, plans *plan.Service, clock clock.Clock) *Service {
	return &Service{
		store:       store{db},
		transactor:  db,
		publisher:   live.NewPublisher(db),
		plans:       plans,
		joinLimiter: ratelimit.New(clock, joinBurst, joinRefillInterval),
	}
}

// List returns the user's boards in the order they joined.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]api.Board, error) {
	memberships, err := s.store.listMemberships(ctx, userID)
	boards := make([]api.Board, len(memberships))
	for index, membership := range memberships {
		boards[index] = membership.toResponse()
	}
	return boards, err
}

// Get returns one of the user's boards.
func (s *Service) Get(ctx context.Context, userID, id uuid.UUID) (api.Board, error) {
	membership, err := s.store.getMembership(ctx, userID, id)
	return membership.toResponse(), err
}

// Create adds a board that the user owns. It needs Pro.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, name string) (api.Board, error) {
	if err := s.plans.RequirePro(ctx, userID, "shared boards"); err != nil {
		return api.Board{}, err
	}
	created := board{ID: uuid.New(), OwnerID: userID, Name: text.NormalizeLine(name), InviteCode: generateInviteCode()}
	if created.Name == "" {
		return api.Board{}, errBlankName
	}
	err := s.transactor.Transaction(ctx, func(ctx context.Context) error {
		if err := s.store.insert(ctx, created); err != nil {
			return err
		}
		return s.addMember(ctx, boardMember{BoardID: created.ID, UserID: userID, Role: api.BoardRoleOwner})
	})
	if err != nil {
		return api.Board{}, err
	}
	return s.Get(ctx, userID, created.ID)
}

// Rename changes the name of a board that the user owns.
func (s *Service) Rename(ctx context.Context, userID, id uuid.UUID, name string) (api.Board, error) {
	if name = text.NormalizeLine(name); name == "" {
		return api.Board{}, errBlankName
	}
	err := s.modifyOwnedBoard(ctx, userID, id, func(ctx context.Context) error {
		return s.store.update(ctx, board{ID: id, Name: name})
	})
	if err != nil {
		return api.Board{}, err
	}
	return s.Get(ctx, userID, id)
}

// Delete removes a board that the user owns. Each shoot becomes a personal one of its own owner.
func (s *Service) Delete(ctx context.Context, userID, id uuid.UUID) error {
	return s.modifyOwnedBoard(ctx, userID, id, func(ctx context.Context) error {
		return s.store.delete(ctx, id)
	})
}

// modifyBoard runs modify with the board locked. It notifies everyone who was a member before
// modify ran, so a removed member learns of their removal.
func (s *Service) modifyBoard(ctx context.Context, userID, id uuid.UUID, modify func(context.Context, membership) error) error {
	return s.transactor.Transaction(ctx, func(ctx context.Context) error {
		if err := s.store.lock(ctx, id); err != nil {
			return err
		}
		current, err := s.store.getMembership(ctx, userID, id)
		if err != nil {
			return err
		}
		if err := s.publisher.PublishBoardChanged(ctx, id); err != nil {
			return err
		}
		return modify(ctx, current)
	})
}

func (s *Service) modifyOwnedBoard(ctx context.Context, userID, id uuid.UUID, modify func(context.Context) error) error {
	return s.modifyBoard(ctx, userID, id, func(ctx context.Context, current membership) error {
		if current.Role != api.BoardRoleOwner {
			return errOwnerOnly
		}
		return modify(ctx)
	})
}
