package shootscore

import (
	"fmt"
	"hash/fnv"
	"reflect"
	"strconv"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/preference"
	"sunslate.app/server/internal/scoring"
	"sunslate.app/server/internal/timezone"
	"sunslate.app/server/internal/weather"
)

// candidate is a shoot that is near enough to have a score.
type candidate struct {
	ID               uuid.UUID
	OwnerID          uuid.UUID
	ShootType        api.ShootType
	CellKey          string
	LocationLat      float64
	LocationLon      float64
	LocationTimezone string
	StartAt          time.Time
	EndAt            time.Time
	ScoreState       *State `gorm:"serializer:json"`
	ScoreVersion     int64
	LastNoticeAt     time.Time
}

func (c candidate) getPoint() geo.Point {
	return geo.Point{Lat: c.LocationLat, Lon: c.LocationLon}
}

func hashProfile(profile scoring.Profile) string {
	profile.TimeBands = nil // Time bands change no score.
	hash := fnv.New64a()
	hash.Write(fmt.Append(nil, profile))
	return strconv.FormatUint(hash.Sum64(), 16)
}

// computeUpdate scores the shoot. It returns nil when the stored state is already current.
func (c candidate) computeUpdate(forecast *weather.Forecast, owner preference.Profile, now time.Time) (*update, error) {
	zone, err := timezone.Load(c.LocationTimezone)
	if err != nil {
		return nil, err
	}
	scorer := scoring.Scorer{Point: c.getPoint(), Zone: zone, Forecast: forecast.Hours, Profile: owner.SelectScoringProfile(c.ShootType), Now: now}
	assessment, hasScore := assessInterval(scorer, astronomy.Interval{Start: c.StartAt, End: c.EndAt})
	observed := observation{assessment: assessment, profileHash: hashProfile(scorer.Profile), forecastFetchedAt: forecast.FetchedAt.UTC()}

	previous := c.ScoreState
	result := update{ID: c.ID, Version: c.ScoreVersion, IsBaseline: observed.startsBaseline(previous)}
	if !hasScore {
		// A gap in the forecast keeps the last score, unless other preferences produced that score.
		if previous == nil || !result.IsBaseline {
			return nil, nil
		}
		result.isVisible = true
		return &result, nil
	}

	next, change := advanceState(previous, observed, noticeTiming{now: now, shootStart: c.StartAt, lastNoticeAt: c.LastNoticeAt})
	next.Summary = summarizeState(next)
	if reflect.DeepEqual(previous, &next) {
		return nil, nil
	}
	result.State, result.change, result.HasNotice = &next, change, change != nil
	result.isVisible = result.IsBaseline || !reflect.DeepEqual(previous.Latest, next.Latest)
	if result.IsBaseline || previous.Latest.Score != next.Latest.Score {
		result.Sample = &next.Latest.Score
	}
	return &result, nil
}
