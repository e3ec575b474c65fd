// Package app wires the server from its dependencies. The production entry point, the dev entry
// point and the tests all call New. Each feature's wiring has a file of its own.
package app

import (
	"log/slog"

	"github.com/gin-gonic/gin"

	"sunslate.app/server/internal/auth"
	"sunslate.app/server/internal/billing"
	"sunslate.app/server/internal/board"
	"sunslate.app/server/internal/cache"
	"sunslate.app/server/internal/category"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/config"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/forecast"
	"sunslate.app/server/internal/job"
	"sunslate.app/server/internal/location"
	"sunslate.app/server/internal/plan"
	"sunslate.app/server/internal/preference"
	"sunslate.app/server/internal/shoot"
	"sunslate.app/server/internal/user"
)

// Dependencies holds what differs between production, development and tests.
type Dependencies struct {
	Config     config.Config
	DB         *database.DB
	Clock      clock.Clock
	Logger     *slog.Logger
	BcryptCost int
	// Mailer is nil when password reset is disabled.
	Mailer auth.Mailer
	// GoogleVerifier is nil when Google sign-in is disabled.
	GoogleVerifier auth.GoogleVerifier
	// ReceiptVerifier is nil when purchases are disabled.
	ReceiptVerifier billing.ReceiptVerifier
	WeatherSources  WeatherSources
	RadarSources    RadarSources
	TideSources     TideSources
}

// App is a wired server.
type App struct {
	Dependencies
	Router *gin.Engine
	Jobs   *job.Runner

	Sessions    *auth.SessionService
	Users       *user.Service
	Auth        *auth.Service
	Plans       *plan.Service
	Billing     *billing.Service
	Preferences *preference.Service
	Locations   *location.Service
	Cache       *cache.Store
	Forecasts   *forecast.Service
	Categories  *category.Service
	Shoots      *shoot.Service
	Boards      *board.Service
}

// New wires every feature. It starts nothing; see Serve.
func New(dependencies Dependencies) (*App, error) {
	a := &App{Dependencies: dependencies, Jobs: job.NewRunner(dependencies.Logger)}
	// A step may use the services of the steps before it.
	steps := []func() error{
		a.wireRouter,
		a.wireAccounts,
		a.wirePlans,
		a.wirePreferences,
		a.wireLocations,
		a.wireProviderCache,
		a.wireWeather,
		a.wireRadar,
		a.wireAurora,
		a.wireClimate,
		a.wireTide,
		a.wireShoots,
		a.wireSharing,
		a.wireCaptures,
		a.wireAssistant,
	}
	for _, wire := range steps {
		if err := wire(); err != nil {
			return nil, err
		}
	}
	return a, nil
}
