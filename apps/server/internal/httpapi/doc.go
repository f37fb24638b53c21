// Package httpapi serves the routes of the OpenAPI document. It is the only package that imports Echo:
// a handler decodes, calls one function of a subject's package, and encodes.
package httpapi
