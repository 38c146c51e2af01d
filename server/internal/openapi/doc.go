// Package openapi holds the types and routes that are generated from openapi.yaml, and validates values against its
// schemas.
package openapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
