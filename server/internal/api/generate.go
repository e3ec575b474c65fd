// Package api holds the request and response types generated from the OpenAPI file.
// Each subpackage holds the generated Gin interface of one OpenAPI tag.
package api

//go:generate go tool oapi-codegen -config models.codegen.yaml ../../api/openapi.yaml
