// Package shootsapi holds the generated Gin interface of the shoots operations.
package shootsapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package shootsapi -include-tags shoots ../../../api/openapi.yaml
