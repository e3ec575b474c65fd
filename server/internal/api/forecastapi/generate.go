// Package forecastapi holds the generated Gin interface of the forecast operations.
package forecastapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package forecastapi -include-tags forecast ../../../api/openapi.yaml
