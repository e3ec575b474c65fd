// Package tideapi holds the generated Gin interface of the tide operations.
package tideapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package tideapi -include-tags tides ../../../api/openapi.yaml
