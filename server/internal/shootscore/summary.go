package shootscore

import (
	"math"
	"time"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/scoring"
)

// Summary is the part of a State that the API shows.
type Summary struct {
	Score             int               `json:"score"`
	ForecastFetchedAt time.Time         `json:"forecastFetchedAt"`
	Warnings          []api.ShootFactor `json:"warnings"`
	PrecipProb        *int              `json:"precipProb,omitempty"`
	Trend             *api.ScoreTrend   `json:"trend,omitempty"`
}

func summarizeState(state State) Summary {
	summary := Summary{Score: state.Latest.Score, ForecastFetchedAt: state.ForecastFetchedAt, Warnings: []api.ShootFactor{}}
	if rain, exists := state.Latest.Readings[scoring.FactorRain]; exists {
		summary.PrecipProb = new(int(math.Round(rain.Value)))
	}
	for _, warning := range state.Latest.Warnings {
		summary.Warnings = append(summary.Warnings, api.ShootFactor(warning))
	}
	if change := (Change{Previous: state.First, Current: state.Latest}); change.Delta() != 0 {
		summary.Trend = &api.ScoreTrend{Delta: change.Delta()}
		if cause, exists := change.FindCause(); exists {
			summary.Trend.Cause = &api.FactorChange{Factor: api.FactorChangeFactor(cause.Factor), From: cause.From, To: cause.To}
		}
	}
	return summary
}
