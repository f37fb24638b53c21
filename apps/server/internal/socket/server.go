// Package socket serves the WebSocket that announces new versions and carries reminders.
package socket

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/auth"
	"toran/server/internal/live"
	"toran/server/internal/reminder"
)

const (
	// CloseUnauthenticated is the close code for an invalid token, or a session or membership that has ended.
	CloseUnauthenticated = 4401
	// DefaultHeartbeatInterval is below the idle timeout of common proxies and mobile networks.
	DefaultHeartbeatInterval = 25 * time.Second

	tokenTimeout    = 10 * time.Second
	writeTimeout    = 10 * time.Second
	maxMessageBytes = 2048
)

// Dependencies is what a socket calls.
type Dependencies struct {
	Logger            *slog.Logger
	Auth              *auth.Service
	Events            *live.Hub
	Reminders         *reminder.Service
	HeartbeatInterval time.Duration
}

// Server upgrades requests to sockets, and closes them all at shutdown.
type Server struct {
	Dependencies
	upgrader     websocket.Upgrader
	lifetime     context.Context
	closeSockets context.CancelFunc
	// openSockets is read-locked by each socket, so that Close can wait for them.
	openSockets sync.RWMutex
}

// NewServer returns a Server without sockets.
func NewServer(dependencies Dependencies) *Server {
	lifetime, closeSockets := context.WithCancel(context.Background())
	return &Server{Dependencies: dependencies, lifetime: lifetime, closeSockets: closeSockets, upgrader: websocket.Upgrader{
		HandshakeTimeout: writeTimeout,
		// Any origin is safe: the token comes in a message, never from a cookie.
		CheckOrigin: func(*http.Request) bool { return true },
		// Serve returns a handshake error instead, so that the reply has the API's error body.
		Error: func(http.ResponseWriter, *http.Request, int, error) {},
	}}
}

// Serve upgrades request and returns when the socket has closed. It fails only if the handshake does.
func (s *Server) Serve(writer http.ResponseWriter, request *http.Request) error {
	websocketConn, err := s.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return apperror.New(api.ErrorCodeInvalidRequest, "%v", err)
	}
	s.openSockets.RLock()
	defer s.openSockets.RUnlock()

	err = (&connection{Dependencies: s.Dependencies, socket: websocketConn}).run(s.lifetime)
	closeCode := getCloseCode(err)
	if closeCode == websocket.CloseInternalServerErr {
		s.Logger.Error("socket failed", "error", err)
	}
	closeMessage := websocket.FormatCloseMessage(closeCode, "")
	closeErr := websocketConn.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(time.Second))
	s.Logger.Debug("socket closed", "code", closeCode, "error", errors.Join(err, closeErr, websocketConn.Close()))
	return nil
}

// Close closes every socket and waits for them. The phones reconnect to another instance.
func (s *Server) Close() {
	s.closeSockets()
	s.openSockets.Lock()
	defer s.openSockets.Unlock()
}

func getCloseCode(err error) int {
	switch {
	case apperror.GetCode(err) == api.ErrorCodeUnauthenticated:
		return CloseUnauthenticated
	case errors.Is(err, errTransport), errors.Is(err, context.Canceled):
		return websocket.CloseGoingAway
	default:
		return websocket.CloseInternalServerErr
	}
}
