package booking

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// The rows of one mutation, one for each function that it changed, are adjacent.
const historySQL = `
	SELECT h.version, h.mutation_index, h.occurred_at, h.changes, coalesce(nullif(m.name, ''), m.role, '') AS member_name
	FROM bookings b
	JOIN booking_history h ON h.account_id = b.account_id AND h.booking_id = b.id
	LEFT JOIN members m ON m.account_id = h.account_id AND m.id = h.member_id
	WHERE b.account_id = @account_id AND (b.id = @id OR b.parent_booking_id = @id)
	ORDER BY h.version DESC, h.mutation_index DESC, b.parent_booking_id NULLS FIRST, b.date`

type historyRow struct {
	model.BookingHistory
	MemberName string
}

// ListHistory returns what actor may see of the changes to booking id and its functions, newest first.
func ListHistory(ctx context.Context, engine *sync.Engine, actor access.Actor, id uuid.UUID) ([]api.HistoryEntry, error) {
	db := engine.DB().WithContext(ctx)
	if err := authorizeHistory(db, actor, id); err != nil {
		return nil, err
	}
	var rows []historyRow
	if err := db.Raw(historySQL, map[string]any{"account_id": actor.AccountID, "id": id}).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("load history: %w", err)
	}
	entries := []api.HistoryEntry{}
	for _, row := range rows {
		changes := engine.FilterHistory(actor, row.Changes)
		entryID := model.DeriveID(actor.AccountID, fmt.Sprintf("%d/%d", row.Version, row.MutationIndex))
		if last := len(entries) - 1; last >= 0 && entries[last].ID == entryID {
			entries[last].Changes = append(entries[last].Changes, changes...)
		} else if len(changes) > 0 {
			entries = append(entries, api.HistoryEntry{
				ID: entryID, MemberName: row.MemberName, OccurredAt: row.OccurredAt.UTC(), Changes: changes,
			})
		}
	}
	return entries, nil
}

func authorizeHistory(db *gorm.DB, actor access.Actor, id uuid.UUID) error {
	// These are the venues of the booking and of its parent.
	var venueIDs []uuid.UUID
	err := db.Raw(`SELECT f.venue_id FROM bookings b
		JOIN bookings f ON f.account_id = b.account_id AND f.id IN (b.id, b.parent_booking_id)
		WHERE b.account_id = ? AND b.id = ? AND b.deleted_at IS NULL`, actor.AccountID, id).Scan(&venueIDs).Error
	switch {
	case err != nil:
		return fmt.Errorf("load booking: %w", err)
	case len(venueIDs) == 0:
		return apperror.New(api.ErrorCodeNotFound, "booking %s does not exist", id)
	case slices.ContainsFunc(venueIDs, actor.CanAccessVenue):
		return nil
	default:
		return actor.RequireVenue(venueIDs[0])
	}
}
