package socket

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/gorilla/websocket"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/auth"
	"toran/server/internal/live"
)

// errTransport marks a routine loss of the connection.
var errTransport = errors.New("socket transport")

type connection struct {
	Dependencies
	socket      *websocket.Conn
	claims      auth.Claims
	sentVersion int64
}

// run serves the socket, and returns the reason to close it.
func (c *connection) run(ctx context.Context) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	firstMessages := make(chan []byte, 1)
	go func() {
		defer cancel()
		c.readMessages(firstMessages)
	}()
	if err := c.awaitToken(ctx, firstMessages); err != nil {
		return err
	}

	// Subscribe before the first read of the version, so that no commit falls between the two.
	events, unsubscribe := c.Events.Subscribe(c.claims.AccountID, c.claims.SessionID, live.EveryAccount)
	defer unsubscribe()
	heartbeats := time.NewTicker(c.HeartbeatInterval)
	defer heartbeats.Stop()

	_, err := c.refresh(ctx)
	for err == nil {
		select {
		case <-ctx.Done():
			err = ctx.Err()
		case event := <-events:
			err = c.handleEvent(ctx, event)
		case <-heartbeats.C:
			err = c.sendHeartbeat(ctx)
		}
	}
	return err
}

// readMessages passes on the first message and returns when the socket closes.
// TCP detects a dead peer when a heartbeat goes unacknowledged.
func (c *connection) readMessages(firstMessages chan<- []byte) {
	c.socket.SetReadLimit(maxMessageBytes)
	for isFirst := true; ; isFirst = false {
		_, message, err := c.socket.ReadMessage()
		if err != nil {
			return
		}
		if isFirst {
			firstMessages <- message
		}
	}
}

func (c *connection) awaitToken(ctx context.Context, firstMessages <-chan []byte) (err error) {
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(tokenTimeout):
		// Not unauthenticated: a slow network must not sign the user out.
		return fmt.Errorf("%w: no token within %s", errTransport, tokenTimeout)
	case message := <-firstMessages:
		var credentials struct {
			Token string `json:"token"`
		}
		if json.Unmarshal(message, &credentials) != nil {
			return apperror.New(api.ErrorCodeUnauthenticated, `the first message must be {"token": "…"}`)
		}
		c.claims, err = c.Auth.ParseToken(credentials.Token)
		return err
	}
}

func (c *connection) handleEvent(ctx context.Context, event live.Event) error {
	// A version number reveals no record, so it does not wait for the membership check.
	if err := c.sendVersion(event.AccountVersion); err != nil {
		return err
	}
	caller, err := c.refresh(ctx)
	if err != nil || !caller.HasPushToken {
		return err
	}
	reminders, err := c.Reminders.ClaimDue(ctx, *caller.Actor, caller.SessionID, event.ReminderKinds)
	if err != nil {
		return err
	}
	for _, reminder := range reminders {
		if err := c.send(api.SyncEvent{Type: api.SyncEventTypeReminder, Reminder: &reminder}); err != nil {
			return err
		}
	}
	return nil
}

func (c *connection) sendHeartbeat(ctx context.Context) error {
	if _, err := c.refresh(ctx); err != nil {
		return err
	}
	return c.send(api.SyncEvent{Type: api.SyncEventTypeHeartbeat})
}

// refresh checks the session and the membership, and announces a version that no event has carried.
func (c *connection) refresh(ctx context.Context) (auth.Caller, error) {
	caller, err := c.Auth.Authenticate(ctx, c.claims)
	if err != nil {
		return auth.Caller{}, err
	}
	if err := caller.RequireMember(); err != nil {
		return auth.Caller{}, err
	}
	return caller, c.sendVersion(caller.Actor.AccountVersion)
}

func (c *connection) sendVersion(version int64) error {
	if version <= c.sentVersion {
		return nil
	}
	c.sentVersion = version
	return c.send(api.SyncEvent{Type: api.SyncEventTypeVersion, AccountVersion: &version})
}

func (c *connection) send(event api.SyncEvent) error {
	if err := errors.Join(c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)), c.socket.WriteJSON(event)); err != nil {
		return fmt.Errorf("%w: %w", errTransport, err)
	}
	return nil
}
