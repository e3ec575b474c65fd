package app

import (
	"sunslate.app/server/internal/api/billingapi"
	"sunslate.app/server/internal/billing"
	"sunslate.app/server/internal/plan"
	"sunslate.app/server/internal/router"
)

func (a *App) wirePlans() error {
	a.Plans = plan.NewService(a.DB, a.Clock)
	a.Billing = billing.NewService(a.DB, a.Clock, a.ReceiptVerifier)
	router.Register(a.Router, billingapi.RegisterHandlersWithOptions, billingapi.NewStrictHandlerWithOptions, billing.NewHandler(a.Billing, a.Clock))
	return nil
}
