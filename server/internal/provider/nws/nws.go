// Package nws is the client of the US National Weather Service's alerts.
package nws

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/weather"
)

// PublicURL is the address of the NWS API.
const PublicURL = "https://api.weather.gov"

// Attributions credits the source. The data is in the public domain.
var Attributions = []provider.Attribution{
	{Text: "US National Weather Service", URL: "https://www.weather.gov/"},
}

var severities = map[string]weather.Severity{
	"Minor":    weather.SeverityMinor,
	"Moderate": weather.SeverityModerate,
	"Severe":   weather.SeveritySevere,
	"Extreme":  weather.SeverityExtreme,
}

// Client talks to the NWS API.
type Client struct {
	*provider.Client
}

// NewClient returns a client for source. The NWS publishes no quota, so it applies a modest one.
func NewClient(source provider.Source) *Client {
	limits := provider.Limits{Concurrency: 4, Quotas: []*provider.Quota{provider.NewQuota(600, time.Minute)}}
	return &Client{provider.NewClient(source, limits)}
}

type alert struct {
	ID          string     `json:"id"`
	Event       string     `json:"event"`
	Severity    string     `json:"severity"`
	MessageType string     `json:"messageType"`
	Headline    string     `json:"headline"`
	Description string     `json:"description"`
	Instruction string     `json:"instruction"`
	SenderName  string     `json:"senderName"`
	Effective   time.Time  `json:"effective"`
	Onset       *time.Time `json:"onset"`
	Expires     time.Time  `json:"expires"`
	Ends        *time.Time `json:"ends"`
}

// FetchNotices returns the active alerts at point.
func (c *Client) FetchNotices(ctx context.Context, point geo.Point) (weather.NoticeReport, error) {
	request := provider.Request{Path: "/alerts/active", Accept: "application/geo+json", Query: url.Values{
		"point":  {provider.FormatDegrees(point.Lat) + "," + provider.FormatDegrees(point.Lon)},
		"status": {"actual"},
	}}
	var response struct {
		Features []struct {
			Properties alert `json:"properties"`
		} `json:"features"`
	}
	err := c.GetJSON(ctx, request, &response)
	switch {
	case isOutOfBounds(err):
		return weather.NoticeReport{Covered: false}, nil
	case err != nil:
		return weather.NoticeReport{}, err
	case response.Features == nil:
		return weather.NoticeReport{}, errors.New("response has no features array")
	}

	report := weather.NoticeReport{Covered: true}
	for _, feature := range response.Features {
		alert := feature.Properties
		isDuplicate := slices.ContainsFunc(report.Notices, func(notice weather.Notice) bool {
			return notice.ID == alert.ID
		})
		if !isDuplicate && alert.MessageType != "Cancel" {
			report.Notices = append(report.Notices, convertAlert(alert))
		}
	}
	return report, nil
}

func isOutOfBounds(err error) bool {
	statusError, hasStatus := errors.AsType[*provider.StatusError](err)
	return hasStatus && statusError.StatusCode == http.StatusBadRequest &&
		bytes.Contains(statusError.Body, []byte("out of bounds"))
}

func convertAlert(alert alert) weather.Notice {
	return weather.Notice{
		ID:          alert.ID,
		Event:       alert.Event,
		Severity:    severities[alert.Severity],
		Headline:    alert.Headline,
		Description: unwrapParagraphs(alert.Description),
		Instruction: unwrapParagraphs(alert.Instruction),
		Sender:      alert.SenderName,
		Start:       *cmp.Or(alert.Onset, &alert.Effective),
		End:         alert.Ends,
		ExpiresAt:   alert.Expires,
	}
}

// unwrapParagraphs removes the line breaks that the NWS inserts for 69-column teleprinters.
func unwrapParagraphs(text string) string {
	paragraphs := strings.Split(strings.TrimSpace(text), "\n\n")
	for index, paragraph := range paragraphs {
		paragraphs[index] = strings.Join(strings.Fields(paragraph), " ")
	}
	return strings.Join(paragraphs, "\n\n")
}
