package app

import (
	"context"
	"time"

	"sunslate.app/server/internal/api/healthapi"
	"sunslate.app/server/internal/auth"
	"sunslate.app/server/internal/ratelimit"
	"sunslate.app/server/internal/router"
)

func (a *App) wireRouter() (err error) {
	a.Sessions = auth.NewSessionService(a.DB, a.Clock, a.Config.JWTSecret)
	requestsPerMinute := a.Config.AuthRequestsPerMinute
	a.Router, err = router.New(router.Options{
		Logger:         a.Logger,
		Authenticator:  a.Sessions,
		AddressLimiter: ratelimit.New(a.Clock, requestsPerMinute, time.Minute/time.Duration(requestsPerMinute)),
		TrustedProxies: a.Config.TrustedProxies,
	})
	if err != nil {
		return err
	}
	router.Register(a.Router, healthapi.RegisterHandlersWithOptions, healthapi.NewStrictHandlerWithOptions, healthapi.StrictServerInterface(healthHandler{}))
	return nil
}

type healthHandler struct{}

func (healthHandler) GetHealth(context.Context, healthapi.GetHealthRequestObject) (healthapi.GetHealthResponseObject, error) {
	return healthapi.GetHealth200JSONResponse{Status: "ok"}, nil
}
