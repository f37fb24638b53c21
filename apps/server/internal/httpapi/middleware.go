package httpapi

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"runtime/debug"
	"strings"
	"time"

	"github.com/labstack/echo/v4"

	"toran/server/internal/access"
	"toran/server/internal/auth"
)

const (
	// RequestTimeout ends a handler's database work. It allows for the largest import or export.
	RequestTimeout = 2 * time.Minute

	callerKey = "caller"
)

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

func (h *handlers) authenticate(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		claims, err := h.Auth.ParseToken(getBearerToken(c))
		if err != nil {
			return err
		}
		caller, err := h.Auth.Authenticate(c.Request().Context(), claims)
		if err != nil {
			return err
		}
		c.Set(callerKey, caller)
		return next(c)
	}
}

// getBearerToken returns "" unless the Authorization header has the scheme Bearer, in any letter case.
func getBearerToken(c echo.Context) string {
	scheme, token, _ := strings.Cut(c.Request().Header.Get(echo.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func requireMember(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		if err := getCaller(c).RequireMember(); err != nil {
			return err
		}
		return next(c)
	}
}

// getCaller returns the signed-in user of a route that is not public.
func getCaller(c echo.Context) auth.Caller {
	caller, _ := c.Get(callerKey).(auth.Caller)
	return caller
}

// getActor returns the active member of a route that is neither public nor one of userOperations.
func getActor(c echo.Context) access.Actor {
	return *getCaller(c).Actor
}
