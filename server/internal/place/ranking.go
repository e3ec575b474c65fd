package place

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"golang.org/x/text/unicode/norm"

	"sunslate.app/server/internal/geo"
)

const (
	maxResultCount = 12
	// duplicateDistanceKm allows for geocoders that put a town's center at different points.
	duplicateDistanceKm = 5
)

// normalizeQuery gives every way of typing a query one form: "  Detroit ,MICHIGAN," becomes
// "detroit, michigan".
func normalizeQuery(text string) string {
	var parts []string
	for part := range strings.SplitSeq(strings.ToLower(norm.NFKC.String(text)), ",") {
		words := strings.FieldsFunc(part, func(character rune) bool {
			return unicode.IsSpace(character) || unicode.IsControl(character)
		})
		if len(words) > 0 {
			parts = append(parts, strings.Join(words, " "))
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
