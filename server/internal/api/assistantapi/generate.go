// Package assistantapi holds the generated Gin interface of the assistant operations.
package assistantapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package assistantapi -include-tags assistant ../../../api/openapi.yaml
