package access

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"toran/server/api"
	"toran/server/internal/apperror"
)

// ActorQuery selects one Actor for each active member who has signed in. Use it as a subquery.
const ActorQuery = `
	SELECT m.account_id, m.user_id, m.id AS member_id, m.role, coalesce(p.flags, '[]') AS flags,
		m.venue_ids, m.reset_version, v.version AS account_version, v.epoch
	FROM members m
	JOIN account_versions v ON v.account_id = m.account_id
	LEFT JOIN role_permissions p ON p.account_id = m.account_id AND p.role = m.role
	WHERE m.active AND m.deleted_at IS NULL AND m.user_id IS NOT NULL`

// Load returns the actor of userID in accountID, or an unauthenticated error without an active membership.
func Load(ctx context.Context, db *gorm.DB, accountID, userID uuid.UUID) (Actor, error) {
	var actors []Actor
	query := ActorQuery + " AND m.account_id = ? AND m.user_id = ?"
	if err := db.WithContext(ctx).Raw(query, accountID, userID).Scan(&actors).Error; err != nil {
		return Actor{}, fmt.Errorf("load actor: %w", err)
	}
	if len(actors) == 0 {
		return Actor{}, apperror.New(api.ErrorCodeUnauthenticated, "user is not an active member of account %s", accountID)
	}
	return actors[0], nil
}
