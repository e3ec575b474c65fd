package preference

import (
	"context"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/api/preferenceapi"
	"sunslate.app/server/internal/principal"
)

type handler struct {
	service *Service
}

// NewHandler returns the handler of the preference operations.
func NewHandler(service *Service) preferenceapi.StrictServerInterface {
	return handler{service: service}
}

func (h handler) GetPreferences(ctx context.Context, _ preferenceapi.GetPreferencesRequestObject) (preferenceapi.GetPreferencesResponseObject, error) {
	profile, err := h.service.Get(ctx, principal.UserID(ctx))
	return preferenceapi.GetPreferences200JSONResponse(toResponse(profile)), err
}

func (h handler) UpdatePreferences(ctx context.Context, request preferenceapi.UpdatePreferencesRequestObject) (preferenceapi.UpdatePreferencesResponseObject, error) {
	profile, err := h.service.Update(ctx, principal.UserID(ctx), *request.Body)
	return preferenceapi.UpdatePreferences200JSONResponse(toResponse(profile)), err
}

func toResponse(profile Profile) api.UserPreferences {
	return api.UserPreferences{
		ShootType: profile.ShootType,
		Stored:    profile.Stored,
		Effective: profile.Effective,
		Presets: api.PreferencePresets{
			Portrait:  GetPreset(api.ShootTypePortrait),
			Landscape: GetPreset(api.ShootTypeLandscape),
			Product:   GetPreset(api.ShootTypeProduct),
			Astro:     GetPreset(api.ShootTypeAstro),
			Drone:     GetPreset(api.ShootTypeDrone),
			Video:     GetPreset(api.ShootTypeVideo),
		},
	}
}
