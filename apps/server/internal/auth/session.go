package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
)

const (
	sessionLifetime = 90 * 24 * time.Hour
	// lastUseResolution spares most requests a write to their session.
	lastUseResolution = 10 * time.Minute
)

// Address is a phone number or an e-mail address that the user has proved. Exactly one field is set.
type Address struct {
	Phone *string
	Email *string
}

// Caller is the signed-in user of a request.
type Caller struct {
	SessionID    uuid.UUID
	UserID       uuid.UUID
	HasPushToken bool
	// Actor is nil unless the user is an active member of the token's account.
	Actor *access.Actor
}

// RequireMember returns an unauthenticated error unless the caller is an active member, which signs the phone out.
func (c Caller) RequireMember() error {
	if c.Actor == nil {
		return apperror.New(api.ErrorCodeUnauthenticated, "the user is not an active member of the token's account")
	}
	return nil
}

// StartSession signs in the user who owns address, and creates that user on the first sign-in.
func (s *Service) StartSession(ctx context.Context, address Address, deviceName string) (api.Session, error) {
	db := s.DB.WithContext(ctx)
	err := db.Exec(`INSERT INTO users (id, phone, email) VALUES (?, ?, ?) ON CONFLICT DO NOTHING`,
		uuid.New(), address.Phone, address.Email).Error
	if err != nil {
		return api.Session{}, fmt.Errorf("create user: %w", err)
	}
	var caller Caller
	err = db.Raw(`
		INSERT INTO sessions (id, user_id, device_name, last_used_at)
		VALUES (?, (SELECT id FROM users WHERE phone = ? OR email = ?), ?, ?)
		RETURNING id, user_id`, uuid.New(), address.Phone, address.Email, deviceName, s.Clock.Now()).
		Row().Scan(&caller.SessionID, &caller.UserID)
	if err != nil {
		return api.Session{}, fmt.Errorf("create session: %w", err)
	}

	memberships, err := s.ListMemberships(ctx, caller.UserID)
	if err != nil {
		return api.Session{}, err
	}
	accountID := uuid.Nil
	if len(memberships) > 0 {
		accountID = memberships[0].AccountID
	}
	return s.buildSession(caller, accountID, memberships)
}

type sessionRow struct {
	SessionUserID uuid.UUID
	LastUsedAt    time.Time
	HasPushToken  bool
	Actor         access.Actor `gorm:"embedded"`
}

// Authenticate reads the session, the membership and its permissions in one query.
func (s *Service) Authenticate(ctx context.Context, claims Claims) (Caller, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	var row sessionRow
	result := db.Raw(`
		SELECT s.user_id AS session_user_id, s.last_used_at, s.push_token IS NOT NULL AS has_push_token, actor.*
		FROM sessions s
		LEFT JOIN (`+access.ActorQuery+`) actor ON actor.user_id = s.user_id AND actor.account_id = ?
		WHERE s.id = ?`, claims.AccountID, claims.SessionID).Scan(&row)
	if result.Error != nil {
		return Caller{}, fmt.Errorf("read session: %w", result.Error)
	}
	idleTime := now.Sub(row.LastUsedAt)
	if result.RowsAffected == 0 || idleTime >= sessionLifetime {
		return Caller{}, apperror.New(api.ErrorCodeUnauthenticated, "the session has ended")
	}
	if idleTime >= lastUseResolution {
		if err := db.Exec(`UPDATE sessions SET last_used_at = ? WHERE id = ?`, now, claims.SessionID).Error; err != nil {
			return Caller{}, fmt.Errorf("extend session: %w", err)
		}
	}

	caller := Caller{SessionID: claims.SessionID, UserID: row.SessionUserID, HasPushToken: row.HasPushToken}
	if row.Actor.MemberID != uuid.Nil {
		caller.Actor = &row.Actor
	}
	return caller, nil
}

func (s *Service) buildSession(caller Caller, accountID uuid.UUID, memberships []api.Membership) (api.Session, error) {
	token, err := s.signToken(Claims{SessionID: caller.SessionID, AccountID: accountID})
	if err != nil {
		return api.Session{}, err
	}
	session := api.Session{Token: token, UserID: caller.UserID, Memberships: memberships}
	if accountID == uuid.Nil {
		session.AccountID.SetNull()
	} else {
		session.AccountID.Set(accountID)
	}
	return session, nil
}
