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

// getBodySchema returns nil for an operation without a body.
func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil {
		return nil
	}
	content := o.RequestBody.Value.Content
	return cmp.Or(content["application/json"], content["multipart/form-data"]).Schema.Value
}

func (o operation) hasMultipartBody() bool {
	return o.RequestBody != nil && o.RequestBody.Value.Content["multipart/form-data"] != nil
}
