// Package timezone loads IANA time zones by name.
package timezone

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The host may have no zone database.
)

// namePattern excludes the file paths that time.LoadLocation accepts and the app cannot use,
// such as "posix/Europe/Paris" and "localtime".
var namePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// zonesByName caches zones, because time.LoadLocation reads and parses a file on every call.
var zonesByName sync.Map

// Load returns the zone with the given IANA name.
func Load(name string) (*time.Location, error) {
	if zone, ok := zonesByName.Load(name); ok {
		return zone.(*time.Location), nil
	}
	if !namePattern.MatchString(name) || name == "Local" || name == "Factory" {
		return nil, fmt.Errorf("%q is not an IANA time zone name", name)
	}
	zone, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	zonesByName.Store(name, zone)
	return zone, nil
}
