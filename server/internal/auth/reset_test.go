package auth_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/mail"
	"sunslate.app/server/internal/mail/mailtest"
)

// wrongCode has seven digits, so it never equals a real code.
const wrongCode = "0000000"

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

type resetFixture struct {
	server     *apptest.Server
	mailServer *mailtest.Server
	user       *apptest.User
}

func newResetFixture(t *testing.T) resetFixture {
	mailServer := mailtest.NewServer(t)
	sender, err := mail.NewSMTPSender(mailServer.Settings)
	require.NoError(t, err)
	server := apptest.New(t, func(dependencies *app.Dependencies) { dependencies.Mailer = sender })
	return resetFixture{server: server, mailServer: mailServer, user: server.NewFreeUser()}
}

func requestReset(server *apptest.Server, email string) *apptest.Response {
	return server.Anonymous().Post("/auth/password-reset", api.PasswordResetRequest{Email: email})
}

func (f resetFixture) requestCode() string {
	requestReset(f.server, f.user.Email).RequireStatus(http.StatusNoContent)
	return codePattern.FindString(f.mailServer.WaitForDelivery().Body)
}

func (f resetFixture) submitReset(reset api.PasswordReset) *apptest.Response {
	return f.server.Anonymous().Post("/auth/password-reset/confirm", reset)
}

func (f resetFixture) submitCode(code string) *apptest.Response {
	return f.submitReset(api.PasswordReset{Email: f.user.Email, Code: code, NewPassword: newPassword})
}

func TestResetReplacesPassword(t *testing.T) {
	fixture := newResetFixture(t)

	fixture.submitCode(fixture.requestCode()).RequireStatus(http.StatusOK)

	signIn(fixture.server, fixture.user.Email, apptest.Password).RequireStatus(http.StatusUnauthorized)
	signIn(fixture.server, fixture.user.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetLeavesOnlyNewSession(t *testing.T) {
	fixture := newResetFixture(t)
	oldSession := startSession(fixture.server, fixture.user)

	newSession := decodeSession(fixture.submitCode(fixture.requestCode()))

	requireRevoked(fixture.server, oldSession)
	fixture.server.WithToken(newSession.AccessToken).Get("/me").RequireStatus(http.StatusOK)
}

func TestResetIgnoresEmailCaseAndCodeSeparators(t *testing.T) {
	fixture := newResetFixture(t)
	code := fixture.requestCode()

	reset := api.PasswordReset{Email: strings.ToUpper(fixture.user.Email), Code: " " + code[:3] + " - " + code[3:], NewPassword: newPassword}

	fixture.submitReset(reset).RequireStatus(http.StatusOK)
}

func TestResetCodeWorksOnce(t *testing.T) {
	fixture := newResetFixture(t)
	code := fixture.requestCode()

	statuses := apptest.SendConcurrently(4, func(int) *apptest.Response { return fixture.submitCode(code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 3}, statuses)
	fixture.submitCode(code).RequireInvalidField("code")
}

func TestResetCodeExpiresAfter15Minutes(t *testing.T) {
	fixture := newResetFixture(t)
	code := fixture.requestCode()

	fixture.server.Clock.Advance(15 * time.Minute)

	fixture.submitCode(code).RequireInvalidField("code")
}

func TestEachResetCodeAllowsFiveAttempts(t *testing.T) {
	fixture := newResetFixture(t)
	for _, testCase := range []struct{ wrongAttemptCount, expectedStatus int }{{5, http.StatusBadRequest}, {4, http.StatusOK}} {
		code := fixture.requestCode()
		for range testCase.wrongAttemptCount {
			fixture.submitCode(wrongCode).RequireInvalidField("code")
		}

		fixture.submitCode(code).RequireStatus(testCase.expectedStatus)
	}
}

func TestResetCodeIsBoundToAccount(t *testing.T) {
	fixture := newResetFixture(t)

	reset := api.PasswordReset{Email: fixture.server.NewFreeUser().Email, Code: fixture.requestCode(), NewPassword: newPassword}

	fixture.submitReset(reset).RequireInvalidField("code")
}

func TestInvalidNewPasswordKeepsResetCode(t *testing.T) {
	fixture := newResetFixture(t)
	code := fixture.requestCode()

	fixture.submitReset(api.PasswordReset{Email: fixture.user.Email, Code: code, NewPassword: "short"}).RequireInvalidField("newPassword")

	fixture.submitCode(code).RequireStatus(http.StatusOK)
}

func TestChangePasswordRevokesResetCode(t *testing.T) {
	fixture := newResetFixture(t)
	code := fixture.requestCode()

	changePassword(fixture.user, apptest.Password, newPassword).RequireStatus(http.StatusNoContent)

	fixture.submitCode(code).RequireInvalidField("code")
}

func TestResetMailsOnlyRegisteredAddress(t *testing.T) {
	fixture := newResetFixture(t)

	requestReset(fixture.server, "unknown@example.test").RequireStatus(http.StatusNoContent)
	requestReset(fixture.server, fixture.user.Email).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{fixture.user.Email}, fixture.mailServer.WaitForDelivery().Recipients)
	assert.Empty(t, fixture.mailServer.Deliveries)
}

func TestUnknownEmailAndWrongCodeFailIdentically(t *testing.T) {
	fixture := newResetFixture(t)
	fixture.requestCode()

	unknownEmail := fixture.submitReset(api.PasswordReset{Email: "unknown@example.test", Code: wrongCode, NewPassword: newPassword})

	assert.Equal(t, fixture.submitCode(wrongCode).RequireInvalidField("code"), unknownEmail.RequireInvalidField("code"))
}

func TestResetRequestsAreLimitedForKnownAndUnknownEmails(t *testing.T) {
	fixture := newResetFixture(t)
	for _, email := range []string{fixture.user.Email, "unknown@example.test"} {
		statuses := apptest.SendConcurrently(6, func(int) *apptest.Response { return requestReset(fixture.server, email) })

		assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 1}, statuses)
	}
}

func TestResetIsRefusedWithoutMailServer(t *testing.T) {
	requestReset(apptest.New(t), "ana@example.test").RequireError(http.StatusForbidden, "mail_unavailable")
}
