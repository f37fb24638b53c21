package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v4"

	"toran/server/api"
	"toran/server/internal/auth"
)

func (h *handlers) RequestOtp(c echo.Context) error {
	body, err := decodeJSON[api.OtpRequest](c)
	if err != nil {
		return err
	}
	if err := h.Auth.RequestCode(c.Request().Context(), body.Phone, getOrDefault(body.Language, api.LanguageEn)); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (h *handlers) VerifyOtp(c echo.Context) error {
	body, err := decodeJSON[api.OtpVerification](c)
	if err != nil {
		return err
	}
	session, err := h.Auth.VerifyCode(c.Request().Context(), body.Phone, body.Code, getOrDefault(body.DeviceName, ""))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, session)
}

func (h *handlers) RequestLink(c echo.Context) error {
	body, err := decodeJSON[api.LinkRequest](c)
	if err != nil {
		return err
	}
	if err := h.Auth.RequestLink(c.Request().Context(), body.Email, getOrDefault(body.Language, api.LanguageEn)); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (h *handlers) GetLinkPage(c echo.Context, params api.GetLinkPageParams) error {
	page, err := auth.RenderLinkPage(params.Token, getOrDefault(params.Language, api.LanguageEn))
	if err != nil {
		return err
	}
	header := c.Response().Header()
	header.Set(echo.HeaderContentSecurityPolicy, "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	header.Set(echo.HeaderReferrerPolicy, "no-referrer")
	return c.HTML(http.StatusOK, page)
}

func (h *handlers) VerifyLink(c echo.Context) error {
	body, err := decodeJSON[api.LinkVerification](c)
	if err != nil {
		return err
	}
	session, err := h.Auth.VerifyLink(c.Request().Context(), body.Token, getOrDefault(body.DeviceName, ""))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, session)
}
