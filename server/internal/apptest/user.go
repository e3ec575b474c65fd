package apptest

import (
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
)

// Password is the password of every user that this package creates.
const Password = "correct horse battery"

// User is a registered user and a client that is signed in as them.
type User struct {
	Client
	ID    uuid.UUID
	Email string
	// RefreshToken belongs to the session that registration started.
	RefreshToken string

	mutex         sync.Mutex
	accessToken   string
	tokenIssuedAt time.Time
}

// NewFreeUser registers a user with a unique email.
func (s *Server) NewFreeUser() *User {
	s.t.Helper()
	registration := api.Registration{Email: uuid.NewString() + "@example.test", Password: Password, DisplayName: "Alex Rivera"}
	session := Decode[api.Session](s.Anonymous().Post("/auth/register", registration), http.StatusCreated)
	user := &User{
		Client:        s.Anonymous(),
		ID:            session.User.ID,
		Email:         session.User.Email,
		RefreshToken:  session.RefreshToken,
		accessToken:   session.AccessToken,
		tokenIssuedAt: s.Clock.Now(),
	}
	user.getAccessToken = user.AccessToken
	return user
}

// NewProUser registers a user who has Pro for ten years from the clock's time.
func (s *Server) NewProUser() *User {
	s.t.Helper()
	user := s.NewFreeUser()
	user.SetProExpiry(s.Clock.Now().AddDate(10, 0, 0))
	return user
}

// SetProExpiry makes the user Pro until expiresAt. The clock's current time downgrades them.
func (u *User) SetProExpiry(expiresAt time.Time) {
	t := u.server.t
	t.Helper()
	require.NoError(t, u.server.App.Billing.GrantPro(t.Context(), u.Email, expiresAt))
}

// AccessToken returns a token that is unexpired at the clock's time. It signs in again whenever
// the clock has moved.
func (u *User) AccessToken() string {
	u.mutex.Lock()
	defer u.mutex.Unlock()
	if now := u.server.Clock.Now(); !now.Equal(u.tokenIssuedAt) {
		t := u.server.t
		account, err := u.server.App.Users.Get(t.Context(), u.ID)
		require.NoError(t, err)
		session, err := u.server.App.Sessions.Start(t.Context(), account)
		require.NoError(t, err)
		u.accessToken, u.tokenIssuedAt = session.AccessToken, now
	}
	return u.accessToken
}

// NewPlace returns a place in San Francisco with the given name.
func NewPlace(name string) api.Place {
	return api.Place{Name: name, Lat: 37.7936, Lon: -122.4837, Timezone: "America/Los_Angeles"}
}

// CreateLocation saves NewPlace(name).
func (u *User) CreateLocation(name string) api.Location {
	u.server.t.Helper()
	return Decode[api.Location](u.Post("/locations", NewPlace(name)), http.StatusCreated)
}

// GetMe returns the user as the API reports them.
func (u *User) GetMe() api.User {
	u.server.t.Helper()
	return Decode[api.User](u.Get("/me"), http.StatusOK)
}
