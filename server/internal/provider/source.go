// Package provider holds what the clients of outside data services share: where a service is,
// whom to credit, and an HTTP client that stays within the service's limits.
package provider

import (
	"slices"
	"strconv"
)

// Source is one configured instance of a data service.
type Source struct {
	// BaseURL is the address to which request paths are appended.
	BaseURL string
	// UserAgent identifies this server to the service.
	UserAgent string
	// Attributions must be shown beside the data.
	Attributions []Attribution
}

// Attribution is a credit for data. Its JSON form is the API's Attribution.
type Attribution struct {
	Text string `json:"text"`
	URL  string `json:"url,omitempty"`
}

// FormatDegrees formats a coordinate with four decimals (11 m), the most that every service
// accepts.
func FormatDegrees(degrees float64) string {
	return strconv.FormatFloat(degrees, 'f', 4, 64)
}

// ListAttributions returns the credits of sources without repeats. The result is never nil.
func ListAttributions(sources ...Source) []Attribution {
	attributions := []Attribution{}
	for _, source := range sources {
		for _, attribution := range source.Attributions {
			if !slices.Contains(attributions, attribution) {
				attributions = append(attributions, attribution)
			}
		}
	}
	return attributions
}
