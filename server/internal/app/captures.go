package app

import (
	"sunslate.app/server/internal/api/capturesapi"
	"sunslate.app/server/internal/capture"
	"sunslate.app/server/internal/router"
)

func (a *App) wireCaptures() error {
	service, err := capture.NewService(a.DB, a.Clock, a.Shoots, a.Config.UploadDirectory)
	if err != nil {
		return err
	}
	router.Register(a.Router, capturesapi.RegisterHandlersWithOptions, capturesapi.NewStrictHandlerWithOptions, capture.NewHandler(service))
	if err := a.Jobs.Schedule("delete-interrupted-uploads", "@hourly", service.DeleteInterruptedUploads); err != nil {
		return err
	}
	return a.Jobs.Schedule("delete-orphan-captures", "@every 1m", service.DeleteOrphans)
}
