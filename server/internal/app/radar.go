package app

import (
	"cmp"

	"sunslate.app/server/internal/api/radarapi"
	"sunslate.app/server/internal/config"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/provider/iem"
	"sunslate.app/server/internal/provider/librewxr"
	"sunslate.app/server/internal/radar"
	"sunslate.app/server/internal/router"
)

// RadarSources are the providers of radar frames.
type RadarSources struct {
	IEM provider.Source
	// LibreWXR has no BaseURL when radar is limited to the contiguous United States.
	LibreWXR provider.Source
}

// NewRadarSources returns the sources that settings name. LibreWXR has no default address,
// because its public instance restricts commercial use.
func NewRadarSources(settings config.Config) RadarSources {
	return RadarSources{
		IEM:      newSource(settings, cmp.Or(settings.Radar.IEMURL, iem.PublicURL), iem.Attributions),
		LibreWXR: newSource(settings, settings.Radar.LibreWXRURL, librewxr.Attributions),
	}
}

func (a *App) wireRadar() error {
	providers := []radar.Provider{iem.NewClient(a.RadarSources.IEM)}
	if a.RadarSources.LibreWXR.BaseURL != "" {
		providers = append(providers, librewxr.NewClient(a.RadarSources.LibreWXR))
	}
	service := radar.NewService(a.Cache, a.Clock, a.Config.JWTSecret, providers...)
	router.Register(a.Router, radarapi.RegisterHandlersWithOptions, radarapi.NewStrictHandlerWithOptions, radar.NewHandler(service, a.Plans))
	return nil
}
