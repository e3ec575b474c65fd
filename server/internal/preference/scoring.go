package preference

import (
	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/scoring"
)

// ToScoringProfile returns the input of the scoring package for a shoot type and its values.
func ToScoringProfile(shootType api.ShootType, values api.Preferences) scoring.Profile {
	timeBands := make([]scoring.TimeBand, len(values.TimeBands))
	for index, band := range values.TimeBands {
		timeBands[index] = scoring.TimeBand(band)
	}
	weights := values.Weights
	return scoring.Profile{
		IsAstro: shootType == api.ShootTypeAstro,
		Preferences: scoring.Preferences{
			Weights:             scoring.Weights{Light: weights.Light, Cloud: weights.Cloud, Rain: weights.Rain, Wind: weights.Wind, Temp: weights.Temp},
			IdealCloudMin:       values.IdealCloudMin,
			IdealCloudMax:       values.IdealCloudMax,
			MaxWind:             values.MaxWind,
			TempMin:             values.TempMin,
			TempMax:             values.TempMax,
			TimeBands:           timeBands,
			NightWeight:         values.NightWeight,
			MoonIlluminationMax: values.MoonIlluminationMax,
		},
	}
}
