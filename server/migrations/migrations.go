// Package migrations embeds the schema migrations that golang-migrate applies.
package migrations

import "embed"

// Files holds an up and a down file for each schema version.
//
//go:embed *.sql
var Files embed.FS
