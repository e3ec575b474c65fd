package config

// Tide holds the addresses of the tide providers. docs/tides.md describes them.
type Tide struct {
	NOAAURL       BaseURL `env:"NOAA_TIDES_URL"`
	DFOURL        BaseURL `env:"DFO_TIDES_URL"`
	KartverketURL BaseURL `env:"KARTVERKET_TIDES_URL"`
	MarineURL     BaseURL `env:"OPEN_METEO_MARINE_URL"`
}
