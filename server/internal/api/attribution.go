package api

import "sunslate.app/server/internal/provider"

// NewAttributions returns the credits of sources, without repeats, for a response.
func NewAttributions(sources ...provider.Source) []Attribution {
	attributions := []Attribution{}
	for _, attribution := range provider.ListAttributions(sources...) {
		attributions = append(attributions, Attribution{Text: attribution.Text, URL: OmitEmpty(attribution.URL)})
	}
	return attributions
}
