// Package preference manages the values with which a user's hours are scored. The weights are
// open to every plan; all other values are "Pro values".
package preference

import (
	"reflect"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/optional"
	"sunslate.app/server/internal/plan"
)

// Profile is a user's preferences under their current plan.
type Profile struct {
	ShootType api.ShootType
	// Stored keeps the user's Pro values through a downgrade.
	Stored api.Preferences
	// Effective is what scoring uses. On Free, its Pro values are those of the preset.
	Effective api.Preferences
	isPro     bool
}

func newProfile(shootType api.ShootType, stored api.Preferences, isPro bool) Profile {
	effective := stored
	if !isPro {
		effective = replaceWeights(GetPreset(shootType), stored.Weights)
	}
	return Profile{ShootType: shootType, Stored: stored, Effective: effective, isPro: isPro}
}

// loadPreset switches to the preset of shootType. A Free user keeps their customized Pro values,
// which they could not enter again.
func (p Profile) loadPreset(shootType api.ShootType) Profile {
	stored := GetPreset(shootType)
	if !p.isPro && !haveEqualProValues(p.Stored, GetPreset(p.ShootType)) {
		stored = replaceWeights(p.Stored, stored.Weights)
	}
	return newProfile(shootType, stored, p.isPro)
}

// applyChanges validates and applies changes. A Free user may repeat their stored or effective
// Pro values, so that the app can send back a whole set with new weights.
func (p Profile) applyChanges(changes api.PreferenceChanges) (Profile, error) {
	stored := mergeChanges(p.Stored, changes)
	if !p.isPro {
		repeatsStored := haveEqualProValues(stored, p.Stored)
		repeatsEffective := haveEqualProValues(mergeChanges(p.Effective, changes), p.Effective)
		if !repeatsStored && !repeatsEffective {
			return Profile{}, plan.NewProRequiredError("advanced preferences")
		}
		stored = replaceWeights(p.Stored, stored.Weights)
	}
	return newProfile(p.ShootType, stored, p.isPro), validateValues(stored)
}

func mergeChanges(values api.Preferences, changes api.PreferenceChanges) api.Preferences {
	return api.Preferences{
		Weights:             optional.GetOr(changes.Weights, values.Weights),
		IdealCloudMin:       optional.GetOr(changes.IdealCloudMin, values.IdealCloudMin),
		IdealCloudMax:       optional.GetOr(changes.IdealCloudMax, values.IdealCloudMax),
		MaxWind:             optional.GetOr(changes.MaxWind, values.MaxWind),
		TempMin:             optional.GetOr(changes.TempMin, values.TempMin),
		TempMax:             optional.GetOr(changes.TempMax, values.TempMax),
		TimeBands:           optional.GetOr(changes.TimeBands, values.TimeBands),
		NightWeight:         optional.GetOr(changes.NightWeight, values.NightWeight),
		MoonIlluminationMax: optional.GetOr(changes.MoonIlluminationMax, values.MoonIlluminationMax),
	}
}

// validateValues checks the rules that the OpenAPI schema cannot express.
func validateValues(values api.Preferences) error {
	fields := map[string]string{}
	if values.Weights == (api.Weights{}) {
		fields["values.weights"] = "Set at least one weight above 0."
	}
	if values.IdealCloudMin > values.IdealCloudMax {
		fields["values.idealCloudMin"] = "The lowest cloud cover can't be above the highest."
	}
	if values.MaxWind <= 0 {
		fields["values.maxWind"] = "Set a wind limit above 0."
	}
	if values.TempMin > values.TempMax {
		fields["values.tempMin"] = "The lowest temperature can't be above the highest."
	}
	return apperror.InvalidFields(fields)
}

func replaceWeights(values api.Preferences, weights api.Weights) api.Preferences {
	values.Weights = weights
	return values
}

func haveEqualProValues(first, second api.Preferences) bool {
	return reflect.DeepEqual(replaceWeights(first, second.Weights), second)
}
