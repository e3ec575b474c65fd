package calendarfeed

import (
	"strconv"
	"strings"
	"unicode"

	ics "github.com/arran4/golang-ical"
)

const refreshInterval = "PT1H"

var lineBreakNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// encodeCalendar depends only on events, so a feed's bytes change only when a shoot does.
func encodeCalendar(events []event) string {
	calendar := ics.NewCalendar()
	calendar.SetProductId("-//Sunslate//Shoots//EN")
	calendar.SetXWRCalName("Sunslate shoots")
	calendar.SetRefreshInterval(refreshInterval)
	calendar.SetXPublishedTTL(refreshInterval)
	addUTCTimezone(calendar)

	for _, shoot := range events {
		entry := calendar.AddEvent(shoot.ID.String())
		entry.SetDtStampTime(shoot.UpdatedAt)
		entry.SetSequence(shoot.Revision)
		entry.SetStartAt(shoot.StartAt)
		entry.SetEndAt(shoot.EndAt)
		entry.SetSummary(shoot.Title)
		entry.SetLocation(shoot.LocationName)
		entry.SetGeo(formatDegrees(shoot.LocationLat), formatDegrees(shoot.LocationLon))
		if shoot.Notes != "" {
			entry.SetDescription(removeControlCharacters(shoot.Notes))
		}
	}
	return calendar.Serialize(ics.WithNewLineWindows)
}

// addUTCTimezone keeps a calendar without events valid: RFC 5545 requires one component.
func addUTCTimezone(calendar *ics.Calendar) {
	standard := calendar.AddTimezone("UTC").AddStandard()
	standard.SetProperty(ics.ComponentPropertyDtStart, "19700101T000000")
	standard.SetProperty(ics.ComponentProperty(ics.PropertyTzoffsetfrom), "+0000")
	standard.SetProperty(ics.ComponentProperty(ics.PropertyTzoffsetto), "+0000")
}

// formatDegrees never uses an exponent, which iCalendar's FLOAT type lacks.
func formatDegrees(degrees float64) string {
	return strconv.FormatFloat(degrees, 'f', 6, 64)
}

// removeControlCharacters keeps line breaks and tabs, the only ones that iCalendar text can hold.
func removeControlCharacters(value string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, lineBreakNormalizer.Replace(value))
}
