// Package config reads the server's settings from environment variables.
package config

import (
	"log/slog"
	"net"
	"strconv"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting. docs/configuration.md describes them.
type Config struct {
	Host                   string     `env:"HOST"`
	Port                   uint16     `env:"PORT" envDefault:"8080"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	DatabaseURL            string     `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	JWTSecret              string     `env:"JWT_SECRET,notEmpty"`
	UploadDirectory        string     `env:"UPLOAD_DIRECTORY,notEmpty"`
	TrustedProxies         []string   `env:"TRUSTED_PROXIES"`
	AuthRequestsPerMinute  int        `env:"AUTH_REQUESTS_PER_MINUTE" envDefault:"30"`
	GoogleClientIDs        []string   `env:"GOOGLE_CLIENT_IDS"`
	SMTP                   SMTP
	ProviderUserAgent      string `env:"PROVIDER_USER_AGENT" envDefault:"Sunslate"`
	Tide                   Tide
	Weather                Weather
	Radar                  Radar
}

// Load parses and validates environment, which maps variable names to values.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, describeParseError(environment, err)
	}
	trimEntries(config.TrustedProxies)
	trimEntries(config.GoogleClientIDs)
	return config, config.validate()
}

// ListenAddress returns the host and port to listen on.
func (c Config) ListenAddress() string {
	return net.JoinHostPort(c.Host, strconv.Itoa(int(c.Port)))
}
