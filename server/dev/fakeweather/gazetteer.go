package fakeweather

import (
	"cmp"
	_ "embed"
	"encoding/csv"
	"errors"
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/search"

	"sunslate.app/server/internal/geo"
)

// timezoneRadiusKm is how far a gazetteer entry lends its time zone.
const timezoneRadiusKm = 1000

//go:embed places.csv
var placesCSV string

var gazetteer = mustParseGazetteer()

type gazetteerEntry struct {
	geo.Place
	regionCode  string
	countryCode string
	// isLandmark marks an entry that only Photon finds.
	isLandmark bool
}

func mustParseGazetteer() []gazetteerEntry {
	rows, err := csv.NewReader(strings.NewReader(placesCSV)).ReadAll()
	if err != nil {
		panic(err)
	}
	var entries []gazetteerEntry
	for _, row := range rows[1:] {
		point, err := parsePoint(row[5], row[6])
		if err != nil {
			panic(err)
		}
		entries = append(entries, gazetteerEntry{
			Place:       geo.Place{Point: point, Name: row[0], Region: row[1], Country: row[3], Timezone: row[7]},
			regionCode:  row[2],
			countryCode: row[4],
			isLandmark:  row[8] == "landmark",
		})
	}
	return entries
}

func parsePoint(latText, lonText string) (geo.Point, error) {
	lat, latErr := strconv.ParseFloat(latText, 64)
	lon, lonErr := strconv.ParseFloat(lonText, 64)
	return geo.Point{Lat: lat, Lon: lon}, errors.Join(latErr, lonErr)
}

// parseCoordinatePair parses "lat,lon".
func parseCoordinatePair(text string) (geo.Point, error) {
	latText, lonText, _ := strings.Cut(text, ",")
	return parsePoint(latText, lonText)
}

func findNearestEntry(point geo.Point, radiusKm float64) (entry gazetteerEntry, isFound bool) {
	nearest := slices.MinFunc(gazetteer, func(a, b gazetteerEntry) int {
		return cmp.Compare(a.DistanceKm(point), b.DistanceKm(point))
	})
	return nearest, nearest.DistanceKm(point) <= radiusKm
}

// findTimezone returns the zone of the nearest gazetteer entry, or else the nautical zone.
func findTimezone(point geo.Point) string {
	if entry, isFound := findNearestEntry(point, timezoneRadiusKm); isFound {
		return entry.Timezone
	}
	return fmt.Sprintf("Etc/GMT%+d", -int(math.Round(point.Lon/15)))
}

// hasNormalizedPrefix ignores case and accents, as the real geocoders do.
func hasNormalizedPrefix(text, prefix string) bool {
	start, _ := search.New(language.Und, search.Loose).IndexString(text, prefix, search.Anchor)
	return start == 0
}
