package google_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/provider/google"
	"sunslate.app/server/internal/provider/google/googletest"
)

func TestVerifyReturnsIdentity(t *testing.T) {
	issuer := googletest.NewIssuer(t)
	for _, issuerName := range []string{"accounts.google.com", "https://accounts.google.com"} {
		identity, err := issuer.NewVerifier().Verify(t.Context(), issuer.SignToken(jwt.MapClaims{"iss": issuerName}))

		require.NoError(t, err)
		assert.Equal(t, googletest.DefaultIdentity, identity)
	}
}

func TestVerifyRejectsInvalidToken(t *testing.T) {
	issuer := googletest.NewIssuer(t)
	for name, token := range map[string]string{
		"malformed":              "not-a-token",
		"signed with other key":  googletest.NewIssuer(t).SignToken(nil),
		"expired":                issuer.SignToken(jwt.MapClaims{"exp": time.Now().Add(-time.Minute).Unix()}),
		"other issuer":           issuer.SignToken(jwt.MapClaims{"iss": "https://issuer.example.test"}),
		"other audience":         issuer.SignToken(jwt.MapClaims{"aud": "other-app"}),
		"empty audience":         issuer.SignToken(jwt.MapClaims{"aud": ""}),
		"other authorized party": issuer.SignToken(jwt.MapClaims{"azp": "service-account"}),
		"unverified email":       issuer.SignToken(jwt.MapClaims{"email_verified": false}),
		"missing email":          issuer.SignToken(jwt.MapClaims{"email": nil}),
		"empty subject":          issuer.SignToken(jwt.MapClaims{"sub": ""}),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := issuer.NewVerifier().Verify(t.Context(), token)

			assert.ErrorIs(t, err, google.ErrInvalidToken)
		})
	}
}
