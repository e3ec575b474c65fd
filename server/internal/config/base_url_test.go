package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/config"
)

func TestBaseURLLosesSpacesAndTrailingSlash(t *testing.T) {
	var baseURL config.BaseURL

	require.NoError(t, baseURL.UnmarshalText([]byte(" https://weather.test/open-meteo/ ")))

	assert.Equal(t, config.BaseURL("https://weather.test/open-meteo"), baseURL)
}

func TestUnusableBaseURLIsRejected(t *testing.T) {
	for _, text := range []string{"weather.test", "weather.test:8080", "ftp://weather.test", "https://", "https://weather.test?key=1"} {
		assert.ErrorContains(t, new(config.BaseURL).UnmarshalText([]byte(text)), "expected an http or https address", text)
	}
}
