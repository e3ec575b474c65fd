package preference

import "sunslate.app/server/internal/api"

const defaultMoonIlluminationMax = 25

// presets holds the values that differ between shoot types.
var presets = map[api.ShootType]api.Preferences{
	api.ShootTypePortrait: {
		Weights:       api.Weights{Light: 10, Cloud: 4, Rain: 9, Wind: 3, Temp: 3},
		IdealCloudMin: 20, IdealCloudMax: 90, MaxWind: 7, TempMin: 5, TempMax: 32,
	},
	api.ShootTypeLandscape: {
		Weights:       api.Weights{Light: 10, Cloud: 6, Rain: 9, Wind: 3, Temp: 1},
		IdealCloudMin: 20, IdealCloudMax: 60, MaxWind: 8, TempMin: -10, TempMax: 35,
	},
	api.ShootTypeProduct: {
		Weights:       api.Weights{Light: 10, Cloud: 5, Rain: 10, Wind: 4, Temp: 1},
		IdealCloudMin: 30, IdealCloudMax: 100, MaxWind: 7, TempMin: 0, TempMax: 35,
	},
	api.ShootTypeVideo: {
		Weights:       api.Weights{Light: 10, Cloud: 3, Rain: 10, Wind: 6, Temp: 2},
		IdealCloudMin: 10, IdealCloudMax: 80, MaxWind: 7, TempMin: 0, TempMax: 35,
	},
	api.ShootTypeDrone: {
		Weights:       api.Weights{Light: 10, Cloud: 2, Rain: 9, Wind: 8, Temp: 1},
		IdealCloudMin: 0, IdealCloudMax: 70, MaxWind: 8, TempMin: 0, TempMax: 38,
	},
	api.ShootTypeAstro: {
		Weights:       api.Weights{Light: 10, Cloud: 10, Rain: 4, Wind: 2, Temp: 1},
		IdealCloudMin: 0, IdealCloudMax: 15, MaxWind: 7, TempMin: -15, TempMax: 32, NightWeight: 10,
	},
}

// GetPreset returns the default preferences of a shoot type.
func GetPreset(shootType api.ShootType) api.Preferences {
	preset := presets[shootType]
	preset.TimeBands = []api.TimeBand{}
	preset.MoonIlluminationMax = defaultMoonIlluminationMax
	return preset
}
