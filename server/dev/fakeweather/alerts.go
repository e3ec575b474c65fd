package fakeweather

import (
	"errors"
	"fmt"
	"net/url"
	"time"
)

const (
	alertHorizon = 24 * time.Hour
	// foreignRadiusKm is the area around a non-US gazetteer entry that counts as out of bounds.
	foreignRadiusKm = 50
)

var errOutOfBounds = errors.New(`parameter "point" is invalid: out of bounds`)

// alertKind is an alert that is issued for the first run of hours that meet its condition.
type alertKind struct {
	event, severity, description, instruction string
	appliesTo                                 func(conditions) bool
}

var alertKinds = []alertKind{
	{
		event:    "Severe Thunderstorm Warning",
		severity: "Severe",
		description: "* WHAT...Thunderstorms with frequent lightning, heavy rain and\nstrong gusts.\n\n" +
			"* IMPACTS...Expect damage to trees and unsecured objects.",
		instruction: "Move indoors and stay away from windows until the storm has\npassed.",
		appliesTo:   func(hour conditions) bool { return hour.code == thunderstormCode },
	},
	{
		event:    "Wind Advisory",
		severity: "Moderate",
		description: "* WHAT...Strong westerly winds, with higher gusts on ridges and\nalong the coast.\n\n" +
			"* IMPACTS...Gusts will blow around unsecured objects.",
		instruction: "Secure outdoor equipment and take care on exposed roads.",
		appliesTo:   func(hour conditions) bool { return hour.gust >= 15 && hour.code != thunderstormCode },
	},
	{
		event:       "Dense Fog Advisory",
		severity:    "Minor",
		description: "* WHAT...Visibility of a quarter mile or less in dense fog.\n\n* IMPACTS...Driving will be hazardous.",
		instruction: "If driving, slow down and use your low-beam headlights.",
		appliesTo:   func(hour conditions) bool { return hour.visibility <= 400 },
	},
}

func (p *Provider) buildAlerts(query url.Values) (any, error) {
	point, err := parseCoordinatePair(query.Get("point"))
	if err != nil {
		return nil, err
	}
	if entry, isFound := findNearestEntry(point, foreignRadiusKm); isFound && entry.countryCode != "US" {
		return nil, errOutOfBounds
	}
	local, err := p.getLocalWeather(point)
	if err != nil {
		return nil, err
	}

	issuedAt := p.clock.Now().UTC().Truncate(time.Hour)
	features := []object{}
	for _, kind := range alertKinds {
		onset, end := kind.findPeriod(local, issuedAt)
		if !end.After(onset) {
			continue
		}
		features = append(features, object{"type": "Feature", "geometry": nil, "properties": object{
			"id":          fmt.Sprintf("urn:sample:%s:%d", kind.severity, onset.Unix()),
			"event":       kind.event,
			"severity":    kind.severity,
			"status":      "Actual",
			"messageType": "Alert",
			"headline":    kind.event + " issued by the Sample Forecast Office",
			"description": kind.description,
			"instruction": kind.instruction,
			"senderName":  "Sample Forecast Office",
			"sent":        issuedAt,
			"effective":   issuedAt,
			"onset":       onset,
			"expires":     end,
			"ends":        end,
		}})
	}
	return object{"type": "FeatureCollection", "features": features}, nil
}

// findPeriod returns an empty period when no hour within alertHorizon meets the condition.
func (k alertKind) findPeriod(local localWeather, from time.Time) (onset, end time.Time) {
	limit := from.Add(alertHorizon)
	onset = from
	for onset.Before(limit) && !k.appliesTo(local.getConditions(onset, 0)) {
		onset = onset.Add(time.Hour)
	}
	end = onset
	for end.Before(limit) && k.appliesTo(local.getConditions(end, 0)) {
		end = end.Add(time.Hour)
	}
	return onset, end
}
