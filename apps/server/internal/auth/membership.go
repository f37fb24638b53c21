package auth

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/account"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/team"
)

// ListMemberships binds the user's pending invitations and returns the user's accounts, owned ones first.
func (s *Service) ListMemberships(ctx context.Context, userID uuid.UUID) ([]api.Membership, error) {
	var user model.User
	if err := s.DB.WithContext(ctx).Take(&user, "id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("load user: %w", err)
	}
	if err := team.BindInvitations(ctx, s.Engine, user); err != nil {
		return nil, err
	}

	memberships := []api.Membership{}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT m.account_id, a.name AS account_name, m.id AS member_id, m.role
		FROM members m JOIN accounts a ON a.id = m.account_id
		WHERE m.user_id = ? AND m.active AND m.deleted_at IS NULL
		ORDER BY m.role <> 'owner', a.created_at, a.id`, userID).Scan(&memberships).Error
	if err != nil {
		return nil, fmt.Errorf("list memberships: %w", err)
	}
	return memberships, nil
}

// CreateAccount creates an account that the caller owns, and switches to it.
func (s *Service) CreateAccount(ctx context.Context, caller Caller, creation api.AccountCreation) (api.Session, error) {
	if strings.TrimSpace(creation.Name) == "" {
		return api.Session{}, apperror.NewInvalidField("name", "name must not be blank")
	}
	if err := account.Create(ctx, s.Engine, caller.UserID, creation.ID, creation.Name); err != nil {
		return api.Session{}, err
	}
	return s.SwitchAccount(ctx, caller, creation.ID)
}

// SwitchAccount returns the caller's session with a token for accountID.
func (s *Service) SwitchAccount(ctx context.Context, caller Caller, accountID uuid.UUID) (api.Session, error) {
	memberships, err := s.ListMemberships(ctx, caller.UserID)
	if err != nil {
		return api.Session{}, err
	}
	if !slices.ContainsFunc(memberships, func(membership api.Membership) bool { return membership.AccountID == accountID }) {
		return api.Session{}, apperror.New(api.ErrorCodeForbidden, "the user is not a member of account %s", accountID)
	}
	return s.buildSession(caller, accountID, memberships)
}
