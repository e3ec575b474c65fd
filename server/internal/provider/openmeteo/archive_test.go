package openmeteo

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/geo"
)

func TestTenYearRequestCountsAs105Calls(t *testing.T) {
	assert.Equal(t, 105, buildArchiveRequest(geo.Point{}, 2017, 2026).Cost)
}

func TestPublicArchiveChecksItsOwnQuotaBeforeTheSharedOnes(t *testing.T) {
	quotas := getArchiveLimits("https://archive-api.open-meteo.com").Quotas

	assert.Same(t, publicArchiveQuota, quotas[0])
	assert.Equal(t, publicQuotas, quotas[1:])
}

func TestSelfHostedArchiveHasNoQuota(t *testing.T) {
	assert.Empty(t, getArchiveLimits("https://weather.example.com").Quotas)
}
