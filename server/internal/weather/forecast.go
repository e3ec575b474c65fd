package weather

import (
	"time"

	"sunslate.app/server/internal/provider"
)

// Forecast is the weather of one grid cell. Its JSON form is the API's Forecast. The values
// that its hours point to are shared with the cache and must not be modified.
type Forecast struct {
	// Timezone is an IANA time zone name.
	Timezone string `json:"timezone"`
	// FetchedAt is when the provider answered, also for a stale forecast.
	FetchedAt    time.Time              `json:"fetchedAt"`
	Attributions []provider.Attribution `json:"attributions"`
	// Hours are consecutive and start on whole UTC hours.
	Hours []Hour `json:"hours"`
}

// Series is a provider's hourly forecast for about 16 days.
type Series struct {
	Timezone string `json:"timezone"`
	// Hours are consecutive, start on whole UTC hours and number at least one.
	Hours []Hour `json:"hours"`
}

// Ensemble summarizes the members of an ensemble forecast at the model's own time step.
type Ensemble struct {
	Step time.Duration `json:"step"`
	// Steps holds the first hour of each step. Its Precip, PrecipProb and Gust apply to every
	// hour of the step.
	Steps []Hour `json:"steps"`
}
