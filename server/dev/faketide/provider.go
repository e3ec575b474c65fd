// Package faketide stands in for NOAA CO-OPS, DFO IWLS, Kartverket and Open-Meteo's marine API.
// It answers in their wire formats with generated tides.
package faketide

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sunslate.app/server/internal/clock"
)

// NewProvider returns a handler for the endpoints of all four services.
func NewProvider(clock clock.Clock) http.Handler {
	routes := gin.New()
	routes.GET("/mdapi/prod/webapi/stations.json", serveNOAAStations)
	routes.GET("/api/prod/datagetter", serveNOAAPredictions)
	routes.GET("/api/v1/stations", serveDFOStations)
	routes.GET("/api/v1/stations/:id/data", serveDFOSeries)
	routes.GET("/tideapi.php", serveKartverket)
	routes.GET("/v1/marine", func(c *gin.Context) { serveMarine(c, clock.Now()) })
	return routes
}
