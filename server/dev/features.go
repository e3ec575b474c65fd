package main

import (
	"context"

	"github.com/gin-gonic/gin"

	"sunslate.app/server/internal/app"
)

// feature is what one part of the product adds to the dev server. Every field is optional.
type feature struct {
	// configure hands in fakes before the server is wired. ctx ends at shutdown.
	configure func(ctx context.Context, dependencies *app.Dependencies) error
	// seed adds sample records. It runs once, in the transaction that creates the accounts.
	seed func(ctx context.Context, application *app.App, accounts seedAccounts) error
	// addControls adds routes under /dev.
	addControls func(routes gin.IRouter, application *app.App)
}

func newFeatures(flags options) []feature {
	return []feature{
		{configure: configureClock},
		newMailFeature(),
		newWeatherFeature(flags),
		newRadarFeature(flags),
		newTideFeature(flags),
		{configure: configureGoogle},
		{configure: configureBilling, addControls: addPlanControls},
		{addControls: addJobControls},
		{seed: seedLocations},
		{seed: seedShoots},
	}
}
