// Package api holds the types, server interface and client that are generated from openapi.yaml.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
