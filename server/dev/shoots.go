package main

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/localdate"
	"sunslate.app/server/internal/timezone"
)

// seedLight places a two-hour shoot relative to the sun, so that it suits any season.
type seedLight struct {
	// halfDayStart selects the sunrise (0) or the sunset (12 hours).
	halfDayStart time.Duration
	offset       time.Duration
}

var (
	atSunrise = seedLight{0, -30 * time.Minute}
	atSunset  = seedLight{12 * time.Hour, -90 * time.Minute}
	atNight   = seedLight{12 * time.Hour, 3 * time.Hour}
)

type seedShoot struct {
	title, category, notes string
	place                  api.Place
	dayOffset              localdate.Date
	light                  seedLight
	shootType              *api.ShootType
	isShared               bool
}

var seedCategoryColors = map[string]string{
	"Couples": "#E0558A", "Brand": "#3D63F5", "Aerial": "#12968A", "Night": "#8458E0", "Family": "#C98400",
}

var bakerBeach, mountTamalpais, tunnelView, mesaArch = seedPlaces[0], seedPlaces[1], seedPlaces[2], seedPlaces[3]

var proSeedShoots = []seedShoot{
	{title: "Engagement session", category: "Couples", place: bakerBeach, dayOffset: 2, light: atSunset,
		notes: "Meet Priya and Tom at the north parking lot.\nBring the 85 mm and a blanket."},
	{title: "Knitwear lookbook", category: "Brand", place: mountTamalpais, dayOffset: 4, light: atSunrise, isShared: true,
		notes: "The film permit is in the van. Six looks, ridge first."},
	{title: "Coastline reel", category: "Aerial", place: bakerBeach, dayOffset: 6, light: atSunrise, shootType: new(api.ShootTypeDrone)},
	{title: "Stars over the arch", category: "Night", place: mesaArch, dayOffset: 11, light: atNight, shootType: new(api.ShootTypeAstro)},
	{title: "Yosemite elopement", category: "Couples", place: tunnelView, dayOffset: 74, light: atSunset, isShared: true},
	{title: "Nguyen family portraits", category: "Family", place: mountTamalpais, dayOffset: 0, light: atSunset},
	{title: "Trail shoe campaign", category: "Brand", place: mountTamalpais, dayOffset: -3, light: atSunrise, isShared: true},
	{title: "Maternity session", category: "Family", place: bakerBeach, dayOffset: -9, light: atSunset},
}

var freeSeedShoots = []seedShoot{
	{title: "Graduation portraits", category: "Family", place: bakerBeach, dayOffset: 3, light: atSunset},
	{title: "Lookbook location scout", place: mountTamalpais, dayOffset: 1, light: atSunrise, isShared: true},
}

// seedShoots gives both logins shoots, some on a board that Pro owns and Free edits.
func seedShoots(ctx context.Context, application *app.App, accounts seedAccounts) error {
	board, err := application.Boards.Create(ctx, accounts.pro, "Studio board")
	if err != nil {
		return err
	}
	if _, err := application.Boards.Join(ctx, accounts.free, *board.InviteCode); err != nil {
		return err
	}
	if _, err := application.Boards.SetMemberRole(ctx, accounts.pro, board.ID, accounts.free, api.BoardMemberUpdateRoleEditor); err != nil {
		return err
	}
	if err := createSeedShoots(ctx, application, accounts.pro, board.ID, proSeedShoots); err != nil {
		return err
	}
	return createSeedShoots(ctx, application, accounts.free, board.ID, freeSeedShoots)
}

func createSeedShoots(ctx context.Context, application *app.App, userID, boardID uuid.UUID, shoots []seedShoot) error {
	categoryIDs := map[string]*uuid.UUID{}
	for _, shoot := range shoots {
		if shoot.category != "" && categoryIDs[shoot.category] == nil {
			category, err := application.Categories.Create(ctx, userID, api.NewCategory{Name: shoot.category, Color: seedCategoryColors[shoot.category]})
			if err != nil {
				return err
			}
			categoryIDs[shoot.category] = &category.ID
		}
		request, err := shoot.toRequest(application.Clock.Now())
		if err != nil {
			return err
		}
		request.CategoryID = categoryIDs[shoot.category]
		if shoot.isShared {
			request.BoardID = &boardID
		}
		if _, err := application.Shoots.Create(ctx, userID, request); err != nil {
			return fmt.Errorf("create shoot %q: %w", shoot.title, err)
		}
	}
	return nil
}

func (s seedShoot) toRequest(now time.Time) (api.NewShoot, error) {
	zone, err := timezone.Load(s.place.Timezone)
	if err != nil {
		return api.NewShoot{}, err
	}
	halfDayStart := (localdate.Of(now, zone) + s.dayOffset).At(s.light.halfDayStart, zone)
	halfDay := astronomy.Interval{Start: halfDayStart, End: halfDayStart.Add(12 * time.Hour)}
	sunEvents := astronomy.FindSunEvents(geo.Point{Lat: s.place.Lat, Lon: s.place.Lon}, halfDay, astronomy.HorizonAltitude)
	start := sunEvents[0].Time.Add(s.light.offset).Round(30 * time.Minute)
	return api.NewShoot{
		ID:          uuid.New(),
		Title:       s.title,
		Notes:       &s.notes,
		Location:    &s.place,
		ShootType:   s.shootType,
		Start:       start,
		End:         start.Add(2 * time.Hour),
		SavedAsDone: new(start.Before(now)),
	}, nil
}
