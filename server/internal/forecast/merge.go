package forecast

import (
	"cmp"
	"math"
	"slices"
	"time"

	"sunslate.app/server/internal/weather"
)

// maxHourCount bounds the response, whatever timestamps the ensemble has.
const maxHourCount = 35 * 24

// mergeEnsemble returns a copy of hours in which the ensemble supplies the missing values,
// continued to the ensemble's last step.
func mergeEnsemble(hours []weather.Hour, ensemble weather.Ensemble) []weather.Hour {
	merged := append(make([]weather.Hour, 0, maxHourCount), hours...)
	for len(merged) < maxHourCount {
		next := merged[len(merged)-1].Time.Add(time.Hour)
		if !coversHour(ensemble, next) {
			break
		}
		merged = append(merged, weather.Hour{Time: next})
	}
	for index, hour := range merged {
		if hasMissingValues(hour) && coversHour(ensemble, hour.Time) {
			merged[index] = fillHour(hour, interpolateHour(ensemble, hour.Time))
		}
	}
	return merged
}

func coversHour(ensemble weather.Ensemble, hourStart time.Time) bool {
	return !hourStart.Before(ensemble.Steps[0].Time) && hourStart.Before(ensemble.Steps[len(ensemble.Steps)-1].Time)
}

// hasMissingValues considers only the variables that the ensemble has.
func hasMissingValues(hour weather.Hour) bool {
	values := []*float64{hour.Temp, hour.Humidity, hour.PrecipProb, hour.Precip, hour.Cloud, hour.Wind, hour.Gust}
	return slices.Contains(values, nil)
}

func fillHour(hour, estimate weather.Hour) weather.Hour {
	hour.Humidity = cmp.Or(hour.Humidity, estimate.Humidity)
	hour.PrecipProb = cmp.Or(hour.PrecipProb, estimate.PrecipProb)
	hour.Precip = cmp.Or(hour.Precip, estimate.Precip)
	hour.Gust = cmp.Or(hour.Gust, estimate.Gust)

	// A median without its spread would be scored as if it were a forecast.
	if estimate.Spread == nil || (hour.Cloud != nil && hour.Wind != nil && hour.Temp != nil) {
		return hour
	}
	hour.Spread = &weather.Spread{
		Cloud: selectQuantiles(hour.Cloud, estimate.Spread.Cloud),
		Wind:  selectQuantiles(hour.Wind, estimate.Spread.Wind),
		Temp:  selectQuantiles(hour.Temp, estimate.Spread.Temp),
	}
	hour.Cloud = cmp.Or(hour.Cloud, estimate.Cloud)
	hour.Wind = cmp.Or(hour.Wind, estimate.Wind)
	hour.Temp = cmp.Or(hour.Temp, estimate.Temp)
	return hour
}

// selectQuantiles returns estimate for a missing forecastValue, and otherwise quantiles without spread.
func selectQuantiles(forecastValue *float64, estimate weather.Quantiles) weather.Quantiles {
	if forecastValue == nil {
		return estimate
	}
	value := *forecastValue
	return weather.Quantiles{value, value, value, value, value}
}

// interpolateHour requires an hour that the ensemble covers.
func interpolateHour(ensemble weather.Ensemble, hourStart time.Time) weather.Hour {
	elapsed := hourStart.Sub(ensemble.Steps[0].Time)
	before, after := ensemble.Steps[elapsed/ensemble.Step], ensemble.Steps[elapsed/ensemble.Step+1]
	fraction := float64(elapsed%ensemble.Step) / float64(ensemble.Step)
	toUnits := interpolation{fraction: fraction, scale: 1}
	toTenths := interpolation{fraction: fraction, scale: 10}

	hour := weather.Hour{
		Time:       hourStart,
		Temp:       toTenths.computeValue(before.Temp, after.Temp),
		Humidity:   toUnits.computeValue(before.Humidity, after.Humidity),
		Cloud:      toUnits.computeValue(before.Cloud, after.Cloud),
		Wind:       toTenths.computeValue(before.Wind, after.Wind),
		PrecipProb: before.PrecipProb,
		Precip:     before.Precip,
		Gust:       before.Gust,
	}
	if before.Spread != nil && after.Spread != nil {
		hour.Spread = &weather.Spread{
			Cloud: toUnits.computeQuantiles(before.Spread.Cloud, after.Spread.Cloud),
			Wind:  toTenths.computeQuantiles(before.Spread.Wind, after.Spread.Wind),
			Temp:  toTenths.computeQuantiles(before.Spread.Temp, after.Spread.Temp),
		}
	}
	return hour
}

// interpolation is linear. It rounds to 1/scale, the provider's own precision, since further
// digits would only enlarge the response.
type interpolation struct {
	fraction, scale float64
}

func (i interpolation) computeValue(before, after *float64) *float64 {
	if before == nil || after == nil {
		return nil
	}
	return new(math.Round((*before+(*after-*before)*i.fraction)*i.scale) / i.scale)
}

func (i interpolation) computeQuantiles(before, after weather.Quantiles) weather.Quantiles {
	var quantiles weather.Quantiles
	for index := range quantiles {
		quantiles[index] = *i.computeValue(&before[index], &after[index])
	}
	return quantiles
}
