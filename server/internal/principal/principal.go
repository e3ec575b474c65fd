// Package principal carries the authenticated caller in a request's context.
package principal

import (
	"context"

	"github.com/google/uuid"
)

// Principal identifies a signed-in user and the session that they use.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

type contextKey struct{}

// NewContext returns a copy of ctx that carries caller.
func NewContext(ctx context.Context, caller Principal) context.Context {
	return context.WithValue(ctx, contextKey{}, caller)
}

// UserID returns the caller's user id. It panics in an operation that declares no security.
func UserID(ctx context.Context) uuid.UUID {
	return ctx.Value(contextKey{}).(Principal).UserID
}

// FindUserID returns the caller's user id. Jobs and public operations have none.
func FindUserID(ctx context.Context) (userID uuid.UUID, isFound bool) {
	caller, isFound := ctx.Value(contextKey{}).(Principal)
	return caller.UserID, isFound
}

// SessionID returns the caller's session id. It panics in an operation that declares no security.
func SessionID(ctx context.Context) uuid.UUID {
	return ctx.Value(contextKey{}).(Principal).SessionID
}
