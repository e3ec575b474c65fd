package shoot

import (
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/geo"
)

// record is a row of the shoots table, without the columns that the score refresh writes.
type record struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	Fields  Fields `gorm:"embedded"`
	// CellKey groups the shoots that share a forecast.
	CellKey   string
	SyncState syncState `gorm:"serializer:json"`
	// Revision counts the changes to Fields.
	Revision    int
	UpdatedAt   time.Time `gorm:"autoUpdateTime:false"`
	UpdatedByID uuid.NullUUID
}

func (record) TableName() string {
	return "shoots"
}

// withDocument returns r holding merged, the result of edit. Only a change to the shared fields
// counts as a revision, and an older edit that arrives late does not replace UpdatedByID.
func (r record) withDocument(merged document, edit Edit, now time.Time) record {
	r.SyncState = merged.sync
	if merged.fields == r.Fields {
		return r
	}
	author := uuid.NullUUID{UUID: edit.AuthorID, Valid: true}
	if isNew := r.Revision == 0; isNew {
		r.UpdatedByID = author
	} else if editVersion := edit.getVersion(now); editVersion.isAfter(r.SyncState.LatestChange) {
		r.UpdatedByID, r.SyncState.LatestChange = author, editVersion
	}
	r.Fields = merged.fields
	r.CellKey = geo.Point{Lat: r.Fields.Location.Lat, Lon: r.Fields.Location.Lon}.Cell().Key()
	r.Revision++
	r.UpdatedAt = now
	return r
}

type shootToggle struct {
	ShootID uuid.UUID `gorm:"primaryKey"`
	UserID  uuid.UUID `gorm:"primaryKey"`
	Toggles
}

// shootTombstone keeps a deleted id from being created again by a replayed request.
type shootTombstone struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	BoardID uuid.NullUUID
}
