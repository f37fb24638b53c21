package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v4"

	"toran/server/internal/team"
)

func (h *handlers) LeaveAccount(c echo.Context) error {
	if err := team.Leave(c.Request().Context(), h.Engine, getActor(c)); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}
