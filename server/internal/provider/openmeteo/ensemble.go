package openmeteo

import (
	"context"
	"fmt"
	"maps"
	"math"
	"slices"
	"strings"
	"time"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/weather"
)

const (
	// minMemberCount is the fewest members from which five quantiles can be taken.
	minMemberCount = len(weather.Quantiles{})
	// wetMillimetersPerHour is the rate from which Open-Meteo's own probability counts a member.
	wetMillimetersPerHour = 0.1
)

var ensembleVariables = map[string]quantity{
	"temperature_2m":       temperature,
	"relative_humidity_2m": percentage,
	"cloud_cover":          percentage,
	"wind_speed_10m":       speed,
	"wind_gusts_10m":       speed,
	"precipitation":        rainDepth,
}

// FetchEnsemble returns a summary of the 51 members of ECMWF's EC46 model. Its 33 UTC days
// cover 30 local days and their last night in every time zone, also when it is a day old.
func (c *Client) FetchEnsemble(ctx context.Context, point geo.Point) (weather.Ensemble, error) {
	query := buildHourlyQuery(point, slices.Sorted(maps.Keys(ensembleVariables)))
	query.Set("models", "ecmwf_ec46")
	query.Set("forecast_days", "33")
	query.Set("temporal_resolution", "hourly_6")
	query.Set("timezone", "GMT")

	var response hourlyResponse
	if err := c.GetJSON(ctx, provider.Request{Path: "/v1/seasonal", Query: query}, &response); err != nil {
		return weather.Ensemble{}, err
	}
	ensemble, err := parseEnsemble(response)
	if err != nil {
		return weather.Ensemble{}, fmt.Errorf("parse ensemble: %w", err)
	}
	return ensemble, nil
}

func parseEnsemble(response hourlyResponse) (weather.Ensemble, error) {
	times, step, err := response.parseTimeAxis()
	if err != nil {
		return weather.Ensemble{}, err
	}
	columns := map[string][]memberValues{}
	for name, kind := range ensembleVariables {
		members, err := parseMembers(response, name, kind, len(times))
		if err != nil {
			return weather.Ensemble{}, err
		}
		// The extra element is the unknown end of the last step.
		columns[name] = append(members, nil)
	}

	steps := make([]weather.Hour, len(times))
	for start := range steps {
		// Sums and maxima are stamped at the end of the step that they cover.
		end := start + 1
		cloud := columns["cloud_cover"][start]
		wind := columns["wind_speed_10m"][start]
		temp := columns["temperature_2m"][start]
		precip, precipProb := summarizePrecipitation(columns["precipitation"][end], step)
		steps[start] = weather.Hour{
			Time:       times[start],
			Cloud:      cloud.getMedian(),
			Wind:       wind.getMedian(),
			Temp:       temp.getMedian(),
			Humidity:   columns["relative_humidity_2m"][start].getMedian(),
			Gust:       columns["wind_gusts_10m"][end].getMedian(),
			Precip:     precip,
			PrecipProb: precipProb,
		}
		if cloud != nil && wind != nil && temp != nil {
			steps[start].Spread = &weather.Spread{
				Cloud: cloud.getQuantiles(),
				Wind:  wind.getQuantiles(),
				Temp:  temp.getQuantiles(),
			}
		}
	}
	if !slices.ContainsFunc(steps, hasValues) {
		return weather.Ensemble{}, errNoValues
	}
	return weather.Ensemble{Step: step, Steps: steps}, nil
}

// memberValues holds the members' values of one variable at one time, in ascending order. It is
// nil when fewer than minMemberCount members have a value.
type memberValues []float64

// parseMembers reads the keys name, name_member01, name_member02 and so on. The key without a
// suffix is the first member, not the mean.
func parseMembers(response hourlyResponse, name string, kind quantity, stepCount int) ([]memberValues, error) {
	steps := make([]memberValues, stepCount)
	for key := range response.Hourly {
		if key != name && !strings.HasPrefix(key, name+"_member") {
			continue
		}
		values, err := response.parseVariable(key, kind, stepCount)
		if err != nil {
			return nil, err
		}
		for index, value := range values {
			if value != nil {
				steps[index] = append(steps[index], *value)
			}
		}
	}
	for index, members := range steps {
		slices.Sort(members)
		if len(members) < minMemberCount {
			steps[index] = nil
		}
	}
	return steps, nil
}

func (m memberValues) getMedian() *float64 {
	if m == nil {
		return nil
	}
	return new(m[len(m)/2])
}

// getQuantiles returns the middle member of each fifth of the members.
func (m memberValues) getQuantiles() weather.Quantiles {
	var quantiles weather.Quantiles
	for index := range quantiles {
		quantiles[index] = m[(2*index+1)*len(m)/(2*len(quantiles))]
	}
	return quantiles
}

// summarizePrecipitation turns the members' sums over one step into the median hourly amount
// and the percentage of wet members.
func summarizePrecipitation(sums memberValues, step time.Duration) (hourlyAmount, probability *float64) {
	if sums == nil {
		return nil, nil
	}
	dryCount, _ := slices.BinarySearch(sums, roundToHundredths(wetMillimetersPerHour*step.Hours()))
	wetShare := float64(len(sums)-dryCount) / float64(len(sums))
	return new(roundToHundredths(*sums.getMedian() / step.Hours())), new(math.Round(100 * wetShare))
}
