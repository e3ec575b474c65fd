package main

import (
	"context"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/app"
)

const (
	freeEmail    = "free@sunslate.test"
	proEmail     = "pro@sunslate.test"
	seedPassword = "golden-hour"
)

// seedAccounts holds the user ids of the test logins.
type seedAccounts struct {
	free uuid.UUID
	pro  uuid.UUID
}

// seedDatabase creates the test logins and their records, unless either login already exists.
func seedDatabase(ctx context.Context, application *app.App, features []feature) error {
	return application.DB.Transaction(ctx, func(ctx context.Context) error {
		var count int64
		err := application.DB.WithContext(ctx).Table("users").Where("email IN (?, ?)", freeEmail, proEmail).Count(&count).Error
		if err != nil || count > 0 {
			return err
		}
		accounts, err := createSeedAccounts(ctx, application)
		if err != nil {
			return err
		}
		for _, feature := range features {
			if feature.seed == nil {
				continue
			}
			if err := feature.seed(ctx, application, accounts); err != nil {
				return err
			}
		}
		return nil
	})
}

func createSeedAccounts(ctx context.Context, application *app.App) (accounts seedAccounts, err error) {
	if accounts.free, err = createOnboardedUser(ctx, application, freeEmail, "Sam Okafor"); err != nil {
		return seedAccounts{}, err
	}
	if accounts.pro, err = createOnboardedUser(ctx, application, proEmail, "Maya Lindqvist"); err != nil {
		return seedAccounts{}, err
	}
	return accounts, grantProForYear(ctx, application, proEmail)
}

func createOnboardedUser(ctx context.Context, application *app.App, email, displayName string) (uuid.UUID, error) {
	session, err := application.Auth.Register(ctx, api.Registration{Email: email, Password: seedPassword, DisplayName: displayName})
	if err != nil {
		return uuid.Nil, err
	}
	_, err = application.Users.Update(ctx, session.User.ID, api.UserUpdate{Onboarded: new(true)})
	return session.User.ID, err
}
