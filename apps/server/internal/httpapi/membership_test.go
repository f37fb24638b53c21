package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

func getSyncedAccountID(client *apitest.Client) uuid.UUID {
	return (*apitest.Decode[api.PullPage](client.Get("/sync").RequireSuccess()).Records.Account)[0].ID
}

func TestRepeatedAccountCreationReturnsTheSameAccount(t *testing.T) {
	user := apitest.NewServer(t).SignIn(userPhone)
	creation := api.AccountCreation{ID: uuid.New(), Name: "Lotus Group"}
	user.Post("/accounts", creation).RequireSuccess()

	session := apitest.Decode[api.Session](user.Post("/accounts", creation).RequireSuccess())

	assert.Equal(t, creation.ID, session.AccountID.MustGet())
	require.Len(t, session.Memberships, 1)
	assert.Equal(t, "Lotus Group", session.Memberships[0].AccountName)
	assert.Equal(t, api.RoleOwner, session.Memberships[0].Role)
}

func TestAccountCreationRefusesAnotherOwnersID(t *testing.T) {
	s := apitest.NewServer(t)
	owner := s.CreateOwner(accountOwnerPhone)

	response := s.SignIn(userPhone).Post("/accounts", api.AccountCreation{ID: owner.AccountID(), Name: "Mine"})

	assert.Equal(t, http.StatusConflict, response.Status)
}

func TestAccountCreationRefusesABlankName(t *testing.T) {
	response := apitest.NewServer(t).SignIn(userPhone).Post("/accounts", api.AccountCreation{ID: uuid.New(), Name: "  "})

	assert.Equal(t, new("name"), response.GetError().Field)
}

func TestUserWithoutAnAccountCannotSync(t *testing.T) {
	assert.Equal(t, http.StatusUnauthorized, apitest.NewServer(t).SignIn(userPhone).Get("/sync").Status)
}

func TestInvitationBindsToTheUserWhoProvesThePhoneNumber(t *testing.T) {
	s := apitest.NewServer(t)
	owner := s.CreateOwner(accountOwnerPhone)
	inviteUser(owner, api.RoleManager)

	session := apitest.Decode[api.Session](verifyCode(s, requestCode(s)))

	assert.Equal(t, owner.AccountID(), getSyncedAccountID(s.Connect(session)))
	assert.Equal(t, api.RoleManager, session.Memberships[0].Role)
}

func TestInvitationBindsToTheUserWhoProvesTheEmailAddressInAnyLetterCase(t *testing.T) {
	s := apitest.NewServer(t)
	owner := s.CreateOwner(accountOwnerPhone)
	saveChange(owner, synctest.Create("member", fields{"email": "Asha@Example.com", "role": "staff"}))

	session := apitest.Decode[api.Session](verifyLink(s, requestLink(s, "asha@example.COM")))

	assert.Equal(t, owner.AccountID(), getSyncedAccountID(s.Connect(session)))
}

func TestMembershipsIncludeAnInvitationReceivedSinceSignIn(t *testing.T) {
	s := apitest.NewServer(t)
	user, owner := s.SignIn(userPhone), s.CreateOwner(accountOwnerPhone)
	inviteUser(owner, api.RoleStaff)

	memberships := apitest.Decode[[]api.Membership](user.Get("/auth/memberships"))

	require.Len(t, memberships, 1)
	assert.Equal(t, owner.AccountID(), memberships[0].AccountID)
}

func TestEachTokenStaysWithItsAccountAfterASwitch(t *testing.T) {
	s := apitest.NewServer(t)
	user, owner := s.CreateOwner(userPhone), s.CreateOwner(accountOwnerPhone)
	inviteUser(owner, api.RoleStaff)

	response := user.Post("/auth/switch-account", api.AccountSwitch{AccountID: owner.AccountID()}).RequireSuccess()

	assert.Equal(t, owner.AccountID(), getSyncedAccountID(s.Connect(apitest.Decode[api.Session](response))))
	assert.Equal(t, user.AccountID(), getSyncedAccountID(user))
}

func TestSwitchToAnAccountWithoutAMembershipIsForbidden(t *testing.T) {
	s := apitest.NewServer(t)
	owner := s.CreateOwner(accountOwnerPhone)

	response := s.SignIn(userPhone).Post("/auth/switch-account", api.AccountSwitch{AccountID: owner.AccountID()})

	assert.Equal(t, http.StatusForbidden, response.Status)
}

func TestRevokedMemberIsUnauthenticatedOnTheNextSync(t *testing.T) {
	s := apitest.NewServer(t)
	owner := s.CreateOwner(accountOwnerPhone)
	inviteUser(owner, api.RoleManager)
	member := s.SignIn(userPhone)

	revokeMembership(owner, member)

	assert.Equal(t, http.StatusUnauthorized, member.Get("/sync").Status)
	assert.Empty(t, s.SignIn(userPhone).Session.Memberships)
}
