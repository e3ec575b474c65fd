package scoring

import (
	"cmp"
	"math"
	"slices"
)

// FactorPoints is what one factor contributes to a score.
type FactorPoints struct {
	Factor    Factor
	Points    int
	MaxPoints int
}

// apportionPoints rounds shares to integers that add up to total, by the largest remainder method.
func apportionPoints(shares []float64, total int) []int {
	points := make([]int, len(shares))
	indexes := make([]int, len(shares))
	for index, share := range shares {
		points[index], indexes[index] = int(share), index
		total -= points[index]
	}
	// Remainders are rounded so that floating-point error does not break a tie.
	getRemainder := func(index int) float64 { return math.Round(math.Mod(shares[index], 1) * 1e6) }
	slices.SortStableFunc(indexes, func(a, b int) int { return cmp.Compare(getRemainder(b), getRemainder(a)) })
	for _, index := range indexes[:total] {
		points[index]++
	}
	return points
}

// ExplainScore splits the score of hour by factor. Points add up to the score and MaxPoints to 100.
// It returns nil for an hour without a score.
func ExplainScore(hour Hour, weights Weights) []FactorPoints {
	if !hour.HasScore {
		return nil
	}
	totalWeight := float64(weights.Light + weights.Cloud + weights.Rain + weights.Wind + weights.Temp)
	var earnedShares, lostShares []float64
	for index, subscore := range hour.Subscores.values() {
		weight := float64(weights.values()[index])
		earnedShares = append(earnedShares, 100*weight*subscore/totalWeight)
		lostShares = append(lostShares, 100*weight*(1-subscore)/totalWeight)
	}
	earned := apportionPoints(earnedShares, hour.Score)
	lost := apportionPoints(lostShares, 100-hour.Score)

	points := make([]FactorPoints, len(factors))
	for index, factor := range factors {
		points[index] = FactorPoints{Factor: factor, Points: earned[index], MaxPoints: earned[index] + lost[index]}
	}
	return points
}
