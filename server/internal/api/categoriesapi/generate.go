// Package categoriesapi holds the generated Gin interface of the categories operations.
package categoriesapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package categoriesapi -include-tags categories ../../../api/openapi.yaml
