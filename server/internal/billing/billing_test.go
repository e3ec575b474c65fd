package billing_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/billing"
)

var (
	firstExpiry   = apptest.StartTime.AddDate(0, 1, 0)
	renewedExpiry = apptest.StartTime.AddDate(0, 2, 0)
)

// stubVerifier maps receipts to subscriptions.
type stubVerifier map[string]billing.Subscription

func (v stubVerifier) Verify(_ context.Context, receipt string) (billing.Subscription, error) {
	subscription, ok := v[receipt]
	if !ok {
		return billing.Subscription{}, billing.ErrInvalidReceipt
	}
	return subscription, nil
}

func newBillingServer(t *testing.T) *apptest.Server {
	return apptest.New(t, func(dependencies *app.Dependencies) {
		dependencies.ReceiptVerifier = stubVerifier{
			"purchased": {TransactionID: "1", ExpiresAt: firstExpiry},
			"renewed":   {TransactionID: "1", ExpiresAt: renewedExpiry},
			"expired":   {TransactionID: "1", ExpiresAt: apptest.StartTime.Add(-time.Minute)},
		}
	})
}

func redeemReceipt(user *apptest.User, receipt string) *apptest.Response {
	return user.Post("/billing/receipts", api.ReceiptBody{Receipt: receipt})
}

func newSubscriber(server *apptest.Server) *apptest.User {
	user := server.NewFreeUser()
	redeemReceipt(user, "purchased").RequireStatus(http.StatusOK)
	return user
}

func TestPlansListLimits(t *testing.T) {
	catalog := apptest.Decode[api.PlanCatalog](apptest.New(t).NewFreeUser().Get("/billing/plans"), http.StatusOK)

	assert.Equal(t, api.PlanLimits{Locations: 3, ActiveShoots: 10, Categories: 5, AssistantMessagesPerDay: 5}, catalog.Free)
	assert.Equal(t, api.PlanLimits{Locations: 50, ActiveShoots: 500, Categories: 50, AssistantMessagesPerDay: 100}, catalog.Pro)
}

func TestReceiptGrantsProUntilExpiry(t *testing.T) {
	server := newBillingServer(t)
	user := server.NewFreeUser()

	assert.Equal(t, api.PlanPro, apptest.Decode[api.User](redeemReceipt(user, "purchased"), http.StatusOK).Plan)

	server.Clock.Set(firstExpiry)
	assert.Equal(t, api.PlanFree, user.GetMe().Plan)
}

func TestRepeatedReceiptKeepsExpiry(t *testing.T) {
	user := newSubscriber(newBillingServer(t))

	redeemReceipt(user, "purchased").RequireStatus(http.StatusOK)

	assert.Equal(t, &firstExpiry, user.GetMe().ProExpiresAt)
}

func TestRenewalExtendsPro(t *testing.T) {
	user := newSubscriber(newBillingServer(t))

	redeemReceipt(user, "renewed").RequireStatus(http.StatusOK)

	assert.Equal(t, &renewedExpiry, user.GetMe().ProExpiresAt)
}

func TestEarlierExpiryFromStoreEndsPro(t *testing.T) {
	user := newSubscriber(newBillingServer(t))

	redeemReceipt(user, "expired").RequireStatus(http.StatusOK)

	assert.Equal(t, api.PlanFree, user.GetMe().Plan)
}

func TestRefusedReceiptGrantsNothing(t *testing.T) {
	user := newBillingServer(t).NewFreeUser()

	redeemReceipt(user, "unknown").RequireError(http.StatusBadRequest, "invalid_receipt")
	redeemReceipt(user, "expired").RequireError(http.StatusBadRequest, "receipt_expired")

	assert.Nil(t, user.GetMe().ProExpiresAt)
}

func TestReceiptServesOneAccount(t *testing.T) {
	server := newBillingServer(t)
	users := []*apptest.User{server.NewFreeUser(), server.NewFreeUser()}

	statuses := apptest.SendConcurrently(len(users), func(index int) *apptest.Response { return redeemReceipt(users[index], "purchased") })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, statuses)
	assert.ElementsMatch(t, []api.Plan{api.PlanFree, api.PlanPro}, []api.Plan{users[0].GetMe().Plan, users[1].GetMe().Plan})
}

func TestReceiptOfDeletedAccountCanBeRestored(t *testing.T) {
	server := newBillingServer(t)

	newSubscriber(server).Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.PlanPro, newSubscriber(server).GetMe().Plan)
}

func TestOperatorGrantDoesNotShortenSubscription(t *testing.T) {
	user := newSubscriber(newBillingServer(t))

	user.SetProExpiry(apptest.StartTime.Add(time.Hour))

	assert.Equal(t, &firstExpiry, user.GetMe().ProExpiresAt)
}
