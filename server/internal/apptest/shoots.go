package apptest

import (
	"maps"
	"net/http"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
)

// ShootStart is the default start of a test's shoot: 19:00 in San Francisco, three days after StartTime.
var ShootStart = time.Date(2027, time.June, 19, 2, 0, 0, 0, time.UTC)

// NewSchedule returns the fields of a two-hour shoot.
func NewSchedule(start time.Time) Object {
	return Object{"start": start, "end": start.Add(2 * time.Hour)}
}

// NewShoot returns a valid body for POST /shoots, with each of overrides applied.
func NewShoot(overrides ...Object) Object {
	body := mergeObjects(Object{"id": uuid.New(), "title": "Engagement session", "location": NewPlace("Baker Beach")}, NewSchedule(ShootStart))
	return mergeObjects(body, overrides...)
}

// NewEdit returns a body for PATCH /shoots/{id}, made at the clock's time. Its id is ordered, so
// it wins over earlier edits while the clock stands still.
func (s *Server) NewEdit(changes ...Object) Object {
	return mergeObjects(Object{"editId": uuid.Must(uuid.NewV7()), "editedAt": s.Clock.Now()}, changes...)
}

func mergeObjects(target Object, sources ...Object) Object {
	for _, source := range sources {
		maps.Copy(target, source)
	}
	return target
}

// ShootPath returns the path of shoot.
func ShootPath(shoot api.Shoot) string {
	return "/shoots/" + shoot.ID.String()
}

// CreateShoot creates NewShoot(overrides...).
func (u *User) CreateShoot(overrides ...Object) api.Shoot {
	u.server.t.Helper()
	return Decode[api.Shoot](u.Post("/shoots", NewShoot(overrides...)), http.StatusCreated)
}

// SendEdit sends NewEdit(changes...) for shoot.
func (u *User) SendEdit(shoot api.Shoot, changes ...Object) *Response {
	return u.Patch(ShootPath(shoot), u.server.NewEdit(changes...))
}

// EditShoot requires that SendEdit succeeds, and returns the merged shoot.
func (u *User) EditShoot(shoot api.Shoot, changes ...Object) api.Shoot {
	u.server.t.Helper()
	return Decode[api.Shoot](u.SendEdit(shoot, changes...), http.StatusOK)
}

// ReloadShoot returns shoot as the user now sees it.
func (u *User) ReloadShoot(shoot api.Shoot) api.Shoot {
	u.server.t.Helper()
	return Decode[api.Shoot](u.Get(ShootPath(shoot)), http.StatusOK)
}

// ListShoots returns every shoot that the user can see.
func (u *User) ListShoots() []api.Shoot {
	u.server.t.Helper()
	return Decode[[]api.Shoot](u.Get("/shoots"), http.StatusOK)
}

// CreateCategory creates a category with the given name.
func (u *User) CreateCategory(name string) api.Category {
	u.server.t.Helper()
	return Decode[api.Category](u.Post("/categories", api.NewCategory{Name: name, Color: "#E0558A"}), http.StatusCreated)
}
