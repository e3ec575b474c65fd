package faketide

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

var dfoStations = map[string]station{
	"halifax":   {name: "Halifax", lat: 44.6591, lon: -63.5834, amplitude: 0.65},
	"st-johns":  {name: "St. John's", lat: 47.567, lon: -52.702, amplitude: 0.4},
	"vancouver": {name: "Vancouver", lat: 49.2863, lon: -123.0997, amplitude: 1.4},
}

func serveDFOStations(c *gin.Context) {
	var stations []gin.H
	for id, gauge := range dfoStations {
		stations = append(stations, gin.H{
			"id":           id,
			"officialName": gauge.name,
			"latitude":     gauge.lat,
			"longitude":    gauge.lon,
			"timeSeries":   []gin.H{{"code": "wlp"}, {"code": "wlp-hilo"}},
		})
	}
	c.JSON(http.StatusOK, stations)
}

func serveDFOSeries(c *gin.Context) {
	var query struct {
		Start time.Time `form:"from" binding:"required"`
		End   time.Time `form:"to" binding:"required"`
	}
	if c.BindQuery(&query) != nil {
		return
	}
	gauge, isKnown := dfoStations[c.Param("id")]
	if !isKnown {
		c.Status(http.StatusNotFound)
		return
	}
	events := []gin.H{}
	if c.Query("time-series-code") == "wlp-hilo" {
		for _, extreme := range gauge.buildExtremes(query.Start, query.End) {
			events = append(events, gin.H{"eventDate": extreme.Time, "value": extreme.Height})
		}
	} else {
		for _, sample := range gauge.buildCurve(query.Start, query.End, 15*time.Minute) {
			events = append(events, gin.H{"eventDate": sample.Time, "value": sample.Height})
		}
	}
	c.JSON(http.StatusOK, events)
}
