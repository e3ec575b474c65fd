// Package calendarapi holds the generated Gin interface of the calendar operations.
package calendarapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package calendarapi -include-tags calendar ../../../api/openapi.yaml
