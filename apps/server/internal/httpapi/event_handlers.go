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
