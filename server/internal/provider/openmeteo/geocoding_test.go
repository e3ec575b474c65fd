package openmeteo

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestListCommaVariants(t *testing.T) {
	cases := map[string][]string{
		"detroit":           {"detroit"},
		"detroit, michigan": {"detroit, michigan"},
		"detroit michigan":  {"detroit michigan", "detroit, michigan"},
		"byron bay new south wales": {
			"byron bay new south wales",
			"byron bay new south, wales",
			"byron bay new, south wales",
			"byron bay, new south wales",
		},
	}
	for text, expected := range cases {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, expected, listCommaVariants(text))
		})
	}
}

func TestGeocodingErrorWithStatus200IsNotAnEmptyResult(t *testing.T) {
	_, err := newSyntheticClient(t, `{"error": true, "reason": "overloaded"}`).SearchPlaces(t.Context(), "berlin")

	assert.ErrorContains(t, err, "overloaded")
}
