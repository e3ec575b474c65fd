package main

import (
	"cmp"
	"context"

	"sunslate.app/server/dev/fakeweather"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/provider"
)

func newRadarFeature(flags options) feature {
	if flags.usesLiveProviders {
		return feature{configure: configureLiveRadar}
	}
	return feature{configure: configureFakeRadar}
}

func configureLiveRadar(_ context.Context, dependencies *app.Dependencies) error {
	urls := &dependencies.Config.Radar
	urls.LibreWXRURL = cmp.Or(urls.LibreWXRURL, "https://api.librewxr.net")
	dependencies.RadarSources = app.NewRadarSources(dependencies.Config)
	return nil
}

// configureFakeRadar uses the fake for every radar provider whose address is not set.
func configureFakeRadar(ctx context.Context, dependencies *app.Dependencies) error {
	fakeURL := startFakeProvider(ctx, fakeweather.NewRadarHandler(dependencies.Clock))
	fakeSource := provider.Source{BaseURL: fakeURL, Attributions: sampleAttributions}
	dependencies.RadarSources = app.NewRadarSources(dependencies.Config)
	if dependencies.Config.Radar.IEMURL == "" {
		dependencies.RadarSources.IEM = fakeSource
	}
	if dependencies.Config.Radar.LibreWXRURL == "" {
		dependencies.RadarSources.LibreWXR = fakeSource
	}
	return nil
}
