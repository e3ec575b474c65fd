package timezone_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/timezone"
)

func TestLoadAcceptsIANANames(t *testing.T) {
	for _, name := range []string{"UTC", "Europe/Oslo", "America/Argentina/Buenos_Aires", "America/Port-au-Prince", "Etc/GMT+12", "Asia/Calcutta"} {
		zone, err := timezone.Load(name)

		require.NoError(t, err)
		assert.Equal(t, name, zone.String())
	}
}

func TestLoadRejectsOtherNames(t *testing.T) {
	for _, name := range []string{"", "Local", "localtime", "Factory", "Europe", "Europe//Oslo", "posix/Europe/Oslo", "../UTC", "Mars/Olympus", "+02:00"} {
		_, err := timezone.Load(name)

		assert.Error(t, err, name)
	}
}
