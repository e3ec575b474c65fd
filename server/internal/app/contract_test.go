package app_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/apptest"
)

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

func TestRoutesMatchOpenAPIFile(t *testing.T) {
	var expected, actual []string
	for _, operation := range listOperations(t) {
		expected = append(expected, operation.method+" "+pathParameterPattern.ReplaceAllString(operation.path, ":$1"))
	}

	for _, route := range apptest.New(t).App.Router.Routes() {
		actual = append(actual, route.Method+" "+route.Path)
	}

	assert.ElementsMatch(t, expected, actual)
}

func TestSecuredOperationsRefuseAnonymousRequests(t *testing.T) {
	client := apptest.New(t).Anonymous()
	for _, operation := range listOperations(t) {
		require.NotNil(t, operation.Security, "%s must declare its security", operation.OperationID)
		if len(*operation.Security) > 0 {
			response := client.Send(operation.method, pathParameterPattern.ReplaceAllString(operation.path, "1"), nil)

			assert.Equal(t, http.StatusUnauthorized, response.Status, operation.OperationID)
		}
	}
}
