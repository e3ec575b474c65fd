// Package preferenceapi holds the generated Gin interface of the preference operations.
package preferenceapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package preferenceapi -include-tags preference ../../../api/openapi.yaml
