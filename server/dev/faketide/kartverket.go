package faketide

import (
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"sunslate.app/server/internal/sealevel"
)

var kartverketStations = map[string]station{
	"BGO": {name: "Bergen", lat: 60.398, lon: 5.3205, amplitude: 0.5},
	"KAB": {name: "Kabelvåg", lat: 68.2126, lon: 14.4821, amplitude: 0.95},
	"TOS": {name: "Tromsø", lat: 69.6461, lon: 18.9548, amplitude: 0.9},
}

func serveKartverket(c *gin.Context) {
	var query struct {
		Start time.Time `form:"fromtime" time_format:"2006-01-02T15:04" time_utc:"1" binding:"required"`
		End   time.Time `form:"totime" time_format:"2006-01-02T15:04" time_utc:"1" binding:"required"`
	}
	gauge, isKnown := kartverketStations[c.Query("stationcode")]
	var content string
	switch {
	case c.Query("tide_request") == "stationlist":
		content = encodeStationInfo()
	case isKnown && c.ShouldBindQuery(&query) == nil:
		content = encodeStationData(gauge, c.Query("datatype"), query.Start, query.End)
	default:
		content = "<error>Invalid request</error>"
	}
	c.Data(http.StatusOK, gin.MIMEXML, []byte("<tide>"+content+"</tide>"))
}

func encodeStationInfo() string {
	var locations strings.Builder
	for code, gauge := range kartverketStations {
		fmt.Fprintf(&locations, `<location name="%s" code="%s" latitude="%f" longitude="%f"/>`, gauge.name, code, gauge.lat, gauge.lon)
	}
	return "<stationinfo>" + locations.String() + "</stationinfo>"
}

func encodeStationData(gauge station, dataType string, start, end time.Time) string {
	var levels strings.Builder
	writeLevel := func(sample sealevel.Sample, flag string) {
		fmt.Fprintf(&levels, `<waterlevel value="%.1f" time="%s" flag="%s"/>`, sample.Height*100, sample.Time.Format(time.RFC3339), flag)
	}
	if dataType == "tab" {
		for _, extreme := range gauge.buildExtremes(start, end) {
			flag := "low"
			if extreme.IsHigh {
				flag = "high"
			}
			writeLevel(extreme.Sample, flag)
		}
	} else {
		for _, sample := range gauge.buildCurve(start, end, 10*time.Minute) {
			writeLevel(sample, "pre")
		}
	}
	return `<stationdata><location><data type="prediction" unit="cm" reflevelcode="CD">` + levels.String() + "</data></location></stationdata>"
}
