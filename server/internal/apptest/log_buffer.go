package apptest

import (
	"regexp"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const startupTimeout = 30 * time.Second

var listeningPattern = regexp.MustCompile(`listening.*(127\.0\.0\.1:\d+)`)

// LogBuffer collects a server's log. It can be read while the server writes to it.
type LogBuffer struct {
	mutex   sync.Mutex
	content strings.Builder
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.String()
}

// WaitForServerURL returns the loopback URL that the server logs once it listens.
func (b *LogBuffer) WaitForServerURL(t testing.TB) string {
	t.Helper()
	isListening := func() bool { return listeningPattern.MatchString(b.String()) }
	require.Eventually(t, isListening, startupTimeout, 10*time.Millisecond, "the server did not start")
	return "http://" + listeningPattern.FindStringSubmatch(b.String())[1]
}
