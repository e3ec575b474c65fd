package main

import (
	"context"
	"net/http"
	"strings"

	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/provider/google"
	"sunslate.app/server/internal/user"
)

// configureGoogle verifies real tokens when GOOGLE_CLIENT_IDS is set, and fake ones otherwise.
func configureGoogle(ctx context.Context, dependencies *app.Dependencies) (err error) {
	dependencies.GoogleVerifier = fakeGoogleVerifier{}
	if clientIDs := dependencies.Config.GoogleClientIDs; len(clientIDs) > 0 {
		dependencies.GoogleVerifier, err = google.NewVerifier(ctx, clientIDs, http.DefaultTransport)
	}
	return err
}

// fakeGoogleVerifier accepts tokens of the form "dev-google:<email>:<display name>".
type fakeGoogleVerifier struct{}

func (fakeGoogleVerifier) Verify(_ context.Context, idToken string) (google.Identity, error) {
	parts := strings.SplitN(idToken, ":", 3)
	if len(parts) != 3 || parts[0] != "dev-google" || user.ValidateEmail(parts[1]) != "" {
		return google.Identity{}, google.ErrInvalidToken
	}
	email := user.NormalizeEmail(parts[1])
	return google.Identity{Subject: "dev-" + email, Email: email, Name: parts[2]}, nil
}
