// Package capturesapi holds the generated Gin interface of the capture operations.
package capturesapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package capturesapi -include-tags captures ../../../api/openapi.yaml
