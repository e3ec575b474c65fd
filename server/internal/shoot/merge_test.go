package shoot

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

var serverTime = time.Date(2027, time.March, 10, 12, 0, 0, 0, time.UTC)

func newTitleEdit(title string, editedAt time.Time) Edit {
	return Edit{ID: uuid.New(), EditedAt: editedAt, Title: &title}
}

func mergeEdits(edits ...Edit) document {
	var merged document
	for _, edit := range edits {
		merged = mergeEdit(merged, edit, serverTime)
	}
	return merged
}

func TestMergeKeepsTheLaterWriteWhenItArrivesFirst(t *testing.T) {
	merged := mergeEdits(
		newTitleEdit("later", serverTime.Add(-time.Minute)),
		newTitleEdit("earlier", serverTime.Add(-time.Hour)),
	)

	assert.Equal(t, "later", merged.fields.Title)
}

func TestMergeKeepsAnEarlierWriteToAnotherField(t *testing.T) {
	earlier := newTitleEdit("earlier", serverTime.Add(-time.Hour))
	earlier.Notes = new("Bring the reflector")

	merged := mergeEdits(newTitleEdit("later", serverTime), earlier)

	assert.Equal(t, Fields{Title: "later", Notes: "Bring the reflector"}, merged.fields)
}

func TestMergeCapsTheEditTimeAtTheServerTime(t *testing.T) {
	current := mergeEdits(newTitleEdit("fast clock", serverTime.AddDate(1, 0, 0)))
	later := serverTime.Add(time.Second)

	merged := mergeEdit(current, newTitleEdit("correct clock", later), later)

	assert.Equal(t, "correct clock", merged.fields.Title)
}

func TestMergeIgnoresTheReplayOfACappedEdit(t *testing.T) {
	capped := newTitleEdit("fast clock", serverTime.Add(time.Hour))
	later := serverTime.Add(time.Second)
	current := mergeEdit(mergeEdits(capped), newTitleEdit("correct clock", later), later)

	for _, replayDelay := range []time.Duration{time.Minute, 2 * time.Hour} {
		assert.Equal(t, current, mergeEdit(current, capped, serverTime.Add(replayDelay)))
	}
}

func TestMergeVersionsTogglesPerAuthor(t *testing.T) {
	current := mergeEdits(Edit{ID: uuid.New(), AuthorID: uuid.New(), EditedAt: serverTime, NotifyPreShoot: new(false)})
	earlier := Edit{ID: uuid.New(), AuthorID: uuid.New(), EditedAt: serverTime.Add(-time.Hour), NotifyPreShoot: new(true)}

	assert.True(t, mergeEdit(current, earlier, serverTime).toggles.NotifyPreShoot)
}

// drawEdits returns edits within a few seconds of serverTime, so ties and capped times are common.
func drawEdits(t *rapid.T) []Edit {
	edits := rapid.SliceOfN(rapid.Custom(func(t *rapid.T) Edit {
		return Edit{
			EditedAt:       serverTime.Add(time.Duration(rapid.IntRange(-3, 3).Draw(t, "offset")) * time.Second),
			Title:          rapid.Ptr(rapid.StringN(1, 8, -1), true).Draw(t, "title"),
			Cancelled:      rapid.Ptr(rapid.Bool(), true).Draw(t, "cancelled"),
			NotifyPreShoot: rapid.Ptr(rapid.Bool(), true).Draw(t, "notifyPreShoot"),
			Schedule:       rapid.Ptr(rapid.Custom(drawSchedule), true).Draw(t, "schedule"),
		}
	}), 1, 12).Draw(t, "edits")
	for index := range edits {
		edits[index].ID = uuid.UUID{byte(index)}
	}
	return edits
}

func drawSchedule(t *rapid.T) Schedule {
	start := serverTime.Add(time.Duration(rapid.IntRange(1, 365*24*4).Draw(t, "quarterHours")) * 15 * time.Minute)
	duration := time.Duration(rapid.IntRange(1, 24*60).Draw(t, "minutes")) * time.Minute
	return Schedule{StartAt: start, EndAt: start.Add(duration)}
}

func TestMergeConvergesUnderReorderingAndDuplication(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		edits := drawEdits(t)
		duplicates := rapid.SliceOf(rapid.SampledFrom(edits)).Draw(t, "duplicates")
		deliveries := rapid.Permutation(slices.Concat(edits, duplicates)).Draw(t, "deliveries")

		expected, actual := mergeEdits(edits...), mergeEdits(deliveries...)

		require.Equal(t, expected.fields, actual.fields)
		require.Equal(t, expected.toggles, actual.toggles)
	})
}

func TestMergeDoesNotModifyItsInput(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		edits := drawEdits(t)
		current := mergeEdits(edits[1:]...)

		mergeEdit(current, edits[0], serverTime)

		require.Equal(t, mergeEdits(edits[1:]...), current)
	})
}
