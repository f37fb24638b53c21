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
	hall := synctest.NewAccount(t)
	hall.SaveEveryEntity(hall.Venue)
	for role, expectedHidden := range map[api.Role][]string{
		api.RoleManager:    nil,
		api.RoleAccountant: nil,
		api.RoleFrontdesk:  {"payment", "invoice", "creditNote"},
		api.RoleStaff:      {"payment", "invoice", "creditNote", "enquiry", "quotation"},
	} {
		t.Run(string(role), func(t *testing.T) {
			records := hall.AddMember(role).Pull()

			actualHidden := slices.DeleteFunc(slices.Collect(maps.Keys(schema.GetEntities())), func(name string) bool { return records[name] != nil })
			assert.ElementsMatch(t, expectedHidden, actualHidden)
		})
	}
}

func TestStaffPhoneHoldsNoAmountOrContactDetail(t *testing.T) {
	hall := synctest.NewAccount(t)
	wedding := hall.SaveEveryEntity(hall.Venue)
	staff := hall.AddMember(api.RoleStaff)

	for _, path := range []string{"/sync", "/bookings/" + wedding.ID.String() + "/history"} {
		actual := string(staff.Get(path).RequireSuccess().Body)

		assert.NotContains(t, actual, "Paise", path)
		assert.NotContains(t, actual, hall.Customer.Fields["phone"], path)
	}
}

func TestMemberPullsNothingOfAnotherVenueButItsCustomers(t *testing.T) {
	hall := synctest.NewAccount(t)
	other := hall.AddVenue()
	hall.SaveEveryEntity(other)

	actual := hall.AddMember(api.RoleManager).Pull()

	expected := []string{"account", "member", "rolePermission", "auspiciousDate", "customer", "venue", "slot"}
	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(actual)))
	assert.Len(t, actual["venue"], 1)
	assert.Len(t, actual["slot"], 2)
	assert.Len(t, actual["customer"], 2)
}

func TestPullHoldsNothingOfAnotherAccount(t *testing.T) {
	hall := synctest.NewAccount(t)
	expected := hall.Owner.Reinstall().Pull()
	other := synctest.AddAccount(t, hall.Server)

	other.SaveEveryEntity(other.Venue)

	assert.Equal(t, expected, hall.Owner.Pull())
}

func TestTombstoneOfAnotherVenueIsNotPulled(t *testing.T) {
	hall := synctest.NewAccount(t)
	wedding, manager := hall.Owner.Save(hall.AddVenue().BuildBooking()), hall.AddMember(api.RoleManager)
	manager.Pull()

	hall.Owner.Save(wedding.Delete())

	assert.Empty(t, manager.PullPage().DeletedIds)
}

func TestMemberWithoutPaymentReadPullsOnlyTheirOwnMemberRecord(t *testing.T) {
	staff := synctest.NewAccount(t).AddMember(api.RoleStaff)

	assert.Equal(t, []string{staff.MemberID().String()}, slices.Collect(maps.Keys(staff.Pull()["member"])))
}

func TestWeddingVisibility(t *testing.T) {
	hall := synctest.NewAccount(t)
	lawn := hall.AddVenue()
	parent := hall.BuildBooking()
	child := lawn.BuildChild(parent)
	childLine, advance := synctest.BuildLineItem(child), synctest.BuildPayment(parent)
	hall.Owner.Save(parent, child, childLine, advance)

	t.Run("the parent's venue shows the whole wedding", func(t *testing.T) {
		manager := hall.AddMember(api.RoleManager)

		assert.NotNil(t, manager.Find(child))
		assert.NotNil(t, manager.Find(childLine))
		assert.NotNil(t, manager.Find(advance))
	})
	t.Run("a child's venue shows that function without the wedding's money", func(t *testing.T) {
		manager := hall.AddMember(api.RoleManager, lawn)

		assert.NotNil(t, manager.Find(child))
		assert.Nil(t, manager.Find(parent))
		assert.Nil(t, manager.Find(advance))
	})
}

func TestRoomAssignmentIsVisibleFromBothVenues(t *testing.T) {
	hall := synctest.NewAccount(t)
	hotel := hall.AddVenue()
	wedding, suite := hall.BuildBooking(), hotel.BuildRoom("101")

	stay := hall.Owner.Save(synctest.BuildAssignment(wedding, suite), wedding, suite)

	assert.NotNil(t, hall.AddMember(api.RoleStaff).Find(stay))
	assert.NotNil(t, hall.AddMember(api.RoleStaff, hotel).Find(stay))
}

func TestPullResetsWhenWhatTheMemberMaySeeChanges(t *testing.T) {
	server := apitest.NewServer(t)
	type scene struct {
		*synctest.Account
		lawn                  *synctest.Venue
		member, here, another synctest.Change
	}
	moveTo := func(location *synctest.Venue) fields {
		return fields{"venueId": location.Record.ID, "date": synctest.EventDate, "slotIds": []uuid.UUID{location.Morning.ID}}
	}
	for name, test := range map[string]struct {
		buildChange     func(s scene) synctest.Change
		expectedIsReset bool
	}{
		"role": {func(s scene) synctest.Change { return s.member.Update(fields{"role": "staff"}) }, true},
		"venues": {func(s scene) synctest.Change {
			return s.member.Update(fields{"venueIds": []uuid.UUID{s.lawn.Record.ID}})
		}, true},
		"permissions": {func(s scene) synctest.Change {
			return s.GetRolePermission(api.RoleManager).Update(fields{"flags": []string{}})
		}, true},
		"booking moved out": {func(s scene) synctest.Change { return s.here.Update(moveTo(s.lawn)) }, true},
		"booking moved in":  {func(s scene) synctest.Change { return s.another.Update(moveTo(s.Venue)) }, true},
		"not for a name":    {func(s scene) synctest.Change { return s.member.Update(fields{"name": "Mira"}) }, false},
		"not for a slot":    {func(s scene) synctest.Change { return s.here.Update(moveTo(s.Venue)) }, false},
	} {
		t.Run(name, func(t *testing.T) {
			hall := synctest.AddAccount(t, server)
			lawn, manager := hall.AddVenue(), hall.AddMember(api.RoleManager)
			here, another := hall.BuildBooking(), lawn.BuildBooking()
			hall.Owner.Save(here, another, synctest.BuildLineItem(here), synctest.BuildLineItem(another))
			manager.Pull()

			hall.Owner.Save(test.buildChange(scene{hall, lawn, synctest.GetMember(manager), here, another}))

			assert.Equal(t, test.expectedIsReset, manager.PullPage().IsReset)
			assert.Equal(t, manager.Reinstall().Pull(), manager.Pull())
		})
	}
}
