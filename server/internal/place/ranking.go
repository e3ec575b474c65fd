package place

import (
	"slices"
	"strings"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"golang.org/x/text/unicode/norm"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/text"
)

const (
	maxResultCount = 12
	// duplicateDistanceKm allows for geocoders that put a town's center at different points.
	duplicateDistanceKm = 5
)

// normalizeQuery gives every way of typing a query one form: "  Detroit ,MICHIGAN," becomes
// "detroit, michigan".
func normalizeQuery(typed string) string {
	var parts []string
	for part := range strings.SplitSeq(strings.ToLower(norm.NFKC.String(typed)), ",") {
		if part = text.NormalizeLine(part); part != "" {
			parts = append(parts, part)
		}
	}
	return strings.Join(parts, ", ")
}

// rankPlaces drops duplicates and moves the places that query names in full ahead of those that
// it only begins to name. Otherwise the geocoders' own order stands.
func rankPlaces(places []geo.Place, query string) []geo.Place {
	// The collator ignores case and accents, so "Reykjavik" equals "Reykjavík".
	collator := collate.New(language.Und, collate.Loose)
	queriedName, _, _ := strings.Cut(query, ",")

	var exactMatches, otherMatches []geo.Place
	for index, place := range places {
		isDuplicate := slices.ContainsFunc(places[:index], func(earlier geo.Place) bool {
			return earlier.DistanceKm(place.Point) < duplicateDistanceKm &&
				collator.CompareString(earlier.Name, place.Name) == 0
		})
		switch {
		case isDuplicate:
			continue
		case collator.CompareString(place.Name, queriedName) == 0:
			exactMatches = append(exactMatches, place)
		default:
			otherMatches = append(otherMatches, place)
		}
	}
	ranked := slices.Concat(exactMatches, otherMatches)
	return ranked[:min(len(ranked), maxResultCount)]
}
