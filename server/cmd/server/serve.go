package main

import (
	"context"
	"io"
	"log/slog"
	"net/http"

	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/config"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/mail"
	"sunslate.app/server/internal/provider/google"
)

const bcryptCost = 12

// serveAPI passes no receipt verifier, so no request can grant Pro.
func serveAPI(ctx context.Context, settings config.Config, db *database.DB, output io.Writer) (err error) {
	dependencies := app.Dependencies{
		Config:      settings,
		DB:          db,
		Clock:       clock.System{},
		Logger:      slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: settings.LogLevel})),
		BcryptCost:  bcryptCost,
		TideSources: app.NewTideSources(settings),
	}
	if dependencies.WeatherSources, err = app.NewWeatherSources(settings); err != nil {
		return err
	}
	dependencies.RadarSources = app.NewRadarSources(settings)
	if settings.SMTP.Host != "" {
		if dependencies.Mailer, err = mail.NewSMTPSender(settings.SMTP); err != nil {
			return err
		}
	}
	if len(settings.GoogleClientIDs) > 0 {
		if dependencies.GoogleVerifier, err = google.NewVerifier(ctx, settings.GoogleClientIDs, http.DefaultTransport); err != nil {
			return err
		}
	}
	application, err := app.New(dependencies)
	if err != nil {
		return err
	}
	return application.Serve(ctx, application.Router)
}
