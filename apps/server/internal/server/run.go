package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"toran/server/internal/httpapi"
	"toran/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	errorReplyTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 25 * time.Second
	maxHeaderBytes    = 16 << 10
)

// gcPercent is twice Go's default. A request's data is short-lived and the live heap is small, so
// this saves a sixth to a third of a push's CPU time for about 40 MB at peak.
const gcPercent = 200

// Run serves requests, relays events and runs jobs until ctx ends. It then finishes the requests in progress.
func (s *Server) Run(ctx context.Context, listener net.Listener, redisOptions redis.Options) error {
	debug.SetGCPercent(gcPercent)
	httpServer := newHTTPServer(s.Handler, s.Logger)
	group, ctx := errgroup.WithContext(ctx)
	// The relay outlives ctx, so that the last requests' commits still reach the other instances.
	relayCtx, stopRelay := context.WithCancel(context.WithoutCancel(ctx))
	defer stopRelay()

	group.Go(func() error { return s.Events.Relay(relayCtx, redisOptions, s.Logger) })
	group.Go(func() error { return jobs.Run(ctx, redisOptions, s.Logger, s.ListJobs()) })
	group.Go(func() error {
		if err := httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		defer stopRelay()
		defer s.Sockets.Close()
		shutdownCtx, cancel := context.WithTimeout(relayCtx, shutdownTimeout)
		defer cancel()
		if err := httpServer.Shutdown(shutdownCtx); err != nil {
			return fmt.Errorf("finish requests in progress: %w", err)
		}
		return nil
	})
	return group.Wait()
}

// newHTTPServer bounds the time and the header memory that one client can take.
func newHTTPServer(handler http.Handler, logger *slog.Logger) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.RequestTimeout,
		// A request that has timed out still needs time for its error reply.
		WriteTimeout:   httpapi.RequestTimeout + errorReplyTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderBytes,
		ErrorLog:       slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
}
