package server

import (
	"bufio"
	"io"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// pipeListener yields in-memory connections, whose deadlines follow synctest's clock.
type pipeListener chan net.Conn

func (l pipeListener) Accept() (net.Conn, error) {
	if connection, isOpen := <-l; isOpen {
		return connection, nil
	}
	return nil, net.ErrClosed
}

func (l pipeListener) Close() error {
	close(l)
	return nil
}

func (pipeListener) Addr() net.Addr { return &net.TCPAddr{} }

// sendRequest writes text to a new server. The returned channel closes when the server closes the connection.
func sendRequest(t *testing.T, text string) (client net.Conn, closed chan struct{}) {
	client, connection := net.Pipe()
	listener, closed := make(pipeListener, 1), make(chan struct{})
	listener <- connection
	httpServer := newHTTPServer(http.NotFoundHandler(), slog.New(slog.DiscardHandler))
	httpServer.ConnState = func(_ net.Conn, state http.ConnState) {
		if state == http.StateClosed {
			close(closed)
		}
	}
	go func() { assert.ErrorIs(t, httpServer.Serve(listener), http.ErrServerClosed) }()
	go func() {
		// The server stops reading an oversized request.
		if _, err := io.WriteString(client, text); err != nil {
			assert.ErrorIs(t, err, io.ErrClosedPipe)
		}
	}()
	t.Cleanup(func() {
		<-closed
		assert.NoError(t, httpServer.Close())
	})
	return client, closed
}

func TestServerDisconnectsAClientThatStopsSending(t *testing.T) {
	for name, testCase := range map[string]struct {
		request  string
		expected time.Duration
	}{
		"in the headers":   {"GET / HTTP/1.1\r\nHost: toran\r\n", 10 * time.Second},
		"in the body":      {"POST / HTTP/1.1\r\nHost: toran\r\nContent-Length: 2\r\n\r\n{", 2 * time.Minute},
		"between requests": {"GET / HTTP/1.1\r\nHost: toran\r\n\r\n", 2 * time.Minute},
	} {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				startedAt := time.Now()
				client, _ := sendRequest(t, testCase.request)

				_, err := io.ReadAll(client)

				require.NoError(t, err)
				assert.WithinDuration(t, startedAt.Add(testCase.expected), time.Now(), time.Second)
			})
		})
	}
}

func TestServerDisconnectsAClientThatReadsNoReply(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()
		_, closed := sendRequest(t, "GET / HTTP/1.1\r\nHost: toran\r\n\r\n")

		<-closed

		assert.Equal(t, 130*time.Second, time.Since(startedAt))
	})
}

func TestServerRefusesOversizedHeaders(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, _ := sendRequest(t, "GET / HTTP/1.1\r\nHost: toran\r\nCookie: "+strings.Repeat("a", 32<<10)+"\r\n\r\n")

		statusLine, err := bufio.NewReader(client).ReadString('\n')

		require.NoError(t, err)
		assert.Equal(t, "HTTP/1.1 431 Request Header Fields Too Large\r\n", statusLine)
	})
}
