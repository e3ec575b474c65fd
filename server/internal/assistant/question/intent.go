package question

import (
	"regexp"
	"strings"
)

// evidence adds weight to an intent when its pattern occurs in a normalized sentence, in which
// names and times are the placeholders place_, shoot_, day_, days_ and time_.
type evidence struct {
	intent  Intent
	weight  int
	pattern *regexp.Regexp
}

const (
	sunWords         = `(sunrise|sunset|dawn|dusk|twilight|golden|blue|daylight)`
	activityWords    = `(shoot|photo|portrait|landscape|product|astro|drone|video|light|go|head|out)`
	comparativeWords = `(better|best|worse|wetter|windier|cloudier|warmer|more|less|most|least|higher|highest|lower|lowest)`
	// anyWords is the gap between two words of a pattern.
	anyWords = ` (\S+ )*`
	// fewWords is a gap of two words at most.
	fewWords = ` (\S+ ){0,2}`
)

var offTopicWord = compilePattern(`tides?|surf|swell|waves|aurora|northern light|kp|radar|eclipse|pollen|air quality|traffic|parking|` +
	`permits?|legal|allowed|licen[cs]e|lens|lenses|iso|aperture|shutter|settings|lightroom|photoshop|edit|editing|presets?|pose|poses|` +
	`buy|price|cost|charge|invoice|subscription|password|account|upgrade|refund|joke|poem|recipe|restaurants?|coffee|hotels?|eat|directions|email`)

var shootReference = compilePattern(`shoot_|my( (next|planned|day_|days_|time_|place_|photo|portrait|landscape|product|astro|drone|video|` + sunWords + `))* shoots?`)

// evidenceTable weighs a topic word 5, a phrase that states the task 6 or more, and a mere hint 3
// or less. On a tie, the intent that is listed first wins.
var evidenceTable = []evidence{
	{Unsupported, 8, offTopicWord},
	{Unsupported, 9, compilePattern(`(what|which|best|good|recommend a) (camera|tripod|filter|gear)|(what|which) drone|how (do|can) i (?:take|get to|use|change|add|save|share|make|become|focus|shoot|photo)|how to`)},
	{Unsupported, 12, compilePattern(`^((please|can you|could you) )?(delete|remove|rename|create|add|book|send|remind|share|invite|write|translate|play|order|call|set)`)},

	{ExplainScore, 9, compilePattern(`(why|explain)` + anyWords + `score|score` + anyWords + `(why|explain|calculated|computed|mean|based|made up|come from|worked)`)},
	{ExplainScore, 9, compilePattern(`(drag|dragging|pulling|bringing|hurting|lowering|holding|killing|behind|affecting|driving|causing|making|makes|goes into|went into|costing|lose|losing|lost|tanking|tanked|keeping|wrong with)` + anyWords + `(score|down|back)`)},
	{ExplainScore, 7, compilePattern(`why` + anyWords + `(low|high|lower|higher|bad|poor|terrible|good|best|better|worse|only|\d+|window|drop|dropped|warning|number)|(makes|making)` + anyWords + `(\d+|bad|good|low)`)},
	{ExplainScore, 4, compilePattern(`why|explain|(wrong|problem) with (days?_|time_)`)},

	{ShootStatus, 9, shootReference},
	{ShootStatus, 7, compilePattern(`(my|the) ([^t]\S* )?shoots?|(is|for|about|how|of|on|does) days?_ shoots?|shoots|(have|got) (a|any)` + fewWords + `shoot|next shoot`)},
	{ShootStatus, 6, compilePattern(`(i|anything|what|my|shoot)` + fewWords + `planned|reschedule|(am i|are we) photo|(do i have|have i got) (anything|on|coming)`)},

	{BestLocation, 9, compilePattern(`(which|what|best|better|good|compare|pick|recommend|suggest|any|cloudier|windier|warmer|wetter)( \S+){0,3} spot|spot` + fewWords + comparativeWords)},
	{BestLocation, 10, compilePattern(`place_` + anyWords + `place_`)},
	{BestLocation, 8, compilePattern(`where` + anyWords + `(` + activityWords + `|` + comparativeWords + `|` + sunWords + `|good|should|stars|milkyway|rain|wind|cloud|clear|fog|weather|score)`)},
	{BestLocation, 3, compilePattern(`where|spot`)},

	{CompareDays, 9, compilePattern(`(which|what|best|better|worse|pick a|pick the|wetter|windier|cloudier|warmer)( (is|the|score|photo|portrait|landscape|drone|video))* days?`)},
	{CompareDays, 9, compilePattern(`days?_` + fewWords + `(versus|against)` + fewWords + `days?_|compare` + anyWords + `(days?_?|nights)|days?_` + anyWords + `compare`)},
	{CompareDays, 4, compilePattern(`days?_( \S+){0,4} (or|than)` + fewWords + `days?_`)},
	{CompareDays, 4, compilePattern(`(` + comparativeWords + `|which|should|difference)` + anyWords + `days?_` + anyWords + `days?_|days?_` + anyWords + comparativeWords + anyWords + `days?_|days?_` + anyWords + `days?_` + anyWords + `(which|` + comparativeWords + `)`)},
	{CompareDays, 4, compilePattern(`days?_` + fewWords + `(better|worse)|(better|worse) (on )?days?_|(which|best) (night|nights)|compare`)},

	{BestTime, 7, compilePattern(`(best|good|better|highest score)( \S+){0,2} (time|hour|window|moment|part|stretch)|(best|good) light|window|(anything|something) good`)},
	{BestTime, 6, compilePattern(`(when|(what|which) (time|hour|part))` + anyWords + `(best|better|good|(score|weather|light) (peak|highest)|highest score|(should|can|could|to|do)` + fewWords + activityWords + `)`)},
	{BestTime, 4, compilePattern(`time_ or` + fewWords + `time_|(when|what time) should|(when|time)` + anyWords + `(shoot|photo|portrait|landscape|product|drone|video)|` + activityWords + anyWords + `(when|what time)`)},
	{BestTime, 5, compilePattern(`(pick|find|suggest|recommend|choose|need)` + fewWords + `(a time|hour)|which hour|(peak|highest|best) score`)},
	{BestTime, 3, compilePattern(`best|when`)},

	{NightSky, 8, compilePattern(`moon|stars|milkyway`)},
	{NightSky, 3, compilePattern(`^astro`)},
	{NightSky, 5, compilePattern(`dark`)},
	{NightSky, 4, compilePattern(`(good|sky|weather|clear|how)` + anyWords + `astro|astro` + anyWords + `(good|weather|possible)`)},

	{Rain, 5, compilePattern(`rain|wetter`)},
	{Wind, 5, compilePattern(`wind|windier`)},
	{Wind, 4, compilePattern(`(can|safe|could)( \S+){0,3} drone`)},
	{Cloud, 5, compilePattern(`cloud|cloudier|fog|clear`)},
	{Cloud, 4, compilePattern(`sky|sunlight_`)},
	{Temperature, 5, compilePattern(`temperature|warmer`)},
	{Temperature, 4, compilePattern(`(the|day_|time_) (high|low)|highs|lows|high and low|how cool|cool (down|off)|wear|layers|bundle up|dress`)},

	{Conditions, 5, compilePattern(`weather` + anyWords + sunWords + `|` + sunWords + anyWords + `(weather|good|colou?rful|look|looking)|good ` + sunWords + `|humidity|uv`)},

	{LightTimes, 4, compilePattern(sunWords)},
	{LightTimes, 3, compilePattern(`(when|what time|how long|how much)( (is|does|will|the|do|day_|time_))* ` + sunWords + `|(` + sunWords + `|light|sunlight_) (time|window|start|end)`)},

	{Conditions, 4, compilePattern(`weather|score`)},
}

// generalQuestion matches a request for an overview that names no topic.
var generalQuestion = compilePattern(`good|bad|look|looks|looking|like|shaping|expect|outside|out|happening|situation|update|report|shoot|photo|light|how (is|are|will|days?_|time_|place_|it|things)`)

// detailWord names a time, a place or a shoot type, which is all that an elliptical message has.
var detailWord = compilePattern(`days?_|time_|place_|portrait|landscape|product|astro|drone|video`)

var timeWord = compilePattern(`days?_|time_`)

// hintWeight is the highest weight that off-topic words overrule.
const hintWeight = 3

// classifyIntent returns the intent with the most evidence. isElliptical marks a message that has
// details and no task, such as "and Sunday?", whose intent comes from the previous question.
func classifyIntent(sentence string) (intent Intent, isElliptical bool) {
	weights := map[Intent]int{}
	for _, entry := range evidenceTable {
		if entry.pattern.MatchString(sentence) {
			weights[entry.intent] += entry.weight
		}
	}
	intent = Unsupported
	for _, entry := range evidenceTable {
		if weights[entry.intent] > weights[intent] {
			intent = entry.intent
		}
	}

	offTopicCount := 0
	for word := range strings.FieldsSeq(sentence) {
		if !isOnTopic(word) {
			offTopicCount++
		}
	}
	hasDetail := detailWord.MatchString(sentence)
	isHintEnough := offTopicCount == 0 || (offTopicCount == 1 && timeWord.MatchString(sentence))
	switch {
	case weights[intent] > hintWeight || (weights[intent] > 0 && isHintEnough):
		return intent, false
	case generalQuestion.MatchString(sentence) && (offTopicCount == 0 || (hasDetail && offTopicCount <= 2)) && strings.Contains(sentence, " "):
		return Conditions, false
	case hasDetail && offTopicCount == 0:
		return Conditions, true
	default:
		return Unsupported, false
	}
}
