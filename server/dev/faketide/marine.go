package faketide

import (
	"math"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

// serveMarine answers for a single position, and has sea everywhere.
func serveMarine(c *gin.Context, now time.Time) {
	var query struct {
		Lat              float64 `form:"latitude"`
		Lon              float64 `form:"longitude"`
		PastDayCount     int     `form:"past_days"`
		ForecastDayCount int     `form:"forecast_days"`
	}
	if c.BindQuery(&query) != nil {
		return
	}
	cell := station{lon: query.Lon, amplitude: 0.4 + math.Abs(query.Lat)/80}
	today := now.UTC().Truncate(24 * time.Hour)
	end := today.AddDate(0, 0, query.ForecastDayCount)
	var times []int64
	var heights []float64
	for instant := today.AddDate(0, 0, -query.PastDayCount); instant.Before(end); instant = instant.Add(time.Hour) {
		times = append(times, instant.Unix())
		heights = append(heights, math.Round(cell.getSeaLevel(instant)*100)/100)
	}
	c.JSON(http.StatusOK, gin.H{
		"latitude":           query.Lat,
		"longitude":          query.Lon,
		"timezone":           "GMT",
		"utc_offset_seconds": 0,
		"hourly_units":       gin.H{"time": "unixtime", "sea_level_height_msl": "m"},
		"hourly":             gin.H{"time": times, "sea_level_height_msl": heights},
	})
}
