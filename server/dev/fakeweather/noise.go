package fakeweather

import (
	"math"
	"math/rand/v2"
)

// sampleNoise returns smooth value noise in [0, 1]. It varies over a distance of about 1 along
// each axis, and the same arguments always give the same result.
func sampleNoise(seed uint64, x, y, z float64) float64 {
	sum := 0.0
	for _, cornerX := range listCorners(x) {
		for _, cornerY := range listCorners(y) {
			for _, cornerZ := range listCorners(z) {
				position := cornerX.index*73_856_093 ^ cornerY.index*19_349_663 ^ cornerZ.index*83_492_791
				value := float64(rand.NewPCG(seed, uint64(position)).Uint64()) / math.MaxUint64
				sum += value * cornerX.weight * cornerY.weight * cornerZ.weight
			}
		}
	}
	return sum
}

type latticeCorner struct {
	index  int64
	weight float64
}

func listCorners(coordinate float64) [2]latticeCorner {
	lower := math.Floor(coordinate)
	upperWeight := smoothstep(lower, lower+1, coordinate)
	return [2]latticeCorner{{int64(lower), 1 - upperWeight}, {int64(lower) + 1, upperWeight}}
}

// smoothstep goes smoothly from 0 where value is at zeroEdge to 1 where it is at oneEdge.
func smoothstep(zeroEdge, oneEdge, value float64) float64 {
	fraction := min(1, max(0, (value-zeroEdge)/(oneEdge-zeroEdge)))
	return fraction * fraction * (3 - 2*fraction)
}
