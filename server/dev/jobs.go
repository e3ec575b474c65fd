package main

import (
	"github.com/gin-gonic/gin"

	"sunslate.app/server/internal/app"
)

// addJobControls adds POST /dev/jobs/{name}, which runs a scheduled job to completion.
func addJobControls(routes gin.IRouter, application *app.App) {
	routes.POST("/jobs/:name", func(c *gin.Context) {
		writeControlResult(c, application.Jobs.RunJob(c.Request.Context(), c.Param("name")))
	})
}
