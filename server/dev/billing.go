package main

import (
	"context"
	"fmt"
	"regexp"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/billing"
	"sunslate.app/server/internal/user"
)

// receiptPattern matches "dev-receipt:<product id>:<transaction id>:<expiry in Unix seconds>".
var receiptPattern = regexp.MustCompile(`^dev-receipt:sunslate\.pro\.(?:monthly|yearly):([^:]{1,100}):(\d{1,10})$`)

type fakeReceiptVerifier struct{}

func (fakeReceiptVerifier) Verify(_ context.Context, receipt string) (billing.Subscription, error) {
	match := receiptPattern.FindStringSubmatch(receipt)
	if match == nil {
		return billing.Subscription{}, billing.ErrInvalidReceipt
	}
	expirySeconds, err := strconv.ParseInt(match[2], 10, 64)
	return billing.Subscription{TransactionID: match[1], ExpiresAt: time.Unix(expirySeconds, 0)}, err
}

func configureBilling(_ context.Context, dependencies *app.Dependencies) error {
	dependencies.ReceiptVerifier = fakeReceiptVerifier{}
	return nil
}

// addPlanControls adds PUT /dev/plan {email, plan}, which grants a year of Pro or expires it.
func addPlanControls(routes gin.IRouter, application *app.App) {
	routes.PUT("/plan", func(c *gin.Context) {
		var body struct {
			Email string   `json:"email" binding:"required"`
			Plan  api.Plan `json:"plan" binding:"oneof=free pro"`
		}
		if err := c.ShouldBindJSON(&body); err != nil {
			writeControlResult(c, err)
			return
		}
		setPlan := expirePro
		if body.Plan == api.PlanPro {
			setPlan = grantProForYear
		}
		writeControlResult(c, setPlan(c.Request.Context(), application, body.Email))
	})
}

func grantProForYear(ctx context.Context, application *app.App, email string) error {
	return application.Billing.GrantPro(ctx, email, application.Clock.Now().AddDate(1, 0, 0))
}

// expirePro ends the user's store subscriptions as well as the operator's grant.
func expirePro(ctx context.Context, application *app.App, email string) error {
	now := application.Clock.Now()
	err := application.DB.WithContext(ctx).Exec(
		"UPDATE entitlements SET expires_at = ? WHERE user_id = (SELECT id FROM users WHERE email = ?)",
		now, user.NormalizeEmail(email)).Error
	if err != nil {
		return fmt.Errorf("expire entitlements: %w", err)
	}
	return application.Billing.GrantPro(ctx, email, now)
}
