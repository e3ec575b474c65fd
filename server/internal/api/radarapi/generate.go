// Package radarapi holds the generated Gin interface of the radar operations.
package radarapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package radarapi -include-tags radar ../../../api/openapi.yaml
