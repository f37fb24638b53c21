package httpapi

import (
	"errors"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v4"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/schema"
)

// validateRequest checks a request's parameters against route, and its body unless isBodyExcluded.
func validateRequest(route *routers.Route, isBodyExcluded bool) echo.MiddlewareFunc {
	options := &openapi3filter.Options{
		ExcludeRequestBody:  isBodyExcluded,
		SkipSettingDefaults: true,
		SchemaValidationOptions: []openapi3.SchemaValidationOption{
			openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateID)),
		},
	}
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			if err := validateQueryText(c); err != nil {
				return err
			}
			pathParams := map[string]string{}
			for _, name := range c.ParamNames() {
				pathParams[name] = c.Param(name)
			}
			err := openapi3filter.ValidateRequest(c.Request().Context(), &openapi3filter.RequestValidationInput{
				Request: c.Request(), PathParams: pathParams, Route: route, Options: options,
			})
			if err != nil {
				return describeValidationError(err)
			}
			return next(c)
		}
	}
}

func validateID(text string) error {
	_, err := schema.ParseID(text)
	return err
}

// validateQueryText refuses the text that PostgreSQL cannot store or compare.
func validateQueryText(c echo.Context) error {
	for name, values := range c.QueryParams() {
		for _, value := range values {
			if strings.ContainsRune(value, 0) || !utf8.ValidString(value) {
				return apperror.NewInvalidField(name, "%q must be UTF-8 text without NUL", name)
			}
		}
	}
	return nil
}

// describeValidationError replaces the validator's text, which holds the schema and the value.
func describeValidationError(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return sizeError
	}
	requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err)
	if !isRequestError {
		return err
	}
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	switch {
	case requestError.Parameter != nil && isSchemaError:
		return apperror.NewInvalidField(requestError.Parameter.Name, "%s: %s", requestError.Parameter.Name, schemaError.Reason)
	case requestError.Parameter != nil:
		return apperror.NewInvalidField(requestError.Parameter.Name, "%s is missing or malformed", requestError.Parameter.Name)
	case isSchemaError && len(schemaError.JSONPointer()) > 0:
		field := strings.Join(schemaError.JSONPointer(), ".")
		return apperror.NewInvalidField(field, "%s: %s", field, schemaError.Reason)
	case isSchemaError:
		return apperror.New(api.ErrorCodeInvalidField, "body: %s", schemaError.Reason)
	default:
		return apperror.New(api.ErrorCodeInvalidRequest, "the body must be well-formed JSON, sent as application/json")
	}
}
