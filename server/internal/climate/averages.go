package climate

import "sunslate.app/server/internal/weather"

const (
	clearDayMaxCloudPercent = 30
	rainDayMinMillimetres   = 1
	// minValueCount is five years of the shortest month.
	minValueCount = 5 * 28
)

// MonthAverages describe one calendar month. An average of fewer than minValueCount days is nil.
type MonthAverages struct {
	ClearDayPercent *float64 `json:"clearDayPercent"`
	RainDayPercent  *float64 `json:"rainDayPercent"`
	DailyPrecip     *float64 `json:"dailyPrecip"`
	TempLow         *float64 `json:"tempLow"`
	TempHigh        *float64 `json:"tempHigh"`
}

// sample holds the values of one variable that are not missing.
type sample []float64

func averageByMonth(days []weather.Day) [12]MonthAverages {
	var samples [12]struct{ cloud, precip, tempLow, tempHigh sample }
	for _, day := range days {
		month := &samples[day.Date.Month()-1]
		month.cloud = month.cloud.appendValue(day.MeanCloud)
		month.precip = month.precip.appendValue(day.Precip)
		month.tempLow = month.tempLow.appendValue(day.TempLow)
		month.tempHigh = month.tempHigh.appendValue(day.TempHigh)
	}
	var averages [12]MonthAverages
	for index, month := range samples {
		averages[index] = MonthAverages{
			ClearDayPercent: month.cloud.computePercent(func(cloud float64) bool { return cloud <= clearDayMaxCloudPercent }),
			RainDayPercent:  month.precip.computePercent(func(precip float64) bool { return precip >= rainDayMinMillimetres }),
			DailyPrecip:     month.precip.computeMean(),
			TempLow:         month.tempLow.computeMean(),
			TempHigh:        month.tempHigh.computeMean(),
		}
	}
	return averages
}

func (s sample) appendValue(value *float64) sample {
	if value == nil {
		return s
	}
	return append(s, *value)
}

func (s sample) computeMean() *float64 {
	if len(s) < minValueCount {
		return nil
	}
	sum := 0.0
	for _, value := range s {
		sum += value
	}
	return new(sum / float64(len(s)))
}

func (s sample) computePercent(isCounted func(float64) bool) *float64 {
	percentages := make(sample, len(s))
	for index, value := range s {
		if isCounted(value) {
			percentages[index] = 100
		}
	}
	return percentages.computeMean()
}
