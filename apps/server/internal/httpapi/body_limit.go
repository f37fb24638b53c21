package httpapi

import (
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"toran/server/api"
	"toran/server/internal/apperror"
)

const (
	megabyte            = 1 << 20
	defaultMaxBodyBytes = 64 << 10
	// maxInFlightBytes bounds the memory of all large bodies together.
	maxInFlightBytes = 100 * megabyte
	// maxUserInFlightBytes fits one import, one push and one PDF of the largest size.
	maxUserInFlightBytes = 20 * megabyte
	inFlightRetryDelay   = 5 * time.Second
)

// inFlightBodies counts the bytes of the large bodies in progress on this instance.
type inFlightBodies struct {
	mutex       sync.Mutex
	totalBytes  int64
	bytesByUser map[uuid.UUID]int64
}

func newInFlightBodies() *inFlightBodies {
	return &inFlightBodies{bytesByUser: map[uuid.UUID]int64{}}
}

// acquire returns a rate_limited error if bodyBytes would pass the limit of userID or of the instance.
func (b *inFlightBodies) acquire(userID uuid.UUID, bodyBytes int64) error {
	b.mutex.Lock()
	defer b.mutex.Unlock()

	if b.bytesByUser[userID]+bodyBytes > maxUserInFlightBytes || b.totalBytes+bodyBytes > maxInFlightBytes {
		limitError := apperror.New(api.ErrorCodeRateLimited,
			"large requests in progress must not exceed %d bytes for one user or %d in all", maxUserInFlightBytes, maxInFlightBytes)
		limitError.RetryAfter = inFlightRetryDelay
		return limitError
	}
	b.totalBytes += bodyBytes
	b.bytesByUser[userID] += bodyBytes
	return nil
}

func (b *inFlightBodies) release(userID uuid.UUID, bodyBytes int64) {
	b.mutex.Lock()
	defer b.mutex.Unlock()

	b.totalBytes -= bodyBytes
	b.bytesByUser[userID] -= bodyBytes
	if b.bytesByUser[userID] == 0 {
		delete(b.bytesByUser, userID)
	}
}

// limitBody refuses a body above maxBytes, and a large one that does not fit in inFlight.
// A body within the default limit, such as one save, is never refused because of other requests.
func limitBody(maxBytes int64, inFlight *inFlightBodies) echo.MiddlewareFunc {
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
				userID := getCaller(c).UserID
				if err := inFlight.acquire(userID, bodyBytes); err != nil {
					return err
				}
				defer inFlight.release(userID, bodyBytes)
			}
			request.Body = http.MaxBytesReader(c.Response(), request.Body, maxBytes)
			return next(c)
		}
	}
}
