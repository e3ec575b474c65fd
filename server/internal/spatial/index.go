// Package spatial finds the items near a position, also across the poles and the antimeridian.
package spatial

import (
	"cmp"
	"slices"

	"github.com/golang/geo/s1"
	"github.com/golang/geo/s2"

	"sunslate.app/server/internal/geo"
)

// Index is an immutable set of items with positions.
type Index[Item any] struct {
	// entries are sorted by cellID, so those within any S2 cell are adjacent.
	entries []entry[Item]
}

type entry[Item any] struct {
	cellID   s2.CellID
	position s2.Point
	item     Item
}

// Match is an item with its distance from the position searched.
type Match[Item any] struct {
	Item       Item
	DistanceKm float64
}

// NewIndex indexes items by the position that getPoint returns.
func NewIndex[Item any](items []Item, getPoint func(Item) geo.Point) *Index[Item] {
	entries := make([]entry[Item], len(items))
	for index, item := range items {
		position := geo.ToSpherePoint(getPoint(item))
		entries[index] = entry[Item]{cellID: s2.CellFromPoint(position).ID(), position: position, item: item}
	}
	slices.SortFunc(entries, func(a, b entry[Item]) int { return cmp.Compare(a.cellID, b.cellID) })
	return &Index[Item]{entries: entries}
}

// ListWithin returns the items within radiusKm of point, nearest first.
func (i *Index[Item]) ListWithin(point geo.Point, radiusKm float64) []Match[Item] {
	center := geo.ToSpherePoint(point)
	circle := s2.CapFromCenterAngle(center, s1.Angle(radiusKm/geo.EarthRadiusKm))
	var matches []Match[Item]
	for _, cell := range circle.CellUnionBound() {
		for _, candidate := range i.entries[i.findOffset(cell.RangeMin()):i.findOffset(cell.RangeMax().Next())] {
			if circle.ContainsPoint(candidate.position) {
				matches = append(matches, Match[Item]{Item: candidate.item, DistanceKm: geo.ToKilometres(center.Distance(candidate.position))})
			}
		}
	}
	SortByDistance(matches)
	return matches
}

// findOffset returns the index of the first entry whose cellID is at least cellID.
func (i *Index[Item]) findOffset(cellID s2.CellID) int {
	offset, _ := slices.BinarySearchFunc(i.entries, cellID, func(candidate entry[Item], target s2.CellID) int {
		return cmp.Compare(candidate.cellID, target)
	})
	return offset
}

// SortByDistance puts the nearest match first.
func SortByDistance[Item any](matches []Match[Item]) {
	slices.SortFunc(matches, func(a, b Match[Item]) int { return cmp.Compare(a.DistanceKm, b.DistanceKm) })
}
