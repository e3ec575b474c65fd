// Package authapi holds the generated Gin interface of the auth operations.
package authapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package authapi -include-tags auth ../../../api/openapi.yaml
