// Package account creates, renames and deletes accounts.
package account

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// Entity lets the owner rename the account.
var Entity = sync.Define(sync.Rules[model.Account]{
	Name: "account",
	Apply: func(_ *sync.Tx, change sync.Change[model.Account]) error {
		if !change.IsUpdate() {
			return apperror.New(api.ErrorCodeForbidden, "a push cannot create or delete an account")
		}
		return nil
	},
})

// Create creates an account with userID as its owner. Repeating the call changes nothing.
func Create(ctx context.Context, engine *sync.Engine, userID, accountID uuid.UUID, name string) error {
	if accountID == uuid.Nil {
		return apperror.NewInvalidField("id", "id must not be the nil UUID")
	}
	return engine.WriteNewAccount(ctx, access.NewSystemActor(accountID), func(tx *sync.Tx) error {
		existing, err := sync.Find[model.Account](tx, accountID)
		switch {
		case err != nil:
			return err
		case existing == nil:
			return saveNewAccount(tx, userID, name)
		case existing.OwnerUserID != userID:
			return apperror.New(api.ErrorCodeDuplicateRecord, "account %s already exists", accountID)
		default:
			return nil
		}
	})
}

func saveNewAccount(tx *sync.Tx, userID uuid.UUID, name string) error {
	var user model.User
	if err := tx.DB().Take(&user, "id = ?", userID).Error; err != nil {
		return fmt.Errorf("load user %s: %w", userID, err)
	}
	accountID := tx.Actor.AccountID
	sync.Save(tx, &model.Account{Synced: model.Synced{ID: accountID}, Name: name, OwnerUserID: userID, CreatedAt: tx.Now})
	// The ids are derived, so that they are the same if the account is created again after a restore.
	sync.Save(tx, &model.Member{
		Synced: model.Synced{ID: model.DeriveID(accountID, "member")},
		UserID: &userID, Role: api.RoleOwner, Active: true, Phone: user.Phone, Email: user.Email,
	})
	for role, flags := range access.DefaultPermissions {
		id := model.DeriveID(accountID, string(role))
		sync.Save(tx, &model.RolePermission{Synced: model.Synced{ID: id}, Role: role, Flags: flags})
	}
	return nil
}

// Delete deletes all of the records of actor's account. confirmedName must equal the account's name.
func Delete(ctx context.Context, engine *sync.Engine, actor access.Actor, confirmedName string) error {
	if err := actor.RequireOwner(); err != nil {
		return err
	}
	var accounts []model.Account
	if err := engine.DB().WithContext(ctx).Find(&accounts, "id = ?", actor.AccountID).Error; err != nil {
		return fmt.Errorf("load account: %w", err)
	}
	if len(accounts) == 1 && strings.TrimSpace(accounts[0].Name) != strings.TrimSpace(confirmedName) {
		return apperror.NewInvalidField("name", "name must equal the account's name")
	}
	return engine.DeleteAccount(ctx, actor)
}
