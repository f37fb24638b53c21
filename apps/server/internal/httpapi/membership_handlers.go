package httpapi

import (
	"context"
	"net/http"

	"github.com/labstack/echo/v4"

	"toran/server/api"
	"toran/server/internal/account"
	"toran/server/internal/team"
)

func (h *handlers) LeaveAccount(c echo.Context) error {
	if err := team.Leave(c.Request().Context(), h.Engine, getActor(c)); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (h *handlers) DeleteAccount(c echo.Context) error {
	body, err := decodeJSON[api.AccountDeletion](c)
	if err != nil {
		return err
	}
	ctx, actor := c.Request().Context(), getActor(c)
	if err := account.Delete(ctx, h.Engine, actor, body.Name); err != nil {
		return err
	}
	// The request cannot be retried once the rows are deleted, so a disconnect must not cancel this.
	if err := h.Files.DeleteAccount(context.WithoutCancel(ctx), actor.AccountID); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}
