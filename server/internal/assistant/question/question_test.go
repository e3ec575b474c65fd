package question_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sunslate.app/server/internal/assistant/question"
)

// wednesday is 10 March 2027 at 14:20.
var wednesday = question.Context{
	Now:    time.Date(2027, time.March, 10, 14, 20, 0, 0, time.UTC),
	Places: toEntities([]string{"Baker Beach", "Ocean Beach", "Sunset Cliffs", "Golden Gate Park", "Land's End", "Møns Klint", "Café Rouge"}),
	Shoots: toEntities([]string{"Okafor wedding", "Sunrise at Baker Beach", "Sunday market"}),
}

func formatPeriod(period question.Period) string {
	slots := make([]string, len(period))
	for index, slot := range period {
		start, end := slot.Bounds(time.UTC)
		switch {
		case slot.Hours == question.WholeDay:
			slots[index] = start.Format("Jan 2")
		case slot.IsMoment():
			slots[index] = start.Format("Jan 2 15:04")
		default:
			slots[index] = start.Format("Jan 2 15:04") + end.Format("-15:04")
		}
	}
	return strings.Join(slots, ", ")
}

func TestParseReadsTimes(t *testing.T) {
	cases := map[string]string{
		"":                                   "",
		"right now":                          "Mar 10 14:20",
		"in two hours":                       "Mar 10 16:20",
		"in the next 3 hrs":                  "Mar 10 14:20-17:20",
		"2nite":                              "Mar 10 18:00-06:00",
		"tonight at 1":                       "Mar 11 01:00",
		"at midnight":                        "Mar 11 00:00",
		"TOMORROW  morning!!":                "Mar 11 04:00-12:00",
		"early tommorow morning":             "Mar 11 04:00-08:00",
		"in the morning":                     "Mar 11 04:00-12:00",
		"the day after tomorrow":             "Mar 12",
		"Saturday at 5":                      "Mar 13 17:00",
		"sat at 5 in the morning":            "Mar 13 05:00",
		"sun 6.30 a.m.":                      "Mar 14 06:30",
		"at 9":                               "Mar 10 21:00",
		"at 9am":                             "Mar 11 09:00",
		"friday 10-2pm":                      "Mar 12 10:00-14:00",
		"friday between 9 and 5":             "Mar 12 09:00-17:00",
		"friday from 10pm to 2am":            "Mar 12 22:00-02:00",
		"tomorrow after 17:00":               "Mar 11 17:00-00:00",
		"wednesday":                          "Mar 10",
		"next friday":                        "Mar 19",
		"this weekend":                       "Mar 13, Mar 14",
		"next weekend":                       "Mar 20, Mar 21",
		"next week":                          "Mar 15, Mar 16, Mar 17, Mar 18, Mar 19, Mar 20, Mar 21",
		"mon-thu":                            "Mar 15, Mar 16, Mar 17, Mar 18",
		"the next few days":                  "Mar 10, Mar 11, Mar 12",
		"in 3 days":                          "Mar 13",
		"14 March":                           "Mar 14",
		"Sunday, March 14th at 3pm":          "Mar 14 15:00",
		"on the 2nd":                         "Apr 2",
		"2027-03-20":                         "Mar 20",
		"14/3":                               "Mar 14",
		"3/14":                               "Mar 14",
		"saturday morning or sunday evening": "Mar 13 04:00-12:00, Mar 14 16:00-22:00",
	}
	for phrase, expected := range cases {
		t.Run(phrase, func(t *testing.T) {
			assert.Equal(t, expected, formatPeriod(question.Parse("will it rain "+phrase, wednesday).Period))
		})
	}
}

func TestParseFlagsTimesThatDoNotExist(t *testing.T) {
	for _, phrase := range []string{"on 30 February", "at 25:00", "on the 32nd", "13/13"} {
		assert.True(t, question.Parse("rain "+phrase, wednesday).HasInvalidTime, phrase)
	}
}

func TestTonightBeforeFourAMIsTheNightUnderWay(t *testing.T) {
	context := question.Context{Now: time.Date(2027, time.March, 11, 1, 0, 0, 0, time.UTC)}

	assert.Equal(t, "Mar 10 18:00-06:00", formatPeriod(question.Parse("clouds tonight", context).Period))
}

func TestTodayIsThatOfTheNamedPlace(t *testing.T) {
	context := wednesday
	context.Places = []question.Entity{{ID: "1", Name: "Piha", Zone: time.FixedZone("NZDT", 13*60*60)}}

	assert.Equal(t, "Mar 11", formatPeriod(question.Parse("rain at piha today", context).Period))
}

func TestParseReadsIntents(t *testing.T) {
	cases := map[string]question.Intent{
		"When should I shoot tomorrow?":           question.BestTime,
		"best time for a wedding shoot":           question.BestTime,
		"which of my spots is best for sunset":    question.BestLocation,
		"Baker Beach or Lands End?":               question.BestLocation,
		"do i need an umbrela":                    question.Rain,
		"wnid at Sunset Cliffs":                   question.Wind,
		"will it be foggy at sunrise":             question.Cloud,
		"how cold could it get":                   question.Temperature,
		"when does the sun go down":               question.LightTimes,
		"when is sunrise at Baker Beach":          question.LightTimes,
		"can I see the milky way":                 question.NightSky,
		"why is the score so low":                 question.ExplainScore,
		"is sat or sun better":                    question.CompareDays,
		"will it rain at the wedding":             question.ShootStatus,
		"how is my sunrise shoot looking":         question.ShootStatus,
		"how does Golden Gate Park look tomorrow": question.Conditions,
		"wether today":                            question.Conditions,
		"who won the game last night":             question.Unsupported,
		"what is the best pizza":                  question.Unsupported,
		"when is high tide":                       question.Unsupported,
		"🙂":                                       question.Unsupported,
	}
	for text, expected := range cases {
		assert.Equal(t, expected, question.Parse(text, wednesday).Intent, text)
	}
}

func TestParseMatchesSavedPlaces(t *testing.T) {
	cases := map[string][]string{
		"at BAKER beach": {"Baker Beach"},
		"at bakr beach":  {"Baker Beach"},
		"at baker":       {"Baker Beach"},
		"at ocean beach": {"Ocean Beach"},
		"at golden gate": {"Golden Gate Park"},
		"at lands end":   {"Land's End"},
		"at cafe rouge":  {"Café Rouge"},
		"at mons klint":  {"Møns Klint"},
		"at the beach":   nil,
		"at golden hour": nil,
	}
	for phrase, expected := range cases {
		assert.Equal(t, expected, question.Parse("wind "+phrase, wednesday).PlaceIDs, phrase)
	}
}

func TestParseReportsAPlaceThatIsNotSaved(t *testing.T) {
	assert.Equal(t, "new york", question.Parse("rain in New York tomorrow?", wednesday).UnknownPlace)
}

func TestAWeekdayInAShootTitleIsNotADate(t *testing.T) {
	parsed := question.Parse("how is the Sunday market looking", wednesday)

	assert.Equal(t, []string{"Sunday market"}, parsed.ShootIDs)
	assert.Empty(t, parsed.Period)
}

func TestFollowUpsKeepWhatTheyLeaveOut(t *testing.T) {
	const previous = "wind for my drone at Baker Beach on Saturday morning"
	cases := map[string]string{
		"and Sunday?":            "wind drone Baker Beach Mar 14 04:00-12:00",
		"what about the evening": "wind drone Baker Beach Mar 13 16:00-22:00",
		"at 7?":                  "wind drone Baker Beach Mar 13 07:00",
		"Lands End?":             "wind drone Land's End Mar 13 04:00-12:00",
		"and for video":          "wind video Baker Beach Mar 13 04:00-12:00",
		"will it rain then":      "rain drone Baker Beach Mar 13 04:00-12:00",
		"any rain?":              "rain drone Baker Beach Mar 13 04:00-12:00",
		"will it rain today":     "rain   Mar 10",
	}
	for text, expected := range cases {
		parsed := parseAfter(previous, text, wednesday)
		actual := []string{string(parsed.Intent), parsed.ShootType, strings.Join(parsed.PlaceIDs, ","), formatPeriod(parsed.Period)}
		assert.Equal(t, expected, strings.Join(actual, " "), text)
	}
}

func TestAnyMixOfTimeWordsGivesOrderedSlots(t *testing.T) {
	words := strings.Fields("rain at in to and between next last after before 0 5 12 24 31 99 7:30 3/4 am pm th " +
		"march monday friday today tonight morning week weekend days hours midnight now baker the - é")
	rapid.Check(t, func(t *rapid.T) {
		drawText := func(name string) string {
			return strings.Join(rapid.SliceOfN(rapid.SampledFrom(words), 0, 12).Draw(t, name), " ")
		}
		for _, slot := range parseAfter(drawText("previous"), drawText("text"), wednesday).Period {
			require.GreaterOrEqual(t, slot.From, time.Duration(0))
			require.GreaterOrEqual(t, slot.To, slot.From)
		}
	})
}
