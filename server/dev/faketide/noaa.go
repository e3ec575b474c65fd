package faketide

import (
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"sunslate.app/server/internal/sealevel"
)

var noaaStations = map[string]station{
	"1612340": {name: "HONOLULU", lat: 21.3033, lon: -157.8645, amplitude: 0.18},
	"8418150": {name: "PORTLAND", lat: 43.6581, lon: -70.2442, amplitude: 1.3},
	"8443970": {name: "BOSTON", lat: 42.3539, lon: -71.0503, amplitude: 1.3},
	"8518750": {name: "NEW YORK (The Battery)", lat: 40.7006, lon: -74.0142, amplitude: 0.65},
	"8665530": {name: "CHARLESTON", lat: 32.7808, lon: -79.9236, amplitude: 0.75},
	"8723214": {name: "Virginia Key", lat: 25.7314, lon: -80.1618, amplitude: 0.3},
	"9410170": {name: "SAN DIEGO (Broadway)", lat: 32.7156, lon: -117.1767, amplitude: 0.55},
	"9410840": {name: "Santa Monica", lat: 34.0083, lon: -118.5, amplitude: 0.5},
	"9414290": {name: "SAN FRANCISCO (Golden Gate)", lat: 37.8063, lon: -122.4659, amplitude: 0.6},
	"9414958": {name: "Bolinas Lagoon", lat: 37.908, lon: -122.6785, amplitude: 0.45, isSubordinate: true},
	"9447130": {name: "SEATTLE", lat: 47.6026, lon: -122.3393, amplitude: 1.1},
	"9452210": {name: "JUNEAU", lat: 58.2988, lon: -134.4106, amplitude: 1.9},
}

func serveNOAAStations(c *gin.Context) {
	var stations []gin.H
	for id, gauge := range noaaStations {
		stationType := "R"
		if gauge.isSubordinate {
			stationType = "S"
		}
		stations = append(stations, gin.H{"id": id, "name": gauge.name, "lat": gauge.lat, "lng": gauge.lon, "type": stationType})
	}
	c.JSON(http.StatusOK, gin.H{"count": len(stations), "stations": stations})
}

func serveNOAAPredictions(c *gin.Context) {
	var query struct {
		FirstDay time.Time `form:"begin_date" time_format:"20060102" time_utc:"1" binding:"required"`
		LastDay  time.Time `form:"end_date" time_format:"20060102" time_utc:"1" binding:"required"`
	}
	if c.BindQuery(&query) != nil {
		return
	}
	gauge, isKnown := noaaStations[c.Query("station")]
	isCurve := c.Query("interval") != "hilo"
	if !isKnown || (isCurve && gauge.isSubordinate) {
		c.JSON(http.StatusOK, gin.H{"error": gin.H{"message": "No Predictions data was found."}})
		return
	}
	end := query.LastDay.Add(24*time.Hour - time.Minute)
	var rows []gin.H
	if isCurve {
		for _, sample := range gauge.buildCurve(query.FirstDay, end, 15*time.Minute) {
			rows = append(rows, encodeNOAASample(sample))
		}
	} else {
		for _, extreme := range gauge.buildExtremes(query.FirstDay, end) {
			row := encodeNOAASample(extreme.Sample)
			row["type"] = "L"
			if extreme.IsHigh {
				row["type"] = "H"
			}
			rows = append(rows, row)
		}
	}
	c.JSON(http.StatusOK, gin.H{"predictions": rows})
}

func encodeNOAASample(sample sealevel.Sample) gin.H {
	return gin.H{"t": sample.Time.Format("2006-01-02 15:04"), "v": fmt.Sprintf("%.3f", sample.Height)}
}
