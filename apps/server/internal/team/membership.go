package team

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// BindInvitations makes user the member of each active invitation to the user's phone or e-mail address.
func BindInvitations(ctx context.Context, engine *sync.Engine, user model.User) error {
	var accountIDs []uuid.UUID
	err := engine.DB().WithContext(ctx).Model(&model.Member{}).Distinct().
		Where("user_id IS NULL AND active AND (phone = ? OR email = ?)", user.Phone, user.Email).
		Pluck("account_id", &accountIDs).Error
	if err != nil {
		return fmt.Errorf("find invitations: %w", err)
	}
	for _, accountID := range accountIDs {
		err := engine.Write(ctx, access.NewSystemActor(accountID), func(tx *sync.Tx) error { return bindInvitation(tx, user) })
		if err != nil {
			return fmt.Errorf("bind invitation of account %s: %w", accountID, err)
		}
	}
	return nil
}

func bindInvitation(tx *sync.Tx, user model.User) error {
	members, err := sync.ListBy[model.Member](tx, "accountId", tx.Actor.AccountID)
	if err != nil {
		return err
	}
	members = slices.DeleteFunc(members, func(member *model.Member) bool { return !member.Active })
	if slices.ContainsFunc(members, func(member *model.Member) bool { return isSame(member.UserID, &user.ID) }) {
		return nil
	}
	for _, member := range members {
		if member.UserID == nil && (isSame(member.Phone, user.Phone) || isSame(member.Email, user.Email)) {
			member.UserID = &user.ID
			sync.Save(tx, member)
			break
		}
	}
	return nil
}

// Leave deactivates actor's membership.
func Leave(ctx context.Context, engine *sync.Engine, actor access.Actor) error {
	if actor.IsOwner() {
		return apperror.New(api.ErrorCodeForbidden, "the owner cannot leave the account")
	}
	return engine.Write(ctx, actor, func(tx *sync.Tx) error {
		member, err := sync.Get[model.Member](tx, actor.MemberID)
		if err != nil {
			return err
		}
		member.Active = false
		sync.Save(tx, member)
		return nil
	})
}
