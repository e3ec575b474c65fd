package fakeweather

import "math"

const radiansPerDegree = math.Pi / 180

// getSolarHour returns the local mean solar time, from 0 to 24.
func (a atmosphere) getSolarHour() float64 {
	return math.Mod(float64(a.hourStart.UTC().Hour())+a.point.Lon/15+24, 24)
}

// getAnnualCycle returns 1 on peakDay of the year and -1 half a year later.
func (a atmosphere) getAnnualCycle(peakDay int) float64 {
	return math.Cos(float64(a.hourStart.UTC().YearDay()-peakDay) / 365 * 2 * math.Pi)
}

// getSeasonalTemperature returns a typical daily mean in °C for the latitude and date.
func (a atmosphere) getSeasonalTemperature() float64 {
	const warmestNorthernDay = 203
	lat := a.point.Lat
	return 26 - 0.0052*lat*lat + min(8, max(-8, 0.18*lat))*a.getAnnualCycle(warmestNorthernDay)
}

// getAridity returns 1 in the subtropical dry belts and 0 far from them.
func (a atmosphere) getAridity() float64 {
	return smoothstep(20, 0, math.Abs(math.Abs(a.point.Lat)-27))
}

// getUVIndex returns the UV index in the middle of the hour under cloudPercent of cloud.
func (a atmosphere) getUVIndex(cloudPercent float64) float64 {
	const juneSolsticeDay = 172
	declination := 23.44 * radiansPerDegree * a.getAnnualCycle(juneSolsticeDay)
	hourAngle := (a.getSolarHour() + 0.5 - 12) * 15 * radiansPerDegree
	lat := a.point.Lat * radiansPerDegree
	sineOfAltitude := math.Sin(lat)*math.Sin(declination) + math.Cos(lat)*math.Cos(declination)*math.Cos(hourAngle)
	return 12 * math.Pow(max(0, sineOfAltitude), 2.4) * (1 - 0.006*cloudPercent)
}
