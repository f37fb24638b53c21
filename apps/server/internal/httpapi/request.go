package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"

	"github.com/labstack/echo/v4"

	"toran/server/api"
	"toran/server/internal/apperror"
)

// readBody returns the request's body, up to the operation's limit.
func readBody(c echo.Context) ([]byte, error) {
	body, err := io.ReadAll(c.Request().Body)
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, sizeError
	}
	if err != nil {
		return nil, apperror.New(api.ErrorCodeInvalidRequest, "the body could not be read: %v", err)
	}
	return body, nil
}

// decodeJSON decodes a body that validateRequest has checked.
func decodeJSON[Body any](c echo.Context) (Body, error) {
	var decoded Body
	body, err := readBody(c)
	if err != nil {
		return decoded, err
	}
	// Remove escaped backslashes first, so that the six characters \u0000 in a user's text do not match.
	if bytes.Contains(bytes.ReplaceAll(body, []byte(`\\`), nil), []byte(`\u0000`)) {
		return decoded, apperror.New(api.ErrorCodeInvalidField, "text must not hold the NUL character")
	}
	if err := json.Unmarshal(body, &decoded); err != nil {
		return decoded, apperror.New(api.ErrorCodeInvalidRequest, "the body could not be decoded: %v", err)
	}
	return decoded, nil
}

// getOrDefault returns an optional field's value, or fallback when the field is absent.
func getOrDefault[Value any](field *Value, fallback Value) Value {
	if field == nil {
		return fallback
	}
	return *field
}
