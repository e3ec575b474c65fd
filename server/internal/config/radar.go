package config

// Radar holds the addresses of the radar providers. docs/radar.md describes them.
type Radar struct {
	IEMURL      BaseURL `env:"IEM_URL"`
	LibreWXRURL BaseURL `env:"LIBREWXR_URL"`
}
