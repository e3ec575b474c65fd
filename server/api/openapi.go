// Package openapi embeds the API contract.
package openapi

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var document []byte

var parseOnce = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(document)
})

// Load returns the parsed contract. Callers share the result and must not modify it.
func Load() (*openapi3.T, error) {
	return parseOnce()
}
