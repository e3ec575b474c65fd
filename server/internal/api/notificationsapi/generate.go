// Package notificationsapi holds the generated Gin interface of the notifications operations.
package notificationsapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package notificationsapi -include-tags notifications ../../../api/openapi.yaml
