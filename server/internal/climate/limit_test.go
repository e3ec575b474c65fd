package climate

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/cache"
	"sunslate.app/server/internal/clock/clocktest"
	"sunslate.app/server/internal/database/databasetest"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/principal"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/weather"
)

type stubArchive struct {
	hasQuota bool
}

func (stubArchive) Source() provider.Source { return provider.Source{} }
func (a stubArchive) HasQuota() bool        { return a.hasQuota }

func (stubArchive) FetchDays(_ context.Context, _ geo.Point, firstYear, _ int) ([]weather.Day, error) {
	days := make([]weather.Day, yearCount*365)
	for index := range days {
		days[index] = weather.Day{Date: time.Date(firstYear, time.January, 1+index, 0, 0, 0, 0, time.UTC), Precip: new(0.0)}
	}
	return days, nil
}

// requestCellAfterBurst returns the error of one user's first new cell after quotaFetchBurst others.
func requestCellAfterBurst(t *testing.T, archive Archive) error {
	clock := clocktest.New(time.Date(2027, time.June, 15, 12, 0, 0, 0, time.UTC))
	store := cache.NewStore(databasetest.New(t), clock, slog.New(slog.DiscardHandler))
	t.Cleanup(store.Close)
	service := NewService(store, archive, clock)
	ctx := principal.NewContext(t.Context(), principal.Principal{UserID: uuid.New()})
	for index := range quotaFetchBurst {
		_, err := service.GetSummary(ctx, geo.Point{Lat: float64(index)}.Cell())
		require.NoError(t, err)
	}
	_, err := service.GetSummary(ctx, geo.Point{Lat: quotaFetchBurst}.Cell())
	return err
}

func TestOneUserGetsOnlyAShareOfTheArchivesQuota(t *testing.T) {
	err := requestCellAfterBurst(t, stubArchive{hasQuota: true})

	assert.Equal(t, apperror.KindRateLimited, apperror.KindOf(err))
}

func TestArchiveWithoutAQuotaHasOnlyTheSharedFetchLimit(t *testing.T) {
	assert.NoError(t, requestCellAfterBurst(t, stubArchive{hasQuota: false}))
}
