package reminder

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/access"
)

// deliveryRetention exceeds the one day on which a reminder can be dispatched.
const deliveryRetention = 48 * time.Hour

// ClaimDue returns the actor's reminders of kinds that have fired today and that sessionID has not
// received, and records their delivery. A repeated call therefore returns none.
func (s *Service) ClaimDue(
	ctx context.Context, actor access.Actor, sessionID uuid.UUID, kinds []api.ReminderKind,
) ([]api.Reminder, error) {
	reminders, err := s.listFromToday(ctx, actor, kinds)
	if err != nil {
		return nil, err
	}
	var claimed []api.Reminder
	now := s.Clock.Now()
	for _, reminder := range reminders {
		if reminder.FireAt.After(now) {
			break
		}
		result := s.DB.WithContext(ctx).Exec(`
			INSERT INTO reminder_deliveries (session_id, reminder_id, delivered_at) VALUES (?, ?, ?)
			ON CONFLICT DO NOTHING`, sessionID, reminder.ID, now)
		if result.Error != nil {
			return nil, fmt.Errorf("record reminder delivery: %w", result.Error)
		}
		if result.RowsAffected == 1 {
			claimed = append(claimed, reminder)
		}
	}
	return claimed, nil
}

// DeleteOldDeliveries deletes the delivery records of reminders that can no longer be dispatched.
func (s *Service) DeleteOldDeliveries(ctx context.Context) error {
	cutoff := s.Clock.Now().Add(-deliveryRetention)
	if err := s.DB.WithContext(ctx).Exec(`DELETE FROM reminder_deliveries WHERE delivered_at < ?`, cutoff).Error; err != nil {
		return fmt.Errorf("delete old reminder deliveries: %w", err)
	}
	return nil
}
