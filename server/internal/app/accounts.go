package app

import (
	"sunslate.app/server/internal/api/accountapi"
	"sunslate.app/server/internal/api/authapi"
	"sunslate.app/server/internal/auth"
	"sunslate.app/server/internal/router"
	"sunslate.app/server/internal/user"
)

func (a *App) wireAccounts() (err error) {
	a.Users = user.NewService(a.DB, a.Clock)
	a.Auth, err = auth.NewService(auth.Dependencies{
		DB:             a.DB,
		Clock:          a.Clock,
		Users:          a.Users,
		Sessions:       a.Sessions,
		Jobs:           a.Jobs,
		Mailer:         a.Mailer,
		GoogleVerifier: a.GoogleVerifier,
		Secret:         a.Config.JWTSecret,
		BcryptCost:     a.BcryptCost,
	})
	if err != nil {
		return err
	}
	router.Register(a.Router, accountapi.RegisterHandlersWithOptions, accountapi.NewStrictHandlerWithOptions, user.NewHandler(a.Users, a.Clock))
	router.Register(a.Router, authapi.RegisterHandlersWithOptions, authapi.NewStrictHandlerWithOptions, auth.NewHandler(a.Auth, a.Sessions))
	return a.Jobs.Schedule("delete-expired-sessions", "@daily", a.Sessions.DeleteExpired)
}
