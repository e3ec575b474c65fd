// Package googletest signs Google ID tokens with a generated key, and serves that key to the real
// verifier without a network.
package googletest

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"encoding/json"
	"maps"
	"math/big"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/provider/google"
)

const (
	webClientID     = "web.apps.example.test"
	androidClientID = "android.apps.example.test"
	keyID           = "test-key"
	keyBits         = 2048
)

// DefaultIdentity is the identity in a token without overrides.
var DefaultIdentity = google.Identity{Subject: "108000000000000000001", Email: "ana@example.test", Name: "Ana Costa"}

// Issuer stands in for Google.
type Issuer struct {
	// KeyEndpointStatus is the HTTP status of key downloads.
	KeyEndpointStatus int
	key               *rsa.PrivateKey
	t                 testing.TB
}

// NewIssuer returns an issuer with a new key.
func NewIssuer(t testing.TB) *Issuer {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, keyBits)
	require.NoError(t, err)
	return &Issuer{KeyEndpointStatus: http.StatusOK, key: key, t: t}
}

// NewVerifier returns a verifier that trusts the issuer's key.
func (i *Issuer) NewVerifier() *google.Verifier {
	i.t.Helper()
	verifier, err := google.NewVerifier(i.t.Context(), []string{webClientID, androidClientID}, i)
	require.NoError(i.t, err)
	return verifier
}

// SignToken returns a valid token for DefaultIdentity, with overrides applied to its claims.
func (i *Issuer) SignToken(overrides jwt.MapClaims) string {
	i.t.Helper()
	claims := jwt.MapClaims{
		"iss":            "https://accounts.google.com",
		"aud":            webClientID,
		"azp":            androidClientID,
		"exp":            time.Now().Add(time.Hour).Unix(), // idtoken reads the system clock.
		"sub":            DefaultIdentity.Subject,
		"email":          DefaultIdentity.Email,
		"email_verified": true,
		"name":           DefaultIdentity.Name,
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = keyID
	signed, err := token.SignedString(i.key)
	require.NoError(i.t, err)
	return signed
}

// RoundTrip answers every request with the issuer's public key.
func (i *Issuer) RoundTrip(*http.Request) (*http.Response, error) {
	publicKey := map[string]string{
		"kid": keyID,
		"n":   base64.RawURLEncoding.EncodeToString(i.key.N.Bytes()),
		"e":   base64.RawURLEncoding.EncodeToString(big.NewInt(int64(i.key.E)).Bytes()),
	}
	recorder := httptest.NewRecorder()
	recorder.WriteHeader(i.KeyEndpointStatus)
	if err := json.NewEncoder(recorder).Encode(map[string]any{"keys": []any{publicKey}}); err != nil {
		return nil, err
	}
	return recorder.Result(), nil
}
