package httpapi

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/labstack/echo/v4"
)

// RequestTimeout ends a handler's database work. It allows for the largest import or export.
const RequestTimeout = 2 * time.Minute

// logRequest logs the route's pattern and never the URL, whose query can hold a sign-in token.
func (h *handlers) logRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		startedAt, requestID := time.Now(), rand.Text()
		c.Response().Header().Set(echo.HeaderXRequestID, requestID)
		err := next(c)
		if err != nil {
			c.Error(err)
		}

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request().Method),
			slog.String("route", c.Path()),
			slog.Int("status", c.Response().Status),
			slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
		}
		if err != nil && isServerFault(c, err) {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", err.Error()))
		}
		h.Logger.LogAttrs(c.Request().Context(), level, "request", attributes...)
		return nil
	}
}

func setSecurityHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		header := c.Response().Header()
		header.Set(echo.HeaderCacheControl, "no-store")
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		header.Set(echo.HeaderStrictTransportSecurity, "max-age=31536000")
		return next(c)
	}
}

func recoverPanic(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) (err error) {
		defer func() {
			if value := recover(); value != nil {
				err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
			}
		}()
		return next(c)
	}
}

func limitDuration(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		request := c.Request()
		ctx, cancel := context.WithTimeout(request.Context(), RequestTimeout)
		defer cancel()
		c.SetRequest(request.WithContext(ctx))
		defer c.SetRequest(request)
		return next(c)
	}
}
