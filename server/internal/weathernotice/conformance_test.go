//go:build conformance

package weathernotice_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/dev/weathertest"
	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/provider/providertest"
)

// getRecordedNotice asks after the message has expired and before its event ends.
func getRecordedNotice(t *testing.T) api.WeatherNotice {
	server := weathertest.New(t)
	server.Clock.Set(time.Date(2019, time.December, 22, 0, 0, 0, 0, time.UTC))
	server.Upstream.SetHandler(alertsPath, providertest.RespondWithSample(t, "nws/alerts_2019.json"))
	notices := getNoticeList(server, portlandPath).Notices
	require.Len(t, notices, 1)
	return notices[0]
}

func TestConformanceFloodWatchLastsUntilItsEventEnds(t *testing.T) {
	notice := getRecordedNotice(t)

	assert.Equal(t, "Flood Watch", notice.Event)
	assert.Equal(t, "NWS Portland OR", notice.Sender)
	assert.Equal(t, time.Date(2019, time.December, 20, 21, 34, 0, 0, time.UTC), notice.Start.UTC())
	assert.Equal(t, time.Date(2019, time.December, 22, 18, 0, 0, 0, time.UTC), notice.End.UTC())
}

func TestConformanceAlertTextKeepsParagraphsAndLosesLineWrapping(t *testing.T) {
	assert.Contains(t, *getRecordedNotice(t).Instruction, "flooding based on current forecasts.\n\nYou should monitor")
}
