package app

import (
	"context"

	"sunslate.app/server/internal/cache"
	"sunslate.app/server/internal/config"
	"sunslate.app/server/internal/provider"
)

func newSource(settings config.Config, baseURL config.BaseURL, attributions []provider.Attribution) provider.Source {
	return provider.Source{BaseURL: string(baseURL), UserAgent: settings.ProviderUserAgent, Attributions: attributions}
}

func (a *App) wireProviderCache() error {
	a.Cache = cache.NewStore(a.DB, a.Clock, a.Logger)
	// Loads outlive their requests, so they end with the jobs, before the database closes.
	a.Jobs.AddWorker("close-provider-cache", func(ctx context.Context) error {
		<-ctx.Done()
		a.Cache.Close()
		return nil
	})
	return a.Jobs.Schedule("prune-provider-cache", "@hourly", a.Cache.PruneExpired)
}
