// Package apperror defines the errors that are reported to the client. Any other error is
// internal: it is logged, and its text never leaves the server.
package apperror

import (
	"errors"
	"maps"
	"slices"
)

// Kind is the class of an error, which decides its HTTP status.
type Kind int

// The kinds of error.
const (
	KindInternal Kind = iota
	KindInvalid
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindGone
	KindTooLarge
	KindRateLimited
	KindUnavailable
)

// ErrUnauthenticated reports a missing or expired token, a revoked session or a deleted account.
var ErrUnauthenticated = New(KindUnauthenticated, "unauthenticated", "Sign in to continue.")

// Error is a failure that the client may see.
type Error struct {
	Kind Kind
	// Code is a stable identifier for the app to branch on.
	Code string
	// Message is a sentence for the user.
	Message string
	// Fields holds a message for each invalid request field.
	Fields map[string]string
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// New returns an error of the given kind.
func New(kind Kind, code, message string) error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NotFound reports a record that does not exist or belongs to another user.
func NotFound(message string) error {
	return New(KindNotFound, "not_found", message)
}

// InvalidField reports one invalid request field.
func InvalidField(field, message string) error {
	return InvalidFields(map[string]string{field: message})
}

// InvalidFields reports invalid request fields. It returns nil when fields is empty.
func InvalidFields(fields map[string]string) error {
	if len(fields) == 0 {
		return nil
	}
	firstField := slices.Min(slices.Collect(maps.Keys(fields)))
	return &Error{Kind: KindInvalid, Code: "validation_failed", Message: fields[firstField], Fields: fields}
}

// KindOf returns the kind of the Error in err's chain, or KindInternal when there is none.
func KindOf(err error) Kind {
	if appErr, ok := errors.AsType[*Error](err); ok {
		return appErr.Kind
	}
	return KindInternal
}
