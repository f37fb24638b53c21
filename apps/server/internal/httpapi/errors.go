package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/labstack/echo/v4"

	"toran/server/api"
	"toran/server/internal/apperror"
)

// statusClientClosedRequest is logged when the client left before the reply, as nginx does.
const statusClientClosedRequest = 499

func (h *handlers) writeError(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	status, appError := classifyError(c, err)
	if appError.RetryAfter > 0 {
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	if writeErr := c.JSON(status, api.ErrorBody{Error: appError.ToAPI()}); writeErr != nil {
		h.Logger.DebugContext(c.Request().Context(), "error reply was not delivered", "error", writeErr)
	}
}

func isServerFault(c echo.Context, err error) bool {
	status, _ := classifyError(c, err)
	return status >= http.StatusInternalServerError
}

// classifyError returns the status and the client's view of err. An unexpected error's text stays in the log.
func classifyError(c echo.Context, err error) (int, *apperror.Error) {
	if appError, ok := apperror.From(err); ok {
		return apperror.GetStatus(appError.Code), appError
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		code := api.ErrorCodeFileTooLarge
		if strings.HasPrefix(c.Request().Header.Get(echo.HeaderContentType), echo.MIMEApplicationJSON) {
			code = api.ErrorCodeLimitExceeded
		}
		return http.StatusRequestEntityTooLarge, apperror.New(code, "the body must not exceed %d bytes", sizeError.Limit)
	}
	if httpError, ok := errors.AsType[*echo.HTTPError](err); ok {
		code := api.ErrorCodeInvalidRequest
		if httpError.Code == http.StatusNotFound {
			code = api.ErrorCodeNotFound
		}
		return httpError.Code, apperror.New(code, "%v", httpError.Message)
	}
	if c.Request().Context().Err() != nil {
		return statusClientClosedRequest, apperror.New(api.ErrorCodeUnavailable, "the request was cancelled")
	}
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return http.StatusServiceUnavailable, apperror.New(api.ErrorCodeUnavailable, "the database is unreachable")
	}
	if errors.Is(err, context.DeadlineExceeded) {
		return http.StatusServiceUnavailable, apperror.New(api.ErrorCodeUnavailable, "the request took more than %s", RequestTimeout)
	}
	return http.StatusInternalServerError, apperror.New(api.ErrorCodeInternal, "internal error; see the server log")
}
