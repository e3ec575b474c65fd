package main

import (
	"cmp"
	"context"

	"sunslate.app/server/dev/faketide"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/config"
	"sunslate.app/server/internal/provider"
)

func newTideFeature(flags options) feature {
	if flags.usesLiveProviders {
		return feature{configure: configureLiveTide}
	}
	return feature{configure: configureFakeTide}
}

func configureLiveTide(_ context.Context, dependencies *app.Dependencies) error {
	urls := &dependencies.Config.Tide
	urls.MarineURL = cmp.Or(urls.MarineURL, "https://marine-api.open-meteo.com")
	dependencies.TideSources = app.NewTideSources(dependencies.Config)
	return nil
}

// configureFakeTide uses the fake for every tide provider whose address is not set.
func configureFakeTide(ctx context.Context, dependencies *app.Dependencies) error {
	fakeURL := startFakeProvider(ctx, faketide.NewProvider(dependencies.Clock))
	dependencies.TideSources = app.NewTideSources(dependencies.Config)
	sources, urls := &dependencies.TideSources, dependencies.Config.Tide
	for source, configuredURL := range map[*provider.Source]config.BaseURL{
		&sources.NOAA:       urls.NOAAURL,
		&sources.DFO:        urls.DFOURL,
		&sources.Kartverket: urls.KartverketURL,
		&sources.Marine:     urls.MarineURL,
	} {
		if configuredURL == "" {
			source.BaseURL, source.Attributions = fakeURL, sampleAttributions
		}
	}
	return nil
}
