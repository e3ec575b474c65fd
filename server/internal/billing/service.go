// Package billing grants Pro, for a verified store receipt or on the operator's command.
package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/user"
)

// ErrInvalidReceipt reports a receipt that the store did not issue for a Pro product.
var ErrInvalidReceipt = apperror.New(apperror.KindInvalid, "invalid_receipt", "The store could not confirm this purchase.")

var (
	errReceiptExpired     = apperror.New(apperror.KindInvalid, "receipt_expired", "This subscription has ended.")
	errReceiptInUse       = apperror.New(apperror.KindConflict, "receipt_in_use", "This purchase belongs to another Sunslate account.")
	errBillingUnavailable = apperror.New(apperror.KindForbidden, "billing_unavailable", "Purchases are not available yet.")
)

// Subscription is the store's current record of a purchase.
type Subscription struct {
	// TransactionID stays the same across renewals and restores.
	TransactionID string
	ExpiresAt     time.Time
}

// ReceiptVerifier asks the store about a receipt. It returns ErrInvalidReceipt to refuse one.
type ReceiptVerifier interface {
	Verify(ctx context.Context, receipt string) (Subscription, error)
}

// Service is the only writer of a user's Pro expiry.
type Service struct {
	store      store
	users      *user.Store
	transactor database.Transactor
	clock      clock.Clock
	verifier   ReceiptVerifier
}

// NewService returns a Service. With a nil verifier it refuses every receipt.
func NewService(db *database.DB, clock clock.Clock, verifier ReceiptVerifier) *Service {
	return &Service{store: store{db}, users: user.NewStore(db), transactor: db, clock: clock, verifier: verifier}
}

// RedeemReceipt binds a subscription to the user and adopts the expiry that the store reports,
// which is later after a renewal and earlier after a refund.
func (s *Service) RedeemReceipt(ctx context.Context, userID uuid.UUID, receipt string) (user.User, error) {
	if s.verifier == nil {
		return user.User{}, errBillingUnavailable
	}
	subscription, err := s.verifier.Verify(ctx, receipt)
	if err != nil {
		return user.User{}, fmt.Errorf("verify receipt: %w", err)
	}
	purchase := entitlement{Source: sourceStore, Reference: subscription.TransactionID, UserID: userID, ExpiresAt: subscription.ExpiresAt}
	if !subscription.ExpiresAt.After(s.clock.Now()) {
		isKnown, err := s.store.exists(ctx, purchase)
		if err != nil {
			return user.User{}, err
		}
		if !isKnown {
			return user.User{}, errReceiptExpired
		}
	}
	if err := s.saveEntitlement(ctx, purchase); err != nil {
		return user.User{}, err
	}
	return s.users.Get(ctx, userID)
}

// GrantPro gives the user Pro until expiresAt. It replaces an earlier grant and never shortens
// a store subscription.
func (s *Service) GrantPro(ctx context.Context, email string, expiresAt time.Time) error {
	account, err := s.users.GetByEmail(ctx, email)
	if err != nil {
		return fmt.Errorf("find account %q: %w", email, err)
	}
	return s.saveEntitlement(ctx, entitlement{Source: sourceOperator, Reference: account.ID.String(), UserID: account.ID, ExpiresAt: expiresAt})
}

func (s *Service) saveEntitlement(ctx context.Context, granted entitlement) error {
	return s.transactor.Transaction(ctx, func(ctx context.Context) error {
		// The lock makes the expiry include an entitlement that is saved concurrently.
		if _, err := s.users.GetForUpdate(ctx, granted.UserID); err != nil {
			return err
		}
		if err := s.store.upsert(ctx, granted); err != nil {
			return err
		}
		return s.store.updateProExpiry(ctx, granted.UserID)
	})
}
