// Package billingapi holds the generated Gin interface of the billing operations.
package billingapi

//go:generate go tool oapi-codegen -config ../server.codegen.yaml -package billingapi -include-tags billing ../../../api/openapi.yaml
