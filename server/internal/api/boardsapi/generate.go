// Package boardsapi holds the generated Gin interface of the boards operations.
package boardsapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package boardsapi -include-tags boards ../../../api/openapi.yaml
