package forecast

import (
	"fmt"

	"sunslate.app/server/internal/weather"
)

// validateUpdate refuses a well-formed response that is mostly null or cut short, since it
// would replace good data with hours that cannot be scored.
func validateUpdate(previous, next []weather.Hour) error {
	previousCount, nextCount := countScorableHours(previous), countScorableHours(next)
	if 2*nextCount < previousCount {
		return fmt.Errorf("response has %d scorable hours, the cached one has %d", nextCount, previousCount)
	}
	return nil
}

func countScorableHours(hours []weather.Hour) int {
	count := 0
	for _, hour := range hours {
		if hour.Temp != nil && hour.Cloud != nil && hour.Wind != nil && hour.PrecipProb != nil {
			count++
		}
	}
	return count
}
