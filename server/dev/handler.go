package main

import (
	"net/http"
	"net/url"
	"slices"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"sunslate.app/server/internal/app"
)

var loopbackHosts = []string{"localhost", "127.0.0.1", "::1"}

// newHandler serves the control routes and the API, with CORS for the browser preview.
func newHandler(application *app.App, features []feature) http.Handler {
	engine := gin.New()
	engine.Use(gin.Recovery(), cors.New(cors.Config{
		AllowOriginFunc: isLoopbackOrigin,
		AllowMethods:    []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type", "If-None-Match", "Cache-Control"},
		ExposeHeaders:   []string{"ETag"},
		MaxAge:          time.Hour,
	}))
	controls := engine.Group("/dev")
	for _, feature := range features {
		if feature.addControls != nil {
			feature.addControls(controls, application)
		}
	}
	engine.NoRoute(gin.WrapH(application.Router))
	return engine
}

// isLoopbackOrigin keeps other websites in the developer's browser away from the control routes.
func isLoopbackOrigin(origin string) bool {
	address, err := url.Parse(origin)
	return err == nil && slices.Contains(loopbackHosts, address.Hostname())
}

// writeControlResult answers a control request with 204, or with 400 and the text of err.
func writeControlResult(c *gin.Context, err error) {
	if err != nil {
		c.JSON(http.StatusBadRequest, gin.H{"message": err.Error()})
		return
	}
	c.Status(http.StatusNoContent)
}
