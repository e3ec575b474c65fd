package app_test

import (
	"cmp"
	"net/http"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	openapi "sunslate.app/server/api"
)

// methodOrder creates records before other operations use them, and deletes them last.
var methodOrder = []string{http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodGet, http.MethodDelete}

// operation is one operation of the OpenAPI file.
type operation struct {
	*openapi3.Operation
	method   string
	path     string
	pathItem *openapi3.PathItem
}

func listOperations(t *testing.T) []operation {
	spec, err := openapi.Load()
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations = append(operations, operation{Operation: definition, method: method, path: path, pathItem: pathItem})
		}
	}
	slices.SortFunc(operations, func(first, second operation) int {
		return cmp.Or(slices.Index(methodOrder, first.method)-slices.Index(methodOrder, second.method), cmp.Compare(first.path, second.path))
	})
	return operations
}

func (o operation) listURLParameters() []*openapi3.Parameter {
	var parameters []*openapi3.Parameter
	for _, parameter := range slices.Concat(o.pathItem.Parameters, o.Parameters) {
		if parameter.Value.In != openapi3.ParameterInHeader {
			parameters = append(parameters, parameter.Value)
		}
	}
	return parameters
}

func (o operation) getJSONBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["application/json"].Schema.Value
}
