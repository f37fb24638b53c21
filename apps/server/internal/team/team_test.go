package team_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/auth"
	"toran/server/internal/sync/synctest"
)

func TestInvalidTeamChangeIsRefused(t *testing.T) {
	account := synctest.NewAccount(t)
	owner, staff := synctest.GetMember(account.Owner), synctest.GetMember(account.AddMember(api.RoleStaff))
	for name, test := range map[string]struct {
		change   synctest.Change
		expected string
	}{
		"revoking the owner":           {owner.Update(fields{"active": false}), "403 forbidden"},
		"demoting the owner":           {owner.Update(fields{"role": "staff"}), "403 forbidden"},
		"deleting the owner":           {owner.Delete(), "403 forbidden"},
		"a second owner":               {staff.Update(fields{"role": "owner"}), "422 invalid_field role"},
		"no address":                   {synctest.Create("member", fields{"role": "staff"}), "422 invalid_field phone"},
		"a member's number again":      {synctest.Create("member", fields{"role": "staff", "phone": account.OwnerPhone}), "409 duplicate_record"},
		"a new number after sign-in":   {staff.Update(fields{"phone": "9000000009"}), "422 invalid_field phone"},
		"an unknown venue":             {staff.Update(fields{"venueIds": []uuid.UUID{uuid.New()}}), "422 not_found venueIds"},
		"restricting the owner's role": {account.GetRolePermission(api.RoleStaff).Update(fields{"role": "owner"}), "422 invalid_field role"},
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, test.expected, account.Owner.Push(test.change).GetOutcome()) })
	}
}

func TestEmailInvitationBindsWhateverItsLetterCase(t *testing.T) {
	account := synctest.NewAccount(t)
	invitation := account.Owner.Save(synctest.Create("member", fields{"role": "staff", "email": "Meera@Example.com"}))

	session, err := account.Server.Auth.StartSession(t.Context(), auth.Address{Email: new("meera@example.com")}, "")

	require.NoError(t, err)
	assert.Equal(t, session.UserID.String(), account.Owner.Find(invitation)["userId"])
}

func TestRevokedInvitationDoesNotBind(t *testing.T) {
	account := synctest.NewAccount(t)
	account.Owner.Save(synctest.Create("member", fields{"role": "staff", "phone": "9000000009", "active": false}))

	assert.Empty(t, account.Server.SignIn("9000000009").Session.Memberships)
}

func TestRevokedMemberGets401OnTheNextSync(t *testing.T) {
	account := synctest.NewAccount(t)
	staff := account.AddMember(api.RoleStaff)

	account.Owner.Save(synctest.GetMember(staff).Update(fields{"active": false}))

	assert.Equal(t, http.StatusUnauthorized, staff.Get("/sync").Status)
}

func TestMemberWhoLeftGets401AndCanBeInvitedAgain(t *testing.T) {
	account := synctest.NewAccount(t)
	staff := account.AddMember(api.RoleStaff)

	staff.Post("/account/leave", nil).RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, staff.Get("/sync").Status)
	phone := account.Owner.Find(synctest.GetMember(staff))["phone"].(string)
	account.Owner.Save(synctest.Create("member", fields{"role": "manager", "phone": phone}))
	assert.Len(t, account.Server.SignIn(phone).Session.Memberships, 1)
}

func TestGrantedPermissionAppliesToTheNextRequest(t *testing.T) {
	account := synctest.NewAccount(t)
	staff := account.AddMember(api.RoleStaff)

	account.Owner.Save(account.GetRolePermission(api.RoleStaff).Update(fields{"flags": []string{"booking.write"}}))

	assert.Equal(t, "200", staff.Push(account.BuildBooking()).GetOutcome())
}
