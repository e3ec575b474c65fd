// Package placeapi holds the generated Gin interface of the place search operations.
package placeapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package placeapi -include-tags places ../../../api/openapi.yaml
