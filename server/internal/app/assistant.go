package app

import (
	"sunslate.app/server/internal/api/assistantapi"
	"sunslate.app/server/internal/assistant"
	"sunslate.app/server/internal/router"
)

func (a *App) wireAssistant() error {
	service := assistant.NewService(assistant.Dependencies{
		DB:          a.DB,
		Clock:       a.Clock,
		Plans:       a.Plans,
		Users:       a.Users,
		Preferences: a.Preferences,
		Locations:   a.Locations,
		Shoots:      a.Shoots,
		Forecasts:   a.Forecasts,
	})
	router.Register(a.Router, assistantapi.RegisterHandlersWithOptions, assistantapi.NewStrictHandlerWithOptions, assistant.NewHandler(service))
	return nil
}
