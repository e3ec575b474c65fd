package openmeteo

import (
	"context"
	"fmt"
	"net/url"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/timezone"
)

// timezoneResponse holds the fields that `timezone=auto` fills in.
type timezoneResponse struct {
	Timezone         string `json:"timezone"`
	UTCOffsetSeconds int    `json:"utc_offset_seconds"`
}

// getZoneName returns the response's IANA zone name. When the name is not one, as can happen at
// sea, it returns the fixed zone of the response's offset.
func (r timezoneResponse) getZoneName() string {
	if isZoneName(r.Timezone) {
		return r.Timezone
	}
	// The sign of an Etc zone is the opposite of its offset's.
	return fmt.Sprintf("Etc/GMT%+d", -r.UTCOffsetSeconds/3600)
}

func isZoneName(name string) bool {
	_, err := timezone.Load(name)
	return err == nil
}

// FetchTimezones returns the IANA zone name of each point, in one request.
func (c *Client) FetchTimezones(ctx context.Context, points []geo.Point) ([]string, error) {
	if len(points) == 0 {
		return nil, nil
	}
	responses, err := fetchForPoints[timezoneResponse](ctx, c, "/v1/forecast", points, url.Values{"timezone": {"auto"}})
	if err != nil {
		return nil, err
	}
	names := make([]string, len(points))
	for index, response := range responses {
		if response.Timezone == "" {
			return nil, fmt.Errorf("response %d has no timezone", index)
		}
		names[index] = response.getZoneName()
	}
	return names, nil
}
