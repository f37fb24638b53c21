package httpapi

import (
	"net/http"
	"time"

	"github.com/labstack/echo/v4"
	"golang.org/x/sync/semaphore"

	"toran/server/api"
	"toran/server/internal/apperror"
)

const (
	megabyte            = 1 << 20
	defaultMaxBodyBytes = 64 << 10
	// maxInFlightBodyBytes bounds the memory of all large requests together.
	maxInFlightBodyBytes = 100 * megabyte
	inFlightRetryDelay   = 5 * time.Second
)

// limitBody refuses a body above maxBytes, and a large one that does not fit in inFlightBytes.
// A body within the default limit, such as one save, is never refused for other requests' sake.
func limitBody(maxBytes int64, inFlightBytes *semaphore.Weighted) echo.MiddlewareFunc {
	busyError := apperror.New(api.ErrorCodeRateLimited, "large requests in progress must not exceed %d bytes", maxInFlightBodyBytes)
	busyError.RetryAfter = inFlightRetryDelay

	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			request := c.Request()
			bodyBytes := request.ContentLength
			if bodyBytes < 0 {
				// A chunked body's length is unknown.
				bodyBytes = maxBytes
			}
			if bodyBytes > maxBytes {
				return &http.MaxBytesError{Limit: maxBytes}
			}
			if bodyBytes > defaultMaxBodyBytes {
				if !inFlightBytes.TryAcquire(bodyBytes) {
					return busyError
				}
				defer inFlightBytes.Release(bodyBytes)
			}
			request.Body = http.MaxBytesReader(c.Response(), request.Body, maxBytes)
			return next(c)
		}
	}
}
