package router

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	openapi "sunslate.app/server/api"
	"sunslate.app/server/internal/apperror"
)

const (
	defaultMaxBodyBytes = 64 << 10
	operationKey        = "router.operation"
)

var errUnknownRoute = apperror.NotFound("This address does not exist.")

// operation holds the settings that the middleware reads from one OpenAPI operation.
type operation struct {
	route *routers.Route
	// isPublic is set by an explicit `security: []`.
	isPublic bool
	// isRateLimited is set by the extension x-rate-limited.
	isRateLimited bool
	// isCompressed is set by the extension x-gzip.
	isCompressed bool
	// maxBodyBytes is set by the extension x-max-body-bytes.
	maxBodyBytes int64
	// fileFields names the parts of a multipart body that are not text.
	fileFields []string
}

type routeKey struct {
	method  string
	ginPath string
}

func loadOperations() (map[routeKey]*operation, error) {
	spec, err := openapi.Load()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI file: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[routeKey]*operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			operations[routeKey{method, toGinPath.Replace(path)}] = newOperation(route)
		}
	}
	return operations, nil
}

func newOperation(route *routers.Route) *operation {
	security, extensions := route.Operation.Security, route.Operation.Extensions
	result := &operation{
		route:         route,
		isPublic:      security != nil && len(*security) == 0,
		isRateLimited: extensions["x-rate-limited"] == true,
		isCompressed:  extensions["x-gzip"] == true,
		maxBodyBytes:  defaultMaxBodyBytes,
		fileFields:    listFileFields(route.Operation.RequestBody),
	}
	if maxBodyBytes, ok := extensions["x-max-body-bytes"].(float64); ok {
		result.maxBodyBytes = int64(maxBodyBytes)
	}
	return result
}

func listFileFields(body *openapi3.RequestBodyRef) []string {
	if body == nil {
		return nil
	}
	var names []string
	for _, mediaType := range body.Value.Content {
		for name, property := range mediaType.Schema.Value.Properties {
			if property.Value.Format == "binary" {
				names = append(names, name)
			}
		}
	}
	return names
}

// matchOperation refuses any route that the OpenAPI file lacks, so none can skip authentication.
func matchOperation(operations map[routeKey]*operation) gin.HandlerFunc {
	return func(c *gin.Context) {
		matched, ok := operations[routeKey{c.Request.Method, c.FullPath()}]
		if !ok {
			writeError(c, errUnknownRoute)
			return
		}
		c.Set(operationKey, matched)
	}
}

func getOperation(c *gin.Context) *operation {
	return c.MustGet(operationKey).(*operation)
}
