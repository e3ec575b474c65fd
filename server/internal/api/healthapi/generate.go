// Package healthapi holds the generated Gin interface of the health operations.
package healthapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package healthapi -include-tags health ../../../api/openapi.yaml
