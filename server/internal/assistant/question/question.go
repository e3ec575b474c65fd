// Package question parses what a user types into an intent, a period, places and a shoot type.
package question

import (
	"slices"
	"strings"
	"time"
)

// Intent is what a question asks for. Its values are those of the API's AssistantIntent.
type Intent string

// The intents.
const (
	BestTime     Intent = "best_time"
	BestLocation Intent = "best_location"
	Rain         Intent = "rain"
	Wind         Intent = "wind"
	Cloud        Intent = "cloud"
	Temperature  Intent = "temperature"
	LightTimes   Intent = "light_times"
	NightSky     Intent = "night_sky"
	ExplainScore Intent = "explain_score"
	CompareDays  Intent = "compare_days"
	ShootStatus  Intent = "shoot_status"
	Conditions   Intent = "conditions"
	Unsupported  Intent = "unsupported"
)

// Question is a parsed message. It holds none of the message's text but UnknownPlace.
type Question struct {
	Intent Intent
	// Period is empty when the message names no time.
	Period   Period
	Subjects []Subject
	// PlaceIDs and ShootIDs are those of the Context entries that the message names.
	PlaceIDs []string
	ShootIDs []string
	// IsAboutShoot marks a reference to a planned shoot, by title or as "my shoot".
	IsAboutShoot bool
	// ShootType is empty unless the message names one.
	ShootType string
	// UnknownPlace is a name that reads as a place and matches none of the user's.
	UnknownPlace string `json:"-"`
	// HasInvalidTime marks a date or time that does not exist, such as 30 February.
	HasInvalidTime bool `json:"-"`
}

// Entity is a place or a shoot that a message can name.
type Entity struct {
	ID   string
	Name string
	// Zone is set for places.
	Zone *time.Location
}

// Context is what a message is read against.
type Context struct {
	// Now is in the zone of the place that the user is viewing.
	Now    time.Time
	Places []Entity
	Shoots []Entity
	// Previous is the question that a follow-up continues, or nil.
	Previous *Question
}

var (
	followUpOpening = compilePattern(`^((good|so|oh|thanks|no) )?(and|also|but|or|(what|how) about|what if|same)`)
	backReference   = compilePattern(`then|that (day|time|night|morning|evening|afternoon|window|score)|instead|same (day|time)|(is|explain) that|(too|there|as well)$`)
	shootTypeWord   = compilePattern(`portrait|landscape|product|astro|drone|video`)
)

// Parse reads text. It never fails: what it cannot understand has the intent Unsupported.
func Parse(text string, context Context) Question {
	words := splitWords(text)
	shootIDs, words := matchShoots(words, context)
	places, words := matchPlaces(words, context.Places)
	unknownPlace, words := matchUnknownPlace(words)
	sentence := normalizeSentence(words)
	times := scanTimes(sentence)

	parsed := Question{
		Subjects:     findSubjects(times.remainder),
		PlaceIDs:     places,
		ShootIDs:     shootIDs,
		IsAboutShoot: shootReference.MatchString(times.remainder),
		ShootType:    findShootType(sentence),
		UnknownPlace: unknownPlace,
	}
	intent, isElliptical := classifyIntent(times.remainder)
	parsed.Intent = intent

	var previousPeriod Period
	if previous := context.Previous; previous != nil && intent != Unsupported && (isElliptical || isFollowUp(sentence, times.remainder)) {
		parsed.inherit(*previous, isElliptical, times)
		previousPeriod = previous.Period
	}

	now := context.Now
	if index := slices.IndexFunc(context.Places, func(place Entity) bool { return slices.Index(parsed.PlaceIDs, place.ID) == 0 }); index >= 0 {
		now = now.In(context.Places[index].Zone)
	}
	period, isValid := times.resolve(now, previousPeriod)
	parsed.Period, parsed.HasInvalidTime = period, !isValid
	return parsed
}

// Mentions reports whether the question names any of subjects.
func (q *Question) Mentions(subjects ...Subject) bool {
	return slices.ContainsFunc(subjects, func(subject Subject) bool { return slices.Contains(q.Subjects, subject) })
}

// isFollowUp reports whether sentence refers back, or is a fragment such as "any rain?" or "why not?".
func isFollowUp(sentence, remainder string) bool {
	wordCount := len(strings.Fields(remainder))
	isFragment := !detailWord.MatchString(remainder) && (wordCount <= 2 || (strings.HasPrefix(sentence, "why") && wordCount <= 5))
	return isFragment || followUpOpening.MatchString(sentence) || backReference.MatchString(sentence)
}

func findShootType(sentence string) string {
	shootTypes := shootTypeWord.FindAllString(sentence, -1)
	// "Drone video" and "landscapes by drone" are limited by what a drone can do.
	if slices.Contains(shootTypes, "drone") {
		return "drone"
	}
	return shootTypeWord.FindString(sentence)
}

// inherit fills what a follow-up leaves out.
func (q *Question) inherit(previous Question, isElliptical bool, times timeMentions) {
	if isElliptical {
		q.Intent, q.Subjects = previous.Intent, previous.Subjects
	}
	// "And Sunday?" after a question about one shoot asks about Sunday's shoots.
	if len(q.ShootIDs) == 0 && len(times.dates) == 0 && len(q.PlaceIDs) == 0 && previous.IsAboutShoot {
		q.ShootIDs, q.IsAboutShoot = previous.ShootIDs, true
	}
	if len(q.PlaceIDs) == 0 && (q.Intent != BestLocation || isElliptical) {
		q.PlaceIDs = previous.PlaceIDs
	}
	if q.ShootType == "" {
		q.ShootType = previous.ShootType
	}
}
