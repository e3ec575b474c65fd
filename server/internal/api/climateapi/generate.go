// Package climateapi holds the generated Gin interface of the climate operations.
package climateapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package climateapi -include-tags climate ../../../api/openapi.yaml
