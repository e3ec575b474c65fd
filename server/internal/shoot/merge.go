package shoot

import (
	"bytes"
	"cmp"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
)

// Edit holds the fields that a user changed in one step. A nil field is unchanged.
type Edit struct {
	ID       uuid.UUID
	AuthorID uuid.UUID
	// EditedAt is read from the device's clock, which may be wrong.
	EditedAt time.Time

	Title             *string
	Notes             *string
	CategoryID        *uuid.NullUUID
	BoardID           *uuid.NullUUID
	ShootType         *api.ShootType
	Cancelled         *bool
	Location          *Location
	Schedule          *Schedule
	NotifyPreShoot    *bool
	NotifyScoreChange *bool
}

func (e Edit) hasSharedFields() bool {
	return e.Title != nil || e.Notes != nil || e.CategoryID != nil || e.BoardID != nil ||
		e.ShootType != nil || e.Cancelled != nil || e.Location != nil || e.Schedule != nil
}

// getEffectiveTime caps the edit time at now, so that a device whose clock runs ahead cannot
// block later edits.
func (e Edit) getEffectiveTime(now time.Time) time.Time {
	if e.EditedAt.After(now) {
		return now
	}
	return e.EditedAt
}

func (e Edit) getVersion(now time.Time) version {
	return version{EffectiveAt: e.getEffectiveTime(now).UnixMicro(), EditedAt: e.EditedAt.UnixMicro(), EditID: e.ID}
}

// version orders the writes to one field. Its times are Unix microseconds.
type version struct {
	EffectiveAt int64 `json:"effectiveAt"`
	// EditedAt keeps the order of one device's edits that were capped at the same instant.
	EditedAt int64     `json:"editedAt"`
	EditID   uuid.UUID `json:"editId"`
}

func (v version) isAfter(other version) bool {
	return cmp.Or(
		cmp.Compare(v.EffectiveAt, other.EffectiveAt),
		cmp.Compare(v.EditedAt, other.EditedAt),
		bytes.Compare(v.EditID[:], other.EditID[:]),
	) > 0
}

// syncState is the metadata of earlier edits that a merge reads.
type syncState struct {
	// Versions has no entry for a field that still has its initial value.
	Versions map[string]version `json:"versions,omitempty"`
	// CappedEditIDs identifies replays that would otherwise be capped at a later time and win again.
	CappedEditIDs []uuid.UUID `json:"cappedEditIds,omitempty"`
	// LatestChange is the version of the newest edit that changed a shared field.
	LatestChange version `json:"latestChange,omitzero"`
}

// document is a shoot as the author of an edit sees it.
type document struct {
	fields  Fields
	toggles Toggles
	sync    syncState
}

// mergeEdit returns current with each field of edit that is newer than the field's last write.
// It modifies neither argument, and merging an edit again changes nothing.
func mergeEdit(current document, edit Edit, now time.Time) document {
	if slices.Contains(current.sync.CappedEditIDs, edit.ID) {
		return current
	}

	merged := current
	merged.sync.Versions = map[string]version{}
	maps.Copy(merged.sync.Versions, current.sync.Versions)
	if edit.EditedAt.After(now) {
		merged.sync.CappedEditIDs = append(slices.Clone(current.sync.CappedEditIDs), edit.ID)
	}

	editVersion := edit.getVersion(now)
	merged.applyEdit(edit, func(fieldName string) bool {
		if last, exists := merged.sync.Versions[fieldName]; exists && !editVersion.isAfter(last) {
			return false
		}
		merged.sync.Versions[fieldName] = editVersion
		return true
	})
	return merged
}

// newDocument returns the shoot that edit creates. It has no versions, so every later edit wins
// over it, even one from a device whose clock runs behind.
func newDocument(edit Edit) document {
	created := document{toggles: defaultToggles}
	created.applyEdit(edit, func(string) bool { return true })
	return created
}

// applyEdit copies each field of edit for which acceptWrite returns true.
func (d *document) applyEdit(edit Edit, acceptWrite func(fieldName string) bool) {
	writeField(&d.fields.Title, edit.Title, "title", acceptWrite)
	writeField(&d.fields.Notes, edit.Notes, "notes", acceptWrite)
	writeField(&d.fields.CategoryID, edit.CategoryID, "categoryId", acceptWrite)
	writeField(&d.fields.BoardID, edit.BoardID, "boardId", acceptWrite)
	writeField(&d.fields.ShootType, edit.ShootType, "shootType", acceptWrite)
	writeField(&d.fields.Cancelled, edit.Cancelled, "cancelled", acceptWrite)
	writeField(&d.fields.Location, edit.Location, "location", acceptWrite)
	writeField(&d.fields.Schedule, edit.Schedule, "schedule", acceptWrite)

	author := edit.AuthorID.String()
	writeField(&d.toggles.NotifyPreShoot, edit.NotifyPreShoot, "notifyPreShoot:"+author, acceptWrite)
	writeField(&d.toggles.NotifyScoreChange, edit.NotifyScoreChange, "notifyScoreChange:"+author, acceptWrite)
}

func writeField[T any](target, value *T, fieldName string, acceptWrite func(fieldName string) bool) {
	if value != nil && acceptWrite(fieldName) {
		*target = *value
	}
}
