package config

// Weather holds the addresses of the weather and place providers. docs/data-sources.md describes
// them.
type Weather struct {
	ForecastURL  BaseURL `env:"OPEN_METEO_FORECAST_URL"`
	SeasonalURL  BaseURL `env:"OPEN_METEO_SEASONAL_URL"`
	ArchiveURL   BaseURL `env:"OPEN_METEO_ARCHIVE_URL"`
	GeocodingURL BaseURL `env:"OPEN_METEO_GEOCODING_URL"`
	PhotonURL    BaseURL `env:"PHOTON_URL"`
	NWSURL       BaseURL `env:"NWS_URL"`
	SWPCURL      BaseURL `env:"SWPC_URL"`
}
