package notice

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/scoring"
	"sunslate.app/server/internal/shootscore"
	"sunslate.app/server/internal/units"
)

var factorLabels = map[scoring.Factor]string{
	scoring.FactorRain:  "Rain",
	scoring.FactorWind:  "Wind",
	scoring.FactorCloud: "Cloud",
	scoring.FactorTemp:  "Temperature",
}

// formatTitle returns a line such as "Engagement session: score down to 42".
func formatTitle(shootTitle string, change shootscore.Change) string {
	switch {
	case change.IsLarge() && change.Delta() > 0:
		return fmt.Sprintf("%s: score up to %d", shootTitle, change.Current.Score)
	case change.IsLarge():
		return fmt.Sprintf("%s: score down to %d", shootTitle, change.Current.Score)
	case change.HasNewWarning(scoring.FactorRain):
		return shootTitle + ": rain warning"
	default:
		return shootTitle + ": wind warning"
	}
}

// formatBody names the shoot's date but no time, because the phone's clock format is unknown here.
func formatBody(change shootscore.Change, localStart time.Time, unitSystem api.Units) string {
	var sentences []string
	if change.HasNewWarning(scoring.FactorRain) {
		sentences = append(sentences, describeWarning(change, scoring.FactorRain, unitSystem, "Rain is now forecast."))
	}
	if change.HasNewWarning(scoring.FactorWind) {
		sentences = append(sentences, describeWarning(change, scoring.FactorWind, unitSystem, "Strong gusts are now forecast."))
	}
	if cause, exists := change.FindCause(); exists && change.IsLarge() {
		if sentence := describeFactorChange(cause, unitSystem); sentence != "" && !slices.Contains(sentences, sentence) {
			sentences = append(sentences, sentence)
		}
	}

	date := localStart.Format("Mon, Jan 2")
	if change.Delta() == 0 {
		sentences = append(sentences, fmt.Sprintf("%s still scores %d.", date, change.Current.Score))
	} else {
		sentences = append(sentences, fmt.Sprintf("%s went from %d to %d.", date, change.Previous.Score, change.Current.Score))
	}
	return strings.Join(sentences, " ")
}

// describeWarning returns fallback for a warning that the factor's reading does not explain,
// such as one raised by a thunderstorm or by gusts.
func describeWarning(change shootscore.Change, factor scoring.Factor, unitSystem api.Units, fallback string) string {
	reading := change.CompareReadings(factor)
	if sentence := describeFactorChange(reading, unitSystem); sentence != "" && reading.To > reading.From {
		return sentence
	}
	return fallback
}

// describeFactorChange returns "" for a change that disappears in rounding.
func describeFactorChange(change shootscore.FactorChange, unitSystem api.Units) string {
	from, to := convertReading(change.Factor, change.From, unitSystem), convertReading(change.Factor, change.To, unitSystem)
	switch {
	case from == to:
		return ""
	case change.To > change.From:
		return fmt.Sprintf("%s rose from %s to %s.", factorLabels[change.Factor], from, to)
	default:
		return fmt.Sprintf("%s fell from %s to %s.", factorLabels[change.Factor], from, to)
	}
}

func convertReading(factor scoring.Factor, value float64, unitSystem api.Units) units.Value {
	switch factor {
	case scoring.FactorWind:
		return units.ConvertSpeed(value, unitSystem)
	case scoring.FactorTemp:
		return units.ConvertTemperature(value, unitSystem)
	default:
		return units.NewValue(value, "%")
	}
}
