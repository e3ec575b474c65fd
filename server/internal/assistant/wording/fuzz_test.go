package wording_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/assistant/answer"
	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/assistant/wording"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/scoring"
	"sunslate.app/server/internal/weather"
)

var (
	now         = time.Date(2027, time.June, 15, 22, 20, 0, 0, time.UTC)
	preferences = scoring.Preferences{Weights: scoring.Weights{Light: 10, Cloud: 4, Rain: 9, Wind: 3, Temp: 3}, IdealCloudMax: 60, MaxWind: 7, TempMax: 30}
	// The sun does not set at the second site.
	sites = []answer.Site{newSite("Baker Beach", 38), newSite("North Cape", 71)}
	shoot = api.Shoot{ID: uuid.New(), Title: "Okafor wedding", Location: sites[0].Place, Start: now.Add(20 * time.Hour), End: now.Add(23 * time.Hour)}
)

var phrases = strings.Split("rain,wind,fog,cold,uv,weather,why,score,where,which day,best time,compare,or,and,to,at,in,after,before,"+
	"between,next,last,sunrise,sunset,golden hour,twilight,daylight,full moon,stars,milky way,drone,astro,my shoot,the wedding,"+
	"baker beach,north cape,in paris,now,later,today,tonight,yesterday,tomorrow,morning,night,midnight,monday,weekend,week,month,"+
	"days,hours,june,february,0,1,5,12,24,31,999,7:30,3/4,0000-01-01,9999-12-31,am,pm,th", ",")

func newSite(name string, lat float64) answer.Site {
	hours := make([]weather.Hour, 20*24)
	for index := range hours {
		percentage := float64(index % 100)
		start := now.Truncate(time.Hour).Add(time.Duration(index-24) * time.Hour)
		hours[index] = weather.Hour{Time: start, Temp: new(18.0), Cloud: &percentage, Wind: new(percentage / 10), PrecipProb: &percentage}
	}
	scorer := scoring.Scorer{Point: geo.Point{Lat: lat}, Zone: time.UTC, Forecast: hours, Profile: scoring.Profile{Preferences: preferences}, Now: now}
	return answer.Site{Scorer: scorer, Place: api.Place{Name: name, Lat: lat, Timezone: "UTC"}, FetchedAt: now}
}

// requireReplies parses, answers and words each text as a follow-up to the one before.
func requireReplies(t require.TestingT, texts ...string) {
	context := question.Context{Now: now, Shoots: []question.Entity{{ID: shoot.ID.String(), Name: shoot.Title}}}
	for _, site := range sites {
		context.Places = append(context.Places, question.Entity{ID: site.Place.Name, Name: site.Place.Name, Zone: site.Zone})
	}
	for _, text := range texts {
		parsed := question.Parse(text, context)
		context.Previous = &parsed
		for first := range sites {
			input := answer.Input{Question: parsed, Sites: sites[first:]}
			if len(answer.SelectShoots(parsed, []api.Shoot{shoot})) > 0 {
				input.Shoots, input.ShootCount = []answer.Shoot{{Shoot: shoot, Site: sites[0], IsOwn: true}}, 1
			}

			reply := wording.Write(answer.Compute(input), wording.Style{})

			require.Regexp(t, `^[A-Z“].+[^ .]\.$`, reply)
			require.NotRegexp(t, `%!|NaN|  `, reply)
		}
	}
}

func TestAnyMixOfKnownPhrasesGetsASentence(t *testing.T) {
	texts := rapid.Map(rapid.SliceOfN(rapid.SampledFrom(phrases), 1, 8), func(parts []string) string { return strings.Join(parts, " ") })
	rapid.Check(t, func(t *rapid.T) { requireReplies(t, texts.Draw(t, "question"), texts.Draw(t, "follow-up")) })
}

func FuzzQuestion(f *testing.F) {
	f.Add("When should I shoot tomorrow morning?", "and Sunday?")
	f.Add("rain at North Cape between 10 and 2pm on 14 March 2028", "why?")
	f.Add("Where's calmest mon-thu?", "what about 3/4 at 7:30")
	f.Add("Is the Okafor wedding OK?", "sunset then?")
	f.Add("milky way 2nite", "in 999 hours")
	f.Add("", "\x00\xff\u202e🌅 é ٣")
	f.Fuzz(func(t *testing.T, text, followUp string) { requireReplies(t, text, followUp) })
}
