package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v4"
)

func (h *handlers) OpenEventSocket(c echo.Context) error {
	if err := h.Sockets.Serve(c.Response(), c.Request()); err != nil {
		return err
	}
	// The handshake bypassed Echo's response, from which the request log takes the status.
	c.Response().Status = http.StatusSwitchingProtocols
	return nil
}

func (h *handlers) ListReminders(c echo.Context) error {
	reminders, err := h.Reminders.ListNext(c.Request().Context(), getActor(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, reminders)
}
