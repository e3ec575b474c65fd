package radar

import (
	"crypto/hmac"
	"crypto/sha256"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"sunslate.app/server/internal/clock"
)

// tokenPeriod is how long a frame keeps one token, so that phones can cache its tiles. A token
// stays valid for one more period.
const tokenPeriod = time.Hour

type tokenClaims struct {
	jwt.RegisteredClaims
	// UserID is the account against whose limit the tile fetches count.
	UserID        uuid.UUID `json:"user"`
	ProviderName  string    `json:"provider"`
	FrameTime     int64     `json:"time"`
	FrameIssuedAt int64     `json:"issued"`
}

func (c tokenClaims) getFrame() Frame {
	return Frame{Time: time.Unix(c.FrameTime, 0), IssuedAt: time.Unix(c.FrameIssuedAt, 0)}
}

// tokenSigner authorizes tile requests through their address, because map views send no headers.
type tokenSigner struct {
	key   []byte
	clock clock.Clock
}

// newTokenSigner derives its key from secret, so that tile and access tokens cannot be exchanged.
func newTokenSigner(secret string, clock clock.Clock) tokenSigner {
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write([]byte("radar-tiles"))
	return tokenSigner{key: mac.Sum(nil), clock: clock}
}

func (s tokenSigner) signToken(userID uuid.UUID, providerName string, frame Frame) (string, error) {
	expiresAt := s.clock.Now().Truncate(tokenPeriod).Add(2 * tokenPeriod)
	return jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(expiresAt)},
		UserID:           userID,
		ProviderName:     providerName,
		FrameTime:        frame.Time.Unix(),
		FrameIssuedAt:    frame.IssuedAt.Unix(),
	}).SignedString(s.key)
}

func (s tokenSigner) parseToken(token string) (claims tokenClaims, err error) {
	_, err = jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.key, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.clock.Now))
	return claims, err
}
