package answer

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/localdate"
	"sunslate.app/server/internal/scoring"
)

func findMoonDateFrom(today localdate.Date, phase question.Subject) localdate.Date {
	site := Site{Scorer: scoring.Scorer{Zone: time.UTC, Now: today.At(12*time.Hour, time.UTC)}}
	return findMoonDate(site, phase).Date
}

func TestNextFullOrNewMoonIsTonightOnItsOwnDate(t *testing.T) {
	for _, phase := range []question.Subject{question.SubjectFullMoon, question.SubjectNewMoon} {
		date := localdate.New(2027, time.January, 1)
		for range 24 {
			date = findMoonDateFrom(date+1, phase)

			assert.Equal(t, date.String(), findMoonDateFrom(date, phase).String(), phase)
		}
	}
}
