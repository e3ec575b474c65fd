package app

import (
	"errors"

	"sunslate.app/server/internal/api/categoriesapi"
	"sunslate.app/server/internal/api/notificationsapi"
	"sunslate.app/server/internal/api/shootsapi"
	"sunslate.app/server/internal/category"
	"sunslate.app/server/internal/notice"
	"sunslate.app/server/internal/router"
	"sunslate.app/server/internal/shoot"
	"sunslate.app/server/internal/shootscore"
)

func (a *App) wireShoots() error {
	notices := notice.NewService(a.DB, a.Clock)
	refresher := shootscore.NewRefresher(shootscore.Dependencies{
		DB:          a.DB,
		Forecasts:   a.Forecasts,
		Preferences: a.Preferences,
		Notices:     notices,
		Clock:       a.Clock,
		Logger:      a.Logger,
	})
	a.Preferences.AfterChange(refresher.RefreshOwnedBy)
	a.Categories = category.NewService(a.DB, a.Plans)
	a.Shoots = shoot.NewService(a.DB, a.Plans, refresher, a.Clock)

	router.Register(a.Router, categoriesapi.RegisterHandlersWithOptions, categoriesapi.NewStrictHandlerWithOptions, category.NewHandler(a.Categories))
	router.Register(a.Router, shootsapi.RegisterHandlersWithOptions, shootsapi.NewStrictHandlerWithOptions, shoot.NewHandler(a.Shoots))
	router.Register(a.Router, notificationsapi.RegisterHandlersWithOptions, notificationsapi.NewStrictHandlerWithOptions, notice.NewHandler(notices))
	return errors.Join(
		a.Jobs.Schedule("refresh-shoot-scores", "@every 15m", refresher.RefreshAll),
		a.Jobs.Schedule("delete-expired-notices", "@daily", notices.DeleteExpired),
	)
}
