package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v4"

	"toran/server/api"
)

func (h *handlers) CreateAccount(c echo.Context) error {
	body, err := decodeJSON[api.AccountCreation](c)
	if err != nil {
		return err
	}
	session, err := h.Auth.CreateAccount(c.Request().Context(), getCaller(c), body)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, session)
}

func (h *handlers) ListMemberships(c echo.Context) error {
	memberships, err := h.Auth.ListMemberships(c.Request().Context(), getCaller(c).UserID)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, memberships)
}

func (h *handlers) SwitchAccount(c echo.Context) error {
	body, err := decodeJSON[api.AccountSwitch](c)
	if err != nil {
		return err
	}
	session, err := h.Auth.SwitchAccount(c.Request().Context(), getCaller(c), body.AccountID)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, session)
}

func (h *handlers) Logout(c echo.Context) error {
	return h.RevokeDevice(c, getCaller(c).SessionID)
}

func (h *handlers) ListDevices(c echo.Context) error {
	devices, err := h.Auth.ListDevices(c.Request().Context(), getCaller(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, devices)
}

func (h *handlers) RevokeDevice(c echo.Context, id api.ID) error {
	if err := h.Auth.EndSession(c.Request().Context(), getCaller(c), id); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (h *handlers) RegisterPushToken(c echo.Context) error {
	body, err := decodeJSON[api.PushRegistration](c)
	if err != nil {
		return err
	}
	if err := h.Auth.RegisterPushToken(c.Request().Context(), getCaller(c), body.Token); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}
