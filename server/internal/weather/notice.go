package weather

import "time"

// Severity ranks a notice. A greater value is more severe.
type Severity int

// The severities of the Common Alerting Protocol.
const (
	SeverityUnknown Severity = iota
	SeverityMinor
	SeverityModerate
	SeveritySevere
	SeverityExtreme
)

// Notice is a watch, warning or advisory issued by a weather agency.
type Notice struct {
	ID          string    `json:"id"`
	Event       string    `json:"event"`
	Severity    Severity  `json:"severity"`
	Headline    string    `json:"headline"`
	Description string    `json:"description"`
	Instruction string    `json:"instruction"`
	Sender      string    `json:"sender"`
	Start       time.Time `json:"start"`
	// End is nil when the event is open-ended.
	End *time.Time `json:"end"`
	// ExpiresAt is when the agency will have replaced or withdrawn the message.
	ExpiresAt time.Time `json:"expiresAt"`
}

// HasEnded reports whether the event is over. An open-ended event ends with its message.
func (n Notice) HasEnded(now time.Time) bool {
	if n.End != nil {
		return !n.End.After(now)
	}
	return !n.ExpiresAt.After(now)
}

// NoticeReport holds the notices of a position.
type NoticeReport struct {
	// Covered is false outside the agency's area.
	Covered bool     `json:"covered"`
	Notices []Notice `json:"notices"`
}
