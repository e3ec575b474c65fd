package weather

import "time"

// Day is the recorded weather of one local date, in °C, mm and percent. A missing value is nil.
type Day struct {
	// Date is the local date at midnight UTC.
	Date      time.Time
	TempLow   *float64
	TempHigh  *float64
	Precip    *float64
	MeanCloud *float64
}
