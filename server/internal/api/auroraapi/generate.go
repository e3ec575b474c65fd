// Package auroraapi holds the generated Gin interface of the aurora operations.
package auroraapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package auroraapi -include-tags aurora ../../../api/openapi.yaml
