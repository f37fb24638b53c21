package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/live"
)

// ListDevices returns the caller's unexpired sessions, most recently used first.
func (s *Service) ListDevices(ctx context.Context, caller Caller) ([]api.Device, error) {
	devices := []api.Device{}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT id, device_name AS name, last_used_at, id = ? AS is_current FROM sessions
		WHERE user_id = ? AND last_used_at > ? ORDER BY is_current DESC, last_used_at DESC`,
		caller.SessionID, caller.UserID, s.Clock.Now().Add(-sessionLifetime)).Scan(&devices).Error
	if err != nil {
		return nil, fmt.Errorf("list sessions: %w", err)
	}
	return devices, nil
}

// EndSession deletes one of the caller's sessions and closes its sockets.
func (s *Service) EndSession(ctx context.Context, caller Caller, sessionID uuid.UUID) error {
	result := s.DB.WithContext(ctx).Exec(`DELETE FROM sessions WHERE id = ? AND user_id = ?`, sessionID, caller.UserID)
	if result.Error != nil {
		return fmt.Errorf("delete session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(api.ErrorCodeNotFound, "the user has no device %s", sessionID)
	}
	s.Events.Publish(live.Event{Topic: sessionID})
	return nil
}

// RegisterPushToken subscribes the caller's session to reminders.
func (s *Service) RegisterPushToken(ctx context.Context, caller Caller, pushToken string) error {
	err := s.DB.WithContext(ctx).Exec(`UPDATE sessions SET push_token = ? WHERE id = ?`, pushToken, caller.SessionID).Error
	if err != nil {
		return fmt.Errorf("store push token: %w", err)
	}
	return nil
}
