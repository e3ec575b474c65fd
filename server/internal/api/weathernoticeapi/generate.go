// Package weathernoticeapi holds the generated Gin interface of the weather notice operations.
package weathernoticeapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package weathernoticeapi -include-tags weatherNotices ../../../api/openapi.yaml
