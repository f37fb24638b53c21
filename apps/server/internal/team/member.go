// Package team holds the rules of members, invitations and role permissions.
package team

import (
	"reflect"
	"strings"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// MemberEntity lets the owner invite, change and revoke members.
var MemberEntity = sync.Define(sync.Rules[model.Member]{
	Name:       "member",
	GetFilter:  getMemberFilter,
	References: []sync.Reference{sync.Mentions[model.Venue]("venueIds")},
	Apply:      applyMember,
	Validate:   validateMember,
})

// getMemberFilter shows colleagues only to those who see who took a payment.
func getMemberFilter(actor access.Actor) string {
	if actor.Can(api.PermissionPaymentRead) {
		return ""
	}
	return "r.id = @member_id"
}

func applyMember(_ *sync.Tx, change sync.Change[model.Member]) error {
	previous, member := change.Previous, change.Record
	if previous != nil && previous.Role == api.RoleOwner {
		if change.IsDelete() || member.Role != api.RoleOwner || !member.Active {
			return apperror.New(api.ErrorCodeForbidden, "the owner cannot be revoked or given another role")
		}
	} else if member.Role == api.RoleOwner {
		return apperror.NewInvalidField("role", "an account has only one owner")
	}
	if member.Email != nil {
		member.Email = new(strings.ToLower(*member.Email))
	}
	if member.Phone == nil && member.Email == nil {
		return apperror.NewInvalidField("phone", "a member needs a phone or an email")
	}
	if member.UserID != nil && (!reflect.DeepEqual(previous.Phone, member.Phone) || !reflect.DeepEqual(previous.Email, member.Email)) {
		return apperror.NewInvalidField("phone", "phone and email cannot be changed after the member has signed in")
	}
	return nil
}

func validateMember(tx *sync.Tx, _, member *model.Member) error {
	if !member.Active {
		return nil
	}
	members, err := sync.ListBy[model.Member](tx, "accountId", member.AccountID)
	if err != nil {
		return err
	}
	for _, other := range members {
		isSamePerson := isSame(other.UserID, member.UserID) || isSame(other.Phone, member.Phone) || isSame(other.Email, member.Email)
		if other.ID != member.ID && other.Active && isSamePerson {
			return apperror.New(api.ErrorCodeDuplicateRecord, "member %s has the same user, phone or email", other.ID).
				WithConflictingID(other.ID.String())
		}
	}
	return nil
}

// isSame reports whether both values are set and equal.
func isSame[T comparable](first, second *T) bool {
	return first != nil && second != nil && *first == *second
}
