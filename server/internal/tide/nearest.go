package tide

import (
	"context"
	"errors"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/sealevel"
	"sunslate.app/server/internal/spatial"
)

const (
	maxStationDistanceKm = 50
	// maxFailedStations limits the requests that one report sends to a failing agency.
	maxFailedStations = 3
)

type candidate struct {
	network *stationNetwork
	station sealevel.Station
}

// findStationReport returns the report of the nearest station that has predictions. It returns nil
// without an error only when it is certain that there is no such station.
func (s *Service) findStationReport(ctx context.Context, point geo.Point) (*report, error) {
	candidates, listErr := s.listCandidates(ctx, point)
	var failures []error
	for _, match := range candidates {
		network, station := match.Item.network, match.Item.station
		entry, err := network.getPredictions(ctx, station)
		if err != nil {
			failures = append(failures, err)
		} else if len(entry.Value.Extremes) > 0 {
			return &report{
				predictions: entry,
				station:     &station,
				datum:       station.Datum,
				distanceKm:  match.DistanceKm,
				source:      network.agency.Source(),
			}, nil
		}
		if len(failures) == maxFailedStations {
			break
		}
	}
	return nil, errors.Join(append(failures, listErr)...)
}

// listCandidates returns the stations in range, nearest first. When an agency's list is
// unavailable, it returns that error together with the stations of the other agencies.
func (s *Service) listCandidates(ctx context.Context, point geo.Point) ([]spatial.Match[candidate], error) {
	var candidates []spatial.Match[candidate]
	var failures []error
	for _, network := range s.networks {
		if !network.agency.MayCover(point) {
			continue
		}
		stations, err := network.getStationIndex(ctx)
		if err != nil {
			failures = append(failures, err)
			continue
		}
		for _, match := range stations.ListWithin(point, maxStationDistanceKm) {
			candidates = append(candidates, spatial.Match[candidate]{
				Item:       candidate{network: network, station: match.Item},
				DistanceKm: match.DistanceKm,
			})
		}
	}
	spatial.SortByDistance(candidates)
	return candidates, errors.Join(failures...)
}
