// Package localdate provides calendar dates, which are independent of time zones.
package localdate

import "time"

const secondsPerDay = 24 * 60 * 60

// Date counts days since 1970-01-01, so dates compare, add and subtract as integers.
type Date int

// New returns the given date. Values outside their range are normalized as by time.Date.
func New(year int, month time.Month, day int) Date {
	return Date(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)
}

// Of returns the date in zone at instant.
func Of(instant time.Time, zone *time.Location) Date {
	return New(instant.In(zone).Date())
}

// UTC returns the start of d in UTC, for reading its fields and formatting it.
func (d Date) UTC() time.Time {
	return time.Unix(int64(d)*secondsPerDay, 0).UTC()
}

// At returns the instant at which clocks in zone read timeOfDay on d; 24 hours or more reach
// into later dates. A time that daylight saving skips moves forward.
func (d Date) At(timeOfDay time.Duration, zone *time.Location) time.Time {
	clock := d.UTC().Add(timeOfDay)
	instant := time.Date(clock.Year(), clock.Month(), clock.Day(), clock.Hour(), clock.Minute(), 0, 0, zone)
	_, offset := instant.Zone()
	// time.Date may resolve a skipped time to one before the gap.
	shortfall := clock.Sub(instant.Add(time.Duration(offset) * time.Second))
	return instant.Add(max(0, shortfall))
}

// String returns d as YYYY-MM-DD.
func (d Date) String() string {
	return d.UTC().Format(time.DateOnly)
}
