package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/labstack/echo/v4"

	"toran/server/api"
	"toran/server/internal/apperror"
)

const readinessTimeout = 3 * time.Second

func (h *handlers) GetHealth(c echo.Context) error {
	return c.NoContent(http.StatusNoContent)
}

// GetReadiness leaves Redis out: bookings and sync work without it.
func (h *handlers) GetReadiness(c echo.Context) error {
	ctx, cancel := context.WithTimeout(c.Request().Context(), readinessTimeout)
	defer cancel()
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return fmt.Errorf("%w: %w", apperror.New(api.ErrorCodeUnavailable, "PostgreSQL does not answer"), err)
	}
	return c.NoContent(http.StatusNoContent)
}

func (h *handlers) GetClientConfig(c echo.Context) error {
	clientConfig := api.ClientConfig{IsSmsEnabled: h.Auth.IsSMSEnabled()}
	if h.Settings.SupportURL != "" {
		clientConfig.SupportURL = &h.Settings.SupportURL
	}
	return c.JSON(http.StatusOK, clientConfig)
}
