package fakeweather

import (
	"errors"
	"math"
	"net/url"
	"time"
)

// dayRecord is the weather of one past day, in °C, mm and percent.
type dayRecord struct {
	tempLow, tempHigh, precip, cloud float64
}

func (p *Provider) buildArchive(query url.Values) (any, error) {
	point, pointErr := parsePoint(query.Get("latitude"), query.Get("longitude"))
	firstDate, startErr := time.Parse(time.DateOnly, query.Get("start_date"))
	lastDate, endErr := time.Parse(time.DateOnly, query.Get("end_date"))
	_, outageErr := p.getLocalWeather(point)
	if err := errors.Join(pointErr, startErr, endErr, outageErr); err != nil {
		return nil, err
	}

	var labels []string
	var lows, highs, precipSums, cloudMeans []float64
	for date := firstDate; !date.After(lastDate); date = date.Add(day) {
		record := atmosphere{point: point, hourStart: date}.generateDayRecord()
		labels = append(labels, date.Format(time.DateOnly))
		lows = append(lows, math.Round(record.tempLow*10)/10)
		highs = append(highs, math.Round(record.tempHigh*10)/10)
		precipSums = append(precipSums, math.Round(record.precip*10)/10)
		cloudMeans = append(cloudMeans, math.Round(record.cloud))
	}
	return object{
		"latitude":  point.Lat,
		"longitude": point.Lon,
		"timezone":  findTimezone(point),
		"daily_units": object{
			"time": "iso8601", "temperature_2m_min": "°C", "temperature_2m_max": "°C", "precipitation_sum": "mm", "cloud_cover_mean": "%",
		},
		"daily": object{
			"time": labels, "temperature_2m_min": lows, "temperature_2m_max": highs, "precipitation_sum": precipSums, "cloud_cover_mean": cloudMeans,
		},
	}, nil
}

func (a atmosphere) generateDayRecord() dayRecord {
	front := a.sampleField(frontSeed, 8, 26) + 0.11*a.getWetSeasonCycle() - 0.12*a.getAridity()
	cloud := smoothstep(0.1, 0.7, front)
	meanTemp := a.getSeasonalTemperature() + 10*(a.sampleField(warmthSeed, 12, 70)-0.5)
	diurnalRange := 12 - 7*cloud + 3*a.getAridity()
	return dayRecord{
		tempLow:  meanTemp - diurnalRange/2,
		tempHigh: meanTemp + diurnalRange/2,
		precip:   16 * smoothstep(0.52, 0.9, front),
		cloud:    100 * cloud,
	}
}

// getWetSeasonCycle returns 1 in the wettest and -1 in the driest part of the year. The tropics
// have their rain in summer, and higher latitudes in winter.
func (a atmosphere) getWetSeasonCycle() float64 {
	const northernMidsummerDay = 200
	summer := math.Copysign(1, a.point.Lat) * a.getAnnualCycle(northernMidsummerDay)
	return summer * (1 - 2*smoothstep(24, 34, math.Abs(a.point.Lat)))
}
