package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"toran/server/internal/httpapi"
	"toran/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 25 * time.Second
	maxHeaderBytes    = 16 << 10
)

// Run serves requests, relays events and runs jobs until ctx ends. It then finishes the requests in progress.
func (s *Server) Run(ctx context.Context, listener net.Listener, redisOptions redis.Options) error {
	httpServer := &http.Server{
		Handler:           s.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.RequestTimeout,
		WriteTimeout:      httpapi.RequestTimeout + readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(s.Logger.Handler(), slog.LevelWarn),
	}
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
