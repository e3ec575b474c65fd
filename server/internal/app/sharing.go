package app

import (
	"context"

	"sunslate.app/server/internal/api/boardsapi"
	"sunslate.app/server/internal/api/calendarapi"
	"sunslate.app/server/internal/api/liveapi"
	"sunslate.app/server/internal/board"
	"sunslate.app/server/internal/calendarfeed"
	"sunslate.app/server/internal/live"
	"sunslate.app/server/internal/router"
)

func (a *App) wireSharing() error {
	a.Boards = board.NewService(a.DB, a.Plans, a.Clock)
	a.Users.BeforeDelete(a.Boards.DetachUser)
	feeds := calendarfeed.NewService(a.DB, a.Plans, a.Clock)
	hub := live.NewHub()
	a.Jobs.AddWorker("listen-for-live-events", func(ctx context.Context) error { return hub.Listen(ctx, a.Config.DatabaseURL) })

	router.Register(a.Router, boardsapi.RegisterHandlersWithOptions, boardsapi.NewStrictHandlerWithOptions, board.NewHandler(a.Boards))
	router.Register(a.Router, calendarapi.RegisterHandlersWithOptions, calendarapi.NewStrictHandlerWithOptions, calendarfeed.NewHandler(feeds))
	router.Register(a.Router, liveapi.RegisterHandlersWithOptions, liveapi.NewStrictHandlerWithOptions, live.NewHandler(hub, a.Sessions))
	return nil
}
