package preference

import (
	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/scoring"
)

// SelectScoringProfile returns the user's effective preferences when shootType is empty or their
// own, and otherwise the preset of shootType.
func (p Profile) SelectScoringProfile(shootType api.ShootType) scoring.Profile {
	if shootType == "" || shootType == p.ShootType {
		return toScoringProfile(p.ShootType, p.Effective)
	}
	return toScoringProfile(shootType, GetPreset(shootType))
}

func toScoringProfile(shootType api.ShootType, values api.Preferences) scoring.Profile {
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
