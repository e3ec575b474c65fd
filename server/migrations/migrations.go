// Package migrations embeds the goose SQL migrations.
package migrations

import "embed"

// Files holds one SQL file per schema version.
//
//go:embed *.sql
var Files embed.FS
