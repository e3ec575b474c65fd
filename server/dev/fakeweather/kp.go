package fakeweather

import (
	"context"
	"fmt"
	"math"
	"net/url"
	"time"

	"sunslate.app/server/internal/provider/swpc"
	"sunslate.app/server/internal/weather"
)

const (
	kpRowCount = 81
	kpSeed     = 1_000
)

// KpOverride changes the Kp feed. The zero value restores the generated feed.
type KpOverride struct {
	// Kp is the value of every interval.
	Kp *float64 `json:"kp"`
	// IsUnreadable makes the feed answer in an unknown shape.
	IsUnreadable bool `json:"unreadable"`
}

// ApplyKpOverride replaces the provider's override and invalidates the cached feed.
func (c Control) ApplyKpOverride(ctx context.Context, override KpOverride) error {
	if override.Kp != nil && (*override.Kp < 0 || *override.Kp > weather.MaxKp) {
		return fmt.Errorf("kp is %v, expected 0 to %d", *override.Kp, weather.MaxKp)
	}
	c.Provider.mutex.Lock()
	c.Provider.kpOverride = override
	c.Provider.mutex.Unlock()
	return c.Cache.InvalidateEntries(ctx, c.BaseURL, func(key string) bool { return key == "planetary" })
}

func (p *Provider) buildKpFeed(url.Values) (any, error) {
	p.mutex.Lock()
	override := p.kpOverride
	p.mutex.Unlock()
	if override.IsUnreadable {
		return object{"message": "This product has moved."}, nil
	}

	now := p.clock.Now().UTC()
	firstStart := now.Truncate(day).Add(-7 * day)
	rows := make([]object, kpRowCount)
	for index := range rows {
		start := firstStart.Add(time.Duration(index) * weather.KpIntervalLength)
		kp := generateKp(start)
		if override.Kp != nil {
			kp = *override.Kp
		}
		rows[index] = object{"time_tag": start.Format(swpc.TimeLayout), "kp": kp, "observed": getKpStatus(start, now), "noaa_scale": nil}
	}
	return rows, nil
}

// generateKp returns a value in thirds, usually 1 to 4 and occasionally that of a storm.
func generateKp(start time.Time) float64 {
	hours := float64(start.Unix()) / 3600
	activity := 0.7*sampleNoise(kpSeed, hours/20, 0, 0) + 0.3*sampleNoise(kpSeed, hours/5, 1, 0)
	thirds := math.Round(3 * (0.6 + 7*activity*activity))
	return math.Round(thirds/3*100) / 100
}

func getKpStatus(start, now time.Time) string {
	switch {
	case !start.Add(weather.KpIntervalLength).After(now):
		return "observed"
	case start.Truncate(day).Equal(now.Truncate(day)):
		return "estimated"
	default:
		return "predicted"
	}
}
