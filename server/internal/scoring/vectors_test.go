package scoring_test

import (
	"encoding/json"
	"fmt"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/localdate"
	"sunslate.app/server/internal/scoring"
	"sunslate.app/server/internal/weather"
)

type vectorInput struct {
	Location struct {
		geo.Point
		Timezone string
	}
	ShootType   string
	Preferences scoring.Preferences
	Now         time.Time
	FirstHour   time.Time
	Weather     map[string][]json.RawMessage
	Ranges      []astronomy.Interval
}

type dayResult struct {
	Date, Sunrise, Sunset, BestWindow, PeakPoints string
}

type rangeResult struct {
	Score    *int
	Warnings string
}

type vector struct {
	Name     string
	Input    vectorInput
	Expected struct {
		Phases   string
		Scores   []*int
		Warnings []string
		Windows  []string
		Days     []dayResult
		Ranges   []rangeResult
	}
}

func newScorer(t *testing.T, input vectorInput) scoring.Scorer {
	t.Helper()
	zone, err := time.LoadLocation(input.Location.Timezone)
	require.NoError(t, err)
	hours := make([]weather.Hour, len(input.Weather["temp"]))
	for index := range hours {
		hours[index].Time = input.FirstHour.Add(time.Duration(index) * time.Hour)
		for name, values := range input.Weather {
			require.NoError(t, json.Unmarshal(fmt.Appendf(nil, "{%q:%s}", name, values[index]), &hours[index]))
		}
	}
	profile := scoring.Profile{Preferences: input.Preferences, IsAstro: input.ShootType == "astro"}
	return scoring.Scorer{Point: input.Location.Point, Zone: zone, Forecast: hours, Profile: profile, Now: input.Now}
}

func forEachVector(t *testing.T, check func(*testing.T, vector, scoring.Scorer)) {
	t.Helper()
	content, err := os.ReadFile("../../../testdata/scoring-vectors.json")
	require.NoError(t, err)
	var vectors []vector
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)
	for _, v := range vectors {
		t.Run(v.Name, func(t *testing.T) { check(t, v, newScorer(t, v.Input)) })
	}
}

func toOptionalScore(score int, hasScore bool) *int {
	if !hasScore {
		return nil
	}
	return &score
}

func formatWarnings(warnings []scoring.Factor) string {
	names := make([]string, len(warnings))
	for index, warning := range warnings {
		names[index] = string(warning)
	}
	return strings.Join(names, "+")
}

func formatMinute(instant time.Time) string {
	return instant.Round(time.Minute).UTC().Format("2006-01-02T15:04")
}

func formatWindow(window scoring.Window) string {
	return fmt.Sprintf("%s/%s %d", formatMinute(window.Start), formatMinute(window.End), window.Peak.Score)
}

func evaluateDay(scorer scoring.Scorer, date localdate.Date) dayResult {
	result := dayResult{Date: date.String()}
	solarDay := astronomy.FindSolarDay(scorer.Point, date, scorer.Zone)
	for _, event := range astronomy.FindSunEvents(scorer.Point, solarDay, astronomy.HorizonAltitude) {
		if event.IsRising {
			result.Sunrise = formatMinute(event.Time)
		} else {
			result.Sunset = formatMinute(event.Time)
		}
	}

	hours := scorer.ScoreDay(date)
	peak, _ := scoring.FindPeakHour(hours)
	result.BestWindow = string(scoring.FindNoWindowReason(hours))
	if window, found := scoring.FindBestWindow(hours, scorer.Profile.TimeBands); found {
		result.BestWindow, peak = formatWindow(window), window.Peak
	}
	var points []string
	for _, factor := range scoring.ExplainScore(peak, scorer.Profile.Weights) {
		points = append(points, fmt.Sprintf("%d/%d", factor.Points, factor.MaxPoints))
	}
	result.PeakPoints = strings.Join(points, " ")
	return result
}

func TestHoursMatchTheApp(t *testing.T) {
	forEachVector(t, func(t *testing.T, v vector, scorer scoring.Scorer) {
		var phases []byte
		var scores []*int
		var warnings []string
		for _, hour := range scorer.ScoreHours(v.Input.FirstHour, v.Input.FirstHour.AddDate(0, 1, 0)) {
			phases = append(phases, hour.Phase[0])
			scores = append(scores, toOptionalScore(hour.Score, hour.HasScore))
			warnings = append(warnings, formatWarnings(hour.Warnings))
		}
		assert.Equal(t, v.Expected.Phases, string(phases))
		assert.Equal(t, v.Expected.Scores, scores)
		assert.Equal(t, v.Expected.Warnings, warnings)
	})
}

func TestWindowsMatchTheApp(t *testing.T) {
	forEachVector(t, func(t *testing.T, v vector, scorer scoring.Scorer) {
		windows := []string{}
		for _, window := range scoring.FindWindows(scorer.ScoreHours(scorer.Now, scorer.Now.AddDate(0, 1, 0))) {
			windows = append(windows, formatWindow(window))
		}
		assert.Equal(t, v.Expected.Windows, windows)
	})
}

func TestDaysMatchTheApp(t *testing.T) {
	forEachVector(t, func(t *testing.T, v vector, scorer scoring.Scorer) {
		for _, expected := range v.Expected.Days {
			date, err := time.Parse(time.DateOnly, expected.Date)
			require.NoError(t, err)
			assert.Equal(t, expected, evaluateDay(scorer, localdate.Of(date, time.UTC)))
		}
	})
}

func TestRangesMatchTheApp(t *testing.T) {
	forEachVector(t, func(t *testing.T, v vector, scorer scoring.Scorer) {
		var results []rangeResult
		for _, interval := range v.Input.Ranges {
			result := scorer.ScoreRange(interval.Start, interval.End)
			results = append(results, rangeResult{toOptionalScore(result.Score, result.HasScore), formatWarnings(result.Warnings)})
		}
		assert.Equal(t, v.Expected.Ranges, results)
	})
}
