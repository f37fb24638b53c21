package httpapi

import (
	"strings"

	"github.com/labstack/echo/v4"

	"toran/server/internal/access"
	"toran/server/internal/auth"
)

const callerKey = "caller"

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
