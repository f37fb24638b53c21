package httpapi

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v4"

	"toran/server/api"
)

// largeBodyLimits names the operations whose handlers parse and check their own body.
var largeBodyLimits = map[string]int64{
	"pushMutations":  5 * megabyte,
	"uploadDocument": 5 * megabyte,
	"previewImport":  10 * megabyte,
	"importBookings": 10 * megabyte,
}

// userOperations need a session but no membership, so that a user without one can create or join an account.
var userOperations = map[string]bool{
	"createAccount":     true,
	"listMemberships":   true,
	"switchAccount":     true,
	"logout":            true,
	"listDevices":       true,
	"revokeDevice":      true,
	"registerPushToken": true,
}

// buildOperationMiddlewares derives each operation's checks from the OpenAPI document, keyed by operationId.
func (h *handlers) buildOperationMiddlewares() (map[string][]echo.MiddlewareFunc, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	// The chain authenticates by itself. With a security scheme the validator would buffer every body.
	document.Security = nil
	limitRate := buildRateLimiter(h.Settings.AuthRateLimitPerMinute)
	inFlight := newInFlightBodies()
	middlewares := map[string][]echo.MiddlewareFunc{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation}
			middlewares[operation.OperationID] = h.buildRouteMiddlewares(route, limitRate, inFlight)
		}
	}
	return middlewares, nil
}

// buildRouteMiddlewares authenticates before it reads the body, so that anonymous clients cannot fill the memory.
func (h *handlers) buildRouteMiddlewares(
	route *routers.Route, limitRate echo.MiddlewareFunc, inFlight *inFlightBodies,
) []echo.MiddlewareFunc {
	var chain []echo.MiddlewareFunc
	operationID := route.Operation.OperationID
	if operationID != "openEventSocket" {
		chain = append(chain, limitDuration)
	}

	isPublic := route.Operation.Security != nil && len(*route.Operation.Security) == 0
	switch {
	case isPublic && route.Method == http.MethodPost && strings.HasPrefix(route.Path, "/auth/"):
		chain = append(chain, limitRate)
	case userOperations[operationID]:
		chain = append(chain, h.authenticate)
	case !isPublic:
		chain = append(chain, h.authenticate, requireMember)
	}

	maxBodyBytes, hasLargeBody := largeBodyLimits[operationID]
	if !hasLargeBody {
		maxBodyBytes = defaultMaxBodyBytes
	}
	return append(chain, limitBody(maxBodyBytes, inFlight), validateRequest(route, hasLargeBody))
}
