// Package api embeds the OpenAPI document, from which the server's and the app's types are generated.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config types.codegen.yaml openapi.yaml
//go:generate go tool oapi-codegen -config server.codegen.yaml openapi.yaml

// Document is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte
