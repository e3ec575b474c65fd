package question

import (
	"slices"
	"strings"
)

// Subject is a topic that a question names, which narrows the answer within its intent.
type Subject string

// The subjects. Each value is the keyword that names it.
const (
	SubjectSunrise     Subject = "sunrise"
	SubjectSunset      Subject = "sunset"
	SubjectDawn        Subject = "dawn"
	SubjectDusk        Subject = "dusk"
	SubjectTwilight    Subject = "twilight"
	SubjectGoldenHour  Subject = "golden"
	SubjectBlueHour    Subject = "blue"
	SubjectDaylight    Subject = "daylight"
	SubjectMoon        Subject = "moon"
	SubjectFullMoon    Subject = "full moon"
	SubjectNewMoon     Subject = "new moon"
	SubjectMilkyWay    Subject = "milkyway"
	SubjectStars       Subject = "stars"
	SubjectRain        Subject = "rain"
	SubjectWind        Subject = "wind"
	SubjectCloud       Subject = "cloud"
	SubjectFog         Subject = "fog"
	SubjectTemperature Subject = "temperature"
	SubjectHumidity    Subject = "humidity"
	SubjectUV          Subject = "uv"
	SubjectNextShoot   Subject = "next shoot"
	SubjectTide        Subject = "tide"
	SubjectAurora      Subject = "aurora"
)

var allSubjects = []Subject{
	SubjectSunrise, SubjectSunset, SubjectDawn, SubjectDusk, SubjectTwilight, SubjectGoldenHour, SubjectBlueHour,
	SubjectDaylight, SubjectMoon, SubjectFullMoon, SubjectNewMoon, SubjectMilkyWay, SubjectStars, SubjectRain,
	SubjectWind, SubjectCloud, SubjectFog, SubjectTemperature, SubjectHumidity, SubjectUV, SubjectNextShoot,
	SubjectTide, SubjectAurora,
}

// subjectAliases replaces the words that differ as evidence of an intent but name the same subject.
var subjectAliases = strings.NewReplacer(
	"wetter", "rain", "windier", "wind", "cloudier", "cloud", "clear", "cloud", "sunlight_", "cloud",
	"warmer", "temperature", "tides", "tide", "northern light", "aurora",
)

func findSubjects(sentence string) []Subject {
	padded := " " + subjectAliases.Replace(sentence) + " "
	return slices.DeleteFunc(slices.Clone(allSubjects), func(subject Subject) bool {
		return !strings.Contains(padded, " "+string(subject)+" ")
	})
}
