package fakeweather

import (
	"net/url"
	"slices"
	"strings"
)

// reverseRadiusKm stands in for the extent of a town, which the gazetteer holds as one point.
const reverseRadiusKm = 5

// searchOpenMeteo matches a prefix of a town's name, and needs a comma before a region.
func searchOpenMeteo(query url.Values) (any, error) {
	parts := strings.Split(query.Get("name"), ",")
	name := strings.TrimSpace(parts[0])
	var results []object
	for index, entry := range gazetteer {
		if entry.isLandmark || len(name) < 3 || !hasNormalizedPrefix(entry.Name, name) {
			continue
		}
		if len(parts) > 1 && !isInArea(entry, strings.TrimSpace(parts[1])) {
			continue
		}
		results = append(results, object{
			"id":           index + 1,
			"name":         entry.Name,
			"latitude":     entry.Lat,
			"longitude":    entry.Lon,
			"feature_code": "PPL",
			"timezone":     entry.Timezone,
			"admin1":       entry.Region,
			"country":      entry.Country,
			"country_code": entry.countryCode,
		})
	}
	response := object{"generationtime_ms": 0.1}
	if len(results) > 0 {
		response["results"] = results
	}
	return response, nil
}

func listAreaNames(entry gazetteerEntry) []string {
	return []string{entry.Region, entry.regionCode, entry.Country, entry.countryCode}
}

func isInArea(entry gazetteerEntry, area string) bool {
	return slices.ContainsFunc(listAreaNames(entry), func(name string) bool { return strings.EqualFold(name, area) })
}

// searchPhoton matches the entries in which every word of the query starts a word, the first
// one in the name.
func searchPhoton(query url.Values) (any, error) {
	queryWords := strings.Fields(strings.ReplaceAll(query.Get("q"), ",", " "))
	var matches []gazetteerEntry
	for _, entry := range gazetteer {
		description := entry.Name + " " + strings.Join(listAreaNames(entry), " ")
		hasUnknownWord := slices.ContainsFunc(queryWords, func(word string) bool { return !hasWordPrefix(description, word) })
		if len(queryWords) > 0 && !hasUnknownWord && hasWordPrefix(entry.Name, queryWords[0]) {
			matches = append(matches, entry)
		}
	}
	return buildPhotonResponse(matches[:min(len(matches), 10)]), nil
}

func hasWordPrefix(text, prefix string) bool {
	return slices.ContainsFunc(strings.Fields(text), func(word string) bool { return hasNormalizedPrefix(word, prefix) })
}

func reversePhoton(query url.Values) (any, error) {
	point, err := parsePoint(query.Get("lat"), query.Get("lon"))
	if err != nil {
		return nil, err
	}
	if entry, isFound := findNearestEntry(point, reverseRadiusKm); isFound {
		return buildPhotonResponse([]gazetteerEntry{entry}), nil
	}
	return buildPhotonResponse(nil), nil
}

func buildPhotonResponse(entries []gazetteerEntry) object {
	features := []object{}
	for _, entry := range entries {
		features = append(features, object{
			"type":     "Feature",
			"geometry": object{"type": "Point", "coordinates": []float64{entry.Lon, entry.Lat}},
			"properties": object{
				"name":        entry.Name,
				"state":       entry.Region,
				"country":     entry.Country,
				"countrycode": entry.countryCode,
			},
		})
	}
	return object{"type": "FeatureCollection", "features": features}
}
