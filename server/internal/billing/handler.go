package billing

import (
	"context"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/api/billingapi"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/plan"
	"sunslate.app/server/internal/principal"
)

type handler struct {
	service *Service
	clock   clock.Clock
}

// NewHandler returns the handler of the billing operations.
func NewHandler(service *Service, clock clock.Clock) billingapi.StrictServerInterface {
	return handler{service: service, clock: clock}
}

func (handler) GetPlans(context.Context, billingapi.GetPlansRequestObject) (billingapi.GetPlansResponseObject, error) {
	return billingapi.GetPlans200JSONResponse{Free: plan.GetLimits(api.PlanFree), Pro: plan.GetLimits(api.PlanPro)}, nil
}

func (h handler) RedeemReceipt(ctx context.Context, request billingapi.RedeemReceiptRequestObject) (billingapi.RedeemReceiptResponseObject, error) {
	account, err := h.service.RedeemReceipt(ctx, principal.UserID(ctx), request.Body.Receipt)
	if err != nil {
		return nil, err
	}
	return billingapi.RedeemReceipt200JSONResponse(account.ToResponse(h.clock.Now())), nil
}
