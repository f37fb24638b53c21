package auth

import (
	"context"
	"fmt"
	"time"

	"toran/server/api"
	"toran/server/internal/apperror"
)

const (
	maxRequestsPerWindow = 5
	requestWindow        = 30 * time.Minute
)

// saveChallenge replaces the recipient's code or link, unless the recipient is over the request limit.
// One statement counts and replaces, so that concurrent requests cannot pass the limit.
func (s *Service) saveChallenge(ctx context.Context, recipient, secretHash string, lifetime time.Duration) error {
	now := s.Clock.Now()
	result := s.DB.WithContext(ctx).Exec(`
		INSERT INTO sign_in_challenges AS stored (recipient, secret_hash, expires_at, request_count, window_ends_at)
		VALUES (@recipient, @secretHash, @expiresAt, 1, @windowEndsAt)
		ON CONFLICT (recipient) DO UPDATE SET
			secret_hash = excluded.secret_hash,
			expires_at = excluded.expires_at,
			attempt_count = 0,
			request_count = CASE WHEN stored.window_ends_at > @now THEN stored.request_count + 1 ELSE 1 END,
			window_ends_at = CASE WHEN stored.window_ends_at > @now
				THEN stored.window_ends_at ELSE excluded.window_ends_at END
		WHERE stored.window_ends_at <= @now OR stored.request_count < @maxRequests`,
		map[string]any{
			"recipient":    recipient,
			"secretHash":   secretHash,
			"expiresAt":    now.Add(lifetime),
			"windowEndsAt": now.Add(requestWindow),
			"now":          now,
			"maxRequests":  maxRequestsPerWindow,
		})
	if result.Error != nil {
		return fmt.Errorf("save sign-in challenge: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return s.buildRateLimitError(ctx, recipient)
	}
	return nil
}

func (s *Service) buildRateLimitError(ctx context.Context, recipient string) error {
	var windowEndsAt time.Time
	err := s.DB.WithContext(ctx).
		Raw(`SELECT window_ends_at FROM sign_in_challenges WHERE recipient = ?`, recipient).Scan(&windowEndsAt).Error
	if err != nil {
		return fmt.Errorf("read sign-in request window: %w", err)
	}
	limitError := apperror.New(api.ErrorCodeRateLimited,
		"a recipient may request %d sign-in messages in %.0f minutes", maxRequestsPerWindow, requestWindow.Minutes())
	limitError.RetryAfter = windowEndsAt.Sub(s.Clock.Now())
	return limitError
}

// consumeChallenge voids an unexpired secret and returns its recipient, or "" if there is no such secret.
func (s *Service) consumeChallenge(ctx context.Context, secretHash string) (string, error) {
	var recipient string
	err := s.DB.WithContext(ctx).Raw(`
		UPDATE sign_in_challenges SET secret_hash = NULL WHERE secret_hash = ? AND expires_at > ?
		RETURNING recipient`, secretHash, s.Clock.Now()).Scan(&recipient).Error
	if err != nil {
		return "", fmt.Errorf("consume sign-in challenge: %w", err)
	}
	return recipient, nil
}

// DeleteExpired deletes the codes, links and sessions that can no longer be used.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	err := db.Exec(`DELETE FROM sign_in_challenges WHERE expires_at <= ? AND window_ends_at <= ?`, now, now).Error
	if err != nil {
		return fmt.Errorf("delete expired sign-in challenges: %w", err)
	}
	if err := db.Exec(`DELETE FROM sessions WHERE last_used_at <= ?`, now.Add(-sessionLifetime)).Error; err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}

// buildDeliveryError keeps cause for the log and tells the client only that delivery failed.
func buildDeliveryError(cause error) error {
	return fmt.Errorf("%w: %w", apperror.New(api.ErrorCodeUnavailable, "the sign-in message could not be sent"), cause)
}
