package main

import (
	"context"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/app"
)

var seedPlaces = []api.Place{
	{Name: "Baker Beach", Lat: 37.7936, Lon: -122.4837, Timezone: "America/Los_Angeles"},
	{Name: "Mount Tamalpais", Lat: 37.9235, Lon: -122.5965, Timezone: "America/Los_Angeles"},
	{Name: "Tunnel View, Yosemite", Lat: 37.7156, Lon: -119.677, Timezone: "America/Los_Angeles"},
	{Name: "Mesa Arch", Lat: 38.3879, Lon: -109.8636, Timezone: "America/Denver"},
	{Name: "Tromsø", Lat: 69.6492, Lon: 18.9553, Timezone: "Europe/Oslo"},
}

// seedLocations leaves the Free login one location below its limit.
func seedLocations(ctx context.Context, application *app.App, accounts seedAccounts) error {
	placesByUser := map[uuid.UUID][]api.Place{accounts.free: seedPlaces[:2], accounts.pro: seedPlaces}
	for userID, places := range placesByUser {
		for _, place := range places {
			if _, err := application.Locations.Create(ctx, userID, place); err != nil {
				return err
			}
		}
	}
	return nil
}
