// Package locationapi holds the generated Gin interface of the location operations.
package locationapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package locationapi -include-tags location ../../../api/openapi.yaml
