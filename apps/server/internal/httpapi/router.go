package httpapi

import (
	"compress/gzip"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"

	"github.com/klauspost/compress/gzhttp"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"toran/server/internal/auth"
	"toran/server/internal/clock"
	"toran/server/internal/filestore"
	"toran/server/internal/live"
	"toran/server/internal/reminder"
	"toran/server/internal/socket"
	"toran/server/internal/sync"
)

// Settings are the operator's choices that the HTTP layer applies.
type Settings struct {
	SupportURL             string
	AuthRateLimitPerMinute int
	// TrustedProxies are the only peers whose X-Forwarded-For header is read.
	TrustedProxies []netip.Prefix
}

// Dependencies is what the handlers call.
type Dependencies struct {
	Settings  Settings
	Logger    *slog.Logger
	DB        *gorm.DB
	Clock     clock.Clock
	Events    *live.Hub
	Auth      *auth.Service
	Reminders *reminder.Service
	Sockets   *socket.Server
	Engine    *sync.Engine
	Files     filestore.Store
}

type handlers struct {
	Dependencies
}

// NewHandler returns the handler for every route of the OpenAPI document.
func NewHandler(dependencies Dependencies) (http.Handler, error) {
	h := &handlers{Dependencies: dependencies}
	operationMiddlewares, err := h.buildOperationMiddlewares()
	if err != nil {
		return nil, err
	}

	router := echo.New()
	router.IPExtractor = buildIPExtractor(h.Settings.TrustedProxies)
	router.HTTPErrorHandler = h.writeError
	router.Use(h.logRequest, setSecurityHeaders, recoverPanic)
	RegisterHandlersWithOptions(router, h, RegisterHandlersOptions{OperationMiddlewares: operationMiddlewares})

	compress, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{echo.MIMEApplicationJSON}),
		gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.EnableZstd(false),
	)
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return compress(router), nil
}
