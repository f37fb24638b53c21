package sync_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/schema"
	"toran/server/internal/sync/synctest"
)

func TestEachRolePullsOnlyItsEntities(t *testing.T) {
	account := synctest.NewAccount(t)
	account.SaveEveryEntity(account.Venue)
	for role, expectedHidden := range map[api.Role][]string{
		api.RoleManager:    nil,
		api.RoleAccountant: nil,
		api.RoleFrontdesk:  {"payment", "invoice", "creditNote"},
		api.RoleStaff:      {"payment", "invoice", "creditNote", "enquiry", "quotation"},
	} {
		t.Run(string(role), func(t *testing.T) {
			records := account.AddMember(role).Pull()

			actualHidden := slices.DeleteFunc(slices.Collect(maps.Keys(schema.GetEntities())), func(name string) bool { return records[name] != nil })
			assert.ElementsMatch(t, expectedHidden, actualHidden)
		})
	}
}

func TestStaffPhoneHoldsNoAmountOrContactDetail(t *testing.T) {
	account := synctest.NewAccount(t)
	wedding := account.SaveEveryEntity(account.Venue)
	staff := account.AddMember(api.RoleStaff)

	for _, path := range []string{"/sync", "/bookings/" + wedding.ID.String() + "/history"} {
		actual := string(staff.Get(path).RequireSuccess().Body)

		assert.NotContains(t, actual, "Paise", path)
		assert.NotContains(t, actual, account.Customer.Fields["phone"], path)
	}
}

func TestMemberPullsNothingOfAnotherVenueButItsCustomers(t *testing.T) {
	account := synctest.NewAccount(t)
	other := account.AddVenue()
	account.SaveEveryEntity(other)

	actual := account.AddMember(api.RoleManager).Pull()

	expected := []string{"account", "member", "rolePermission", "auspiciousDate", "customer", "venue", "slot"}
	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(actual)))
	assert.Len(t, actual["venue"], 1)
	assert.Len(t, actual["slot"], 2)
	assert.Len(t, actual["customer"], 2)
}

func TestPullHoldsNothingOfAnotherAccount(t *testing.T) {
	account := synctest.NewAccount(t)
	expected := account.Owner.Reinstall().Pull()
	other := synctest.AddAccount(t, account.Server)

	other.SaveEveryEntity(other.Venue)

	assert.Equal(t, expected, account.Owner.Pull())
}

func TestTombstoneOfAnotherVenueIsNotPulled(t *testing.T) {
	account := synctest.NewAccount(t)
	wedding, manager := account.Owner.Save(account.AddVenue().BuildBooking()), account.AddMember(api.RoleManager)
	manager.Pull()

	account.Owner.Save(wedding.Delete())

	assert.Empty(t, manager.PullPage().DeletedIds)
}

func TestMemberWithoutPaymentReadPullsOnlyTheirOwnMemberRecord(t *testing.T) {
	staff := synctest.NewAccount(t).AddMember(api.RoleStaff)

	assert.Equal(t, []string{staff.MemberID().String()}, slices.Collect(maps.Keys(staff.Pull()["member"])))
}

func TestWeddingVisibility(t *testing.T) {
	account := synctest.NewAccount(t)
	lawn := account.AddVenue()
	parent := account.BuildBooking()
	child := lawn.BuildChild(parent)
	childLine, advance := synctest.BuildLineItem(child), synctest.BuildPayment(parent)
	account.Owner.Save(parent, child, childLine, advance)

	t.Run("the parent's venue shows the whole wedding", func(t *testing.T) {
		manager := account.AddMember(api.RoleManager)

		assert.NotNil(t, manager.Find(child))
		assert.NotNil(t, manager.Find(childLine))
		assert.NotNil(t, manager.Find(advance))
	})
	t.Run("a child's venue shows that function without the wedding's money", func(t *testing.T) {
		manager := account.AddMember(api.RoleManager, lawn)

		assert.NotNil(t, manager.Find(child))
		assert.Nil(t, manager.Find(parent))
		assert.Nil(t, manager.Find(advance))
	})
}

func TestRoomAssignmentIsVisibleFromBothVenues(t *testing.T) {
	account := synctest.NewAccount(t)
	otherVenue := account.AddVenue()
	wedding, room := account.BuildBooking(), otherVenue.BuildRoom("101")

	assignment := account.Owner.Save(synctest.BuildAssignment(wedding, room), wedding, room)

	assert.NotNil(t, account.AddMember(api.RoleStaff).Find(assignment))
	assert.NotNil(t, account.AddMember(api.RoleStaff, otherVenue).Find(assignment))
}

func TestPullResetsWhenWhatTheMemberMaySeeChanges(t *testing.T) {
	server := apitest.NewServer(t)
	type fixture struct {
		*synctest.Account
		lawn                             *synctest.Venue
		member, ownBooking, otherBooking synctest.Change
	}
	moveTo := func(venue *synctest.Venue) fields {
		return fields{"venueId": venue.Record.ID, "date": synctest.EventDate, "slotIds": []uuid.UUID{venue.Morning.ID}}
	}
	for name, test := range map[string]struct {
		buildChange     func(s fixture) synctest.Change
		expectedIsReset bool
	}{
		"role": {func(s fixture) synctest.Change { return s.member.Update(fields{"role": "staff"}) }, true},
		"venues": {func(s fixture) synctest.Change {
			return s.member.Update(fields{"venueIds": []uuid.UUID{s.lawn.Record.ID}})
		}, true},
		"permissions": {func(s fixture) synctest.Change {
			return s.GetRolePermission(api.RoleManager).Update(fields{"flags": []string{}})
		}, true},
		"booking moved out": {func(s fixture) synctest.Change { return s.ownBooking.Update(moveTo(s.lawn)) }, true},
		"booking moved in":  {func(s fixture) synctest.Change { return s.otherBooking.Update(moveTo(s.Venue)) }, true},
		"not for a name":    {func(s fixture) synctest.Change { return s.member.Update(fields{"name": "Mira"}) }, false},
		"not for a slot":    {func(s fixture) synctest.Change { return s.ownBooking.Update(moveTo(s.Venue)) }, false},
	} {
		t.Run(name, func(t *testing.T) {
			account := synctest.AddAccount(t, server)
			lawn, manager := account.AddVenue(), account.AddMember(api.RoleManager)
			ownBooking, otherBooking := account.BuildBooking(), lawn.BuildBooking()
			account.Owner.Save(ownBooking, otherBooking, synctest.BuildLineItem(ownBooking), synctest.BuildLineItem(otherBooking))
			manager.Pull()

			account.Owner.Save(test.buildChange(fixture{account, lawn, synctest.GetMember(manager), ownBooking, otherBooking}))

			assert.Equal(t, test.expectedIsReset, manager.PullPage().IsReset)
			assert.Equal(t, manager.Reinstall().Pull(), manager.Pull())
		})
	}
}
