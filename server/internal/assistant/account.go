package assistant

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/location"
	"sunslate.app/server/internal/optional"
	"sunslate.app/server/internal/preference"
	"sunslate.app/server/internal/scoring"
	"sunslate.app/server/internal/text"
	"sunslate.app/server/internal/timezone"
)

// namingRadiusKm is how near a saved location must be for a position to take its name.
const namingRadiusKm = 1

// account is what the user's questions can refer to.
type account struct {
	userID      uuid.UUID
	units       api.Units
	preferences preference.Profile
	// places starts with the place that the user is viewing, followed by their other saved ones.
	places []api.Place
	// shoots are the active ones, by start.
	shoots []api.Shoot
}

func getPoint(place api.Place) geo.Point {
	return geo.Point{Lat: place.Lat, Lon: place.Lon}
}

// getPlaceID identifies a place whether or not it is saved.
func getPlaceID(place api.Place) string {
	return fmt.Sprintf("%s@%.3f,%.3f", place.Name, place.Lat, place.Lon)
}

// describeCurrentPlace names the position of message, whose forecast is in forecastTimezone.
func describeCurrentPlace(message api.AssistantMessage, forecastTimezone string, locations []location.Location) api.Place {
	place := api.Place{Name: fmt.Sprintf("%.4f, %.4f", message.Lat, message.Lon), Lat: message.Lat, Lon: message.Lon, Timezone: forecastTimezone}
	nearestKm := float64(namingRadiusKm)
	for _, saved := range locations {
		if distanceKm := getPoint(saved.Place).DistanceKm(getPoint(place)); distanceKm < nearestKm {
			nearestKm, place.Name, place.Timezone = distanceKm, saved.Name, saved.Timezone
		}
	}
	if name := text.NormalizeLine(optional.GetOr(message.PlaceName, "")); name != "" {
		place.Name = name
	}
	return place
}

func (s *Service) loadAccount(ctx context.Context, userID uuid.UUID, message api.AssistantMessage, forecastTimezone string) (account, error) {
	owner, err := s.Users.Get(ctx, userID)
	if err != nil {
		return account{}, err
	}
	preferences, err := s.Preferences.Get(ctx, userID)
	if err != nil {
		return account{}, err
	}
	locations, err := s.Locations.List(ctx, userID)
	if err != nil {
		return account{}, err
	}
	shoots, err := s.Shoots.ListActive(ctx, userID)
	if err != nil {
		return account{}, err
	}

	places := []api.Place{describeCurrentPlace(message, forecastTimezone, locations)}
	for _, saved := range locations {
		isCurrent := saved.Name == places[0].Name && getPoint(saved.Place).DistanceKm(getPoint(places[0])) < namingRadiusKm
		if !isCurrent {
			places = append(places, saved.Place)
		}
	}
	return account{userID: userID, units: owner.Units, preferences: preferences, places: places, shoots: shoots}, nil
}

func (a account) buildContext(now time.Time, previous *question.Question) (question.Context, error) {
	result := question.Context{Previous: previous}
	for _, place := range a.places {
		zone, err := timezone.Load(place.Timezone)
		if err != nil {
			return question.Context{}, err
		}
		result.Places = append(result.Places, question.Entity{ID: getPlaceID(place), Name: place.Name, Zone: zone})
	}
	for _, shoot := range a.shoots {
		result.Shoots = append(result.Shoots, question.Entity{ID: shoot.ID.String(), Name: shoot.Title})
	}
	result.Now = now.In(result.Places[0].Zone)
	return result, nil
}

// selectPlaces returns the places that parsed is about, at least one.
func (a account) selectPlaces(parsed question.Question) []api.Place {
	var named []api.Place
	for _, id := range parsed.PlaceIDs {
		if index := slices.IndexFunc(a.places, func(place api.Place) bool { return getPlaceID(place) == id }); index >= 0 {
			named = append(named, a.places[index])
		}
	}
	switch {
	case parsed.Intent == question.BestLocation && len(named) > 1:
		return named
	case parsed.Intent == question.BestLocation:
		return a.places
	case len(named) > 0:
		return named[:1]
	default:
		return a.places[:1]
	}
}

func (a account) selectProfile(shootType *api.ShootType) scoring.Profile {
	return a.preferences.SelectScoringProfile(optional.GetOr(shootType, ""))
}
