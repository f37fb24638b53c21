package httpapi

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/stretchr/testify/assert"
)

func TestHandlerIsCancelledAfterTwoMinutesWithStatus503(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		c := echo.New().NewContext(httptest.NewRequest(http.MethodGet, "/", nil), httptest.NewRecorder())
		startedAt := time.Now()

		status, _ := classifyError(c, limitDuration(func(c echo.Context) error {
			<-c.Request().Context().Done()
			return c.Request().Context().Err()
		})(c))

		assert.Equal(t, 2*time.Minute, time.Since(startedAt))
		assert.Equal(t, http.StatusServiceUnavailable, status)
	})
}
