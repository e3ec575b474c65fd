// Package google verifies Google ID tokens.
package google

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"time"

	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"
)

const keyDownloadTimeout = 5 * time.Second

// ErrInvalidToken reports a token that is malformed, forged, expired or not meant for this app.
var ErrInvalidToken = errors.New("invalid Google ID token")

var issuers = []string{"accounts.google.com", "https://accounts.google.com"}

// Identity is a Google account with a verified email.
type Identity struct {
	// Subject is the account's permanent id. The email can change.
	Subject string
	Email   string
	Name    string
}

// Verifier checks tokens against Google's signing keys, which it caches.
type Verifier struct {
	validator *idtoken.Validator
	clientIDs []string
}

// NewVerifier returns a verifier for tokens issued to clientIDs. It downloads keys through transport.
func NewVerifier(ctx context.Context, clientIDs []string, transport http.RoundTripper) (*Verifier, error) {
	client := &http.Client{Transport: statusCheckingTransport{transport}, Timeout: keyDownloadTimeout}
	validator, err := idtoken.NewValidator(ctx, option.WithHTTPClient(client))
	if err != nil {
		return nil, fmt.Errorf("create Google token validator: %w", err)
	}
	return &Verifier{validator: validator, clientIDs: clientIDs}, nil
}

// Verify returns the identity in idToken. Any error other than ErrInvalidToken means that the
// signing keys could not be downloaded.
func (v *Verifier) Verify(ctx context.Context, idToken string) (Identity, error) {
	// Given no audience, idtoken checks only the signature and the expiry.
	payload, err := v.validator.Validate(ctx, idToken, "")
	if _, isDownloadFailure := errors.AsType[*url.Error](err); isDownloadFailure {
		return Identity{}, fmt.Errorf("download Google signing keys: %w", err)
	}
	if err != nil || !slices.Contains(issuers, payload.Issuer) || !v.isIssuedToApp(payload) {
		return Identity{}, ErrInvalidToken
	}
	email, _ := payload.Claims["email"].(string)
	name, _ := payload.Claims["name"].(string)
	if payload.Subject == "" || email == "" || payload.Claims["email_verified"] != true {
		return Identity{}, ErrInvalidToken
	}
	return Identity{Subject: payload.Subject, Email: email, Name: name}, nil
}

// isIssuedToApp checks azp too, because a service account can obtain a token for any audience.
func (v *Verifier) isIssuedToApp(payload *idtoken.Payload) bool {
	if party, ok := payload.Claims["azp"].(string); ok && !slices.Contains(v.clientIDs, party) {
		return false
	}
	return payload.Audience != "" && slices.Contains(v.clientIDs, payload.Audience)
}

// statusCheckingTransport turns an error status into a transport error, so that every failed
// download reaches Verify as a *url.Error.
type statusCheckingTransport struct {
	base http.RoundTripper
}

func (t statusCheckingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := t.base.RoundTrip(request)
	if err == nil && response.StatusCode >= http.StatusBadRequest {
		return nil, errors.Join(fmt.Errorf("unexpected status %d", response.StatusCode), response.Body.Close())
	}
	return response, err
}
