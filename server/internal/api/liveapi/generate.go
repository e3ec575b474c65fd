// Package liveapi holds the generated Gin interface of the live operations.
package liveapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package liveapi -include-tags live ../../../api/openapi.yaml
