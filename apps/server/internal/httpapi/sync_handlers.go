package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v4"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/booking"
)

func (h *handlers) PushMutations(c echo.Context) error {
	body, err := readBody(c)
	if err != nil {
		return err
	}
	result, err := h.Engine.Push(c.Request().Context(), getActor(c), body)
	if err != nil {
		return err
	}
	return c.JSON(getPushStatus(result), result)
}

// getPushStatus maps every rejection to 403, 409 or 422, the statuses on which a phone pushes the rest.
func getPushStatus(result api.PushResult) int {
	if result.Error == nil {
		return http.StatusOK
	}
	if status := apperror.GetStatus(result.Error.Code); status == http.StatusForbidden || status == http.StatusConflict {
		return status
	}
	return http.StatusUnprocessableEntity
}

func (h *handlers) PullChanges(c echo.Context, params api.PullChangesParams) error {
	page, err := h.Engine.Pull(c.Request().Context(), getActor(c), getOrDefault(params.Since, ""))
	if err != nil {
		return err
	}
	return c.JSONBlob(http.StatusOK, page)
}

func (h *handlers) ListBookingHistory(c echo.Context, id api.ID) error {
	entries, err := booking.ListHistory(c.Request().Context(), h.Engine, getActor(c), id)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, entries)
}
