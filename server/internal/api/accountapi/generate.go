// Package accountapi holds the generated Gin interface of the account operations.
package accountapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package accountapi -include-tags account ../../../api/openapi.yaml
