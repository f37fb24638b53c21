package apitest

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"toran/server/api"
)

// EventTimeout is below the heartbeat interval, so that a test cannot pass on a heartbeat's catch-up.
const EventTimeout = 15 * time.Second

// Socket is an open connection to /sync/events.
type Socket struct {
	t          testing.TB
	connection *websocket.Conn
}

// OpenSocket connects and sends the client's token. The socket closes when the test ends.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.baseURL, "http", "ws", 1)+"/sync/events", nil)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { require.NoError(c.t, connection.Close()) })
	require.NoError(c.t, connection.WriteJSON(map[string]string{"token": c.Session.Token}))
	return &Socket{t: c.t, connection: connection}
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent() api.SyncEvent {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(EventTimeout)))
	var event api.SyncEvent
	require.NoError(s.t, s.connection.ReadJSON(&event))
	return event
}

// ReadCloseCode discards events until the server closes the socket, and returns the close code.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(EventTimeout)))
	for {
		_, _, err := s.connection.ReadMessage()
		if closeError, ok := errors.AsType[*websocket.CloseError](err); ok {
			return closeError.Code
		}
		require.NoError(s.t, err)
	}
}
