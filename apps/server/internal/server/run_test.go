package server_test

import (
	"context"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"toran/server/api"
	"toran/server/internal/apitest"
)

func TestShutdownFinishesARequestInProgress(t *testing.T) {
	s := apitest.NewServer(t)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	redisOptions := redis.Options{Addr: miniredis.RunT(t).Addr()}
	ctx, stop := context.WithCancel(t.Context())
	s.Handler = http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		stop()
		assert.Eventually(t, func() bool { return listener.(*net.TCPListener).SetDeadline(time.Time{}) != nil },
			apitest.EventTimeout, time.Millisecond, "shutdown closes the listener")
		assert.NoError(t, request.Context().Err())
		writer.WriteHeader(http.StatusNoContent)
	})
	var process errgroup.Group
	process.Go(func() error { return s.Run(ctx, listener, redisOptions) })

	response := apitest.NewClient(t, "http://"+listener.Addr().String(), api.Session{}).Get("/")

	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.NoError(t, process.Wait())
}
