package access_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apitest"
	"toran/server/internal/schema"
	"toran/server/internal/sync/synctest"
)

// entityRow says which roles may write an entity, with the default permissions.
type entityRow struct {
	buildCreate func(g *target) change
	// getStored is set for an entity whose records no push creates.
	getStored                    func(g *target) change
	edit                         fields
	creators, updaters, deleters roles
	// isAccountWide is set for an entity that has no venue.
	isAccountWide bool
}

func buildEmptyCreate(entity string) func(*target) change {
	return func(*target) change { return synctest.Create(entity, fields{}) }
}

var entityTable = map[string]entityRow{
	"account": {
		buildCreate: func(*target) change { return synctest.Create("account", fields{"name": "Second"}) },
		getStored:   func(g *target) change { return change{Entity: "account", ID: g.account.Owner.AccountID()} },
		edit:        fields{"name": "Renamed"}, updaters: onlyOwner, isAccountWide: true,
	},
	"member": {
		buildCreate: func(g *target) change {
			return synctest.Create("member", fields{"role": "staff", "phone": synctest.GeneratePhone(), "venueIds": []uuid.UUID{g.Record.ID}})
		},
		edit: fields{"role": "manager"}, creators: onlyOwner, updaters: onlyOwner, deleters: onlyOwner,
	},
	"rolePermission": {
		buildCreate: func(*target) change {
			return synctest.Create("rolePermission", fields{"role": "staff", "flags": []string{}})
		},
		getStored: func(g *target) change { return g.account.GetRolePermission(staff) },
		edit:      fields{"flags": []string{}}, updaters: onlyOwner, isAccountWide: true,
	},
	"venue": {
		buildCreate: func(*target) change { return synctest.BuildVenue() },
		edit:        fields{"capacity": 9}, creators: onlyOwner, updaters: onlyOwner, deleters: onlyOwner, isAccountWide: true,
	},
	"slot": {
		buildCreate: func(g *target) change { return g.BuildSlot("15:00", "16:00").With(fields{"archived": true}) },
		edit:        fields{"label": "Tea"}, creators: onlyOwner, updaters: onlyOwner, deleters: onlyOwner,
	},
	"auspiciousDate": {
		buildCreate: func(*target) change {
			return synctest.Create("auspiciousDate", fields{"date": synctest.EventDate, "name": "Muhurat", "kind": "muhurtam"})
		},
		edit: fields{"isHidden": true}, creators: onlyOwner, updaters: onlyOwner, deleters: onlyOwner, isAccountWide: true,
	},
	"customer": {
		buildCreate: func(*target) change { return synctest.BuildCustomer() },
		edit:        fields{"phone": "9000000002"}, creators: bookingWriters, updaters: bookingWriters, deleters: managers, isAccountWide: true,
	},
	"package": {
		buildCreate: (*target).BuildPackage,
		edit:        fields{"name": "Silver"}, creators: managers, updaters: managers, deleters: managers,
	},
	"room": {
		buildCreate: (*target).buildFreeRoom,
		edit:        fields{"type": "Suite"}, creators: managers, updaters: managers, deleters: managers,
	},
	"menuItem": {
		buildCreate: (*target).BuildMenuItem,
		edit:        fields{"veg": false}, creators: managers, updaters: managers, deleters: managers,
	},
	"booking": {
		buildCreate: (*target).buildFreeBooking,
		edit:        fields{"guests": 9}, creators: bookingWriters, updaters: bookingWriters, deleters: managers,
	},
	"lineItem": {
		buildCreate: func(g *target) change { return synctest.BuildLineItem(g.saveBooking()) },
		edit:        fields{"qty": 2}, creators: bookingWriters, updaters: bookingWriters, deleters: bookingWriters,
	},
	"enquiry": {
		buildCreate: (*target).BuildEnquiry,
		edit:        fields{"stage": "lost"}, creators: bookingWriters, updaters: bookingWriters, deleters: managers,
	},
	"quotation": {
		buildCreate: func(g *target) change { return synctest.BuildQuotation(g.account.Owner.Save(g.BuildEnquiry())) },
		edit:        fields{"terms": "None"}, creators: bookingWriters, updaters: bookingWriters, deleters: managers,
	},
	"roomAssignment": {
		buildCreate: func(g *target) change {
			return synctest.BuildAssignment(g.saveBooking(), g.account.Owner.Save(g.buildFreeRoom()))
		},
		edit: fields{"guestName": "Ravi"}, creators: bookingWriters, updaters: bookingWriters, deleters: bookingWriters,
	},
	"cateringOrder": {
		buildCreate: func(g *target) change { return synctest.BuildCateringOrder(g.saveBooking()) },
		edit:        fields{"actualPlates": 9}, creators: bookingWriters, updaters: bookingWriters, deleters: bookingWriters,
	},
	"payment": {
		buildCreate: func(g *target) change { return synctest.BuildPayment(g.saveBooking()) },
		edit:        fields{"voidedAt": apitest.StartTime, "voidReason": "Error"}, creators: paymentWriters, updaters: paymentWriters,
	},
	"invoice": {buildCreate: buildEmptyCreate("invoice"), getStored: (*target).saveInvoice, edit: fields{"grandTotal": 1}},
	"creditNote": {
		buildCreate: buildEmptyCreate("creditNote"),
		getStored: func(g *target) change {
			request := g.buildCreditNoteRequest()
			g.account.Owner.Post("/credit-notes", request).RequireSuccess()
			return change{Entity: "creditNote", ID: request.ID}
		},
		edit: fields{"amountPaise": 1},
	},
}

// buildChange returns a change of operation to a record of its own, and the roles that may push it.
func (r entityRow) buildChange(g *target, operation string) (change, roles) {
	if operation == "create" {
		return r.buildCreate(g), r.creators
	}
	var stored change
	if r.getStored != nil {
		stored = r.getStored(g)
	} else {
		stored = g.account.Owner.Save(r.buildCreate(g))
	}
	if operation == "update" {
		return stored.Update(r.edit), r.updaters
	}
	return stored.Delete(), r.deleters
}

func TestEntityTableHasARowForEveryEntity(t *testing.T) {
	assert.ElementsMatch(t, slices.Collect(maps.Keys(schema.GetEntities())), slices.Collect(maps.Keys(entityTable)))
}

func TestEntityTable(t *testing.T) {
	f := newFixture(t, apitest.NewServer(t))
	for entity, row := range entityTable {
		for _, operation := range []string{"create", "update", "delete"} {
			t.Run(entity+"/"+operation, func(t *testing.T) {
				checkOwnVenue(t, f, row, operation)
				if !row.isAccountWide {
					checkOtherVenue(t, f, row, operation)
				}
				// The create of an account-wide record names no id of another account.
				if !row.isAccountWide || operation != "create" {
					checkOtherAccount(t, f, row, operation)
				}
			})
		}
	}
}

// getRefusalStatus returns 422 where a role that writes payments tries to delete one, and otherwise 403.
func getRefusalStatus(pushed change, role api.Role) int {
	if pushed.Entity == "payment" && pushed.Operation == "delete" && slices.Contains(paymentWriters, role) {
		return http.StatusUnprocessableEntity
	}
	return http.StatusForbidden
}

func checkOwnVenue(t *testing.T, f fixture, row entityRow, operation string) {
	for _, role := range allRoles {
		pushed, allowedRoles := row.buildChange(f.own, operation)
		expected := getRefusalStatus(pushed, role)
		if slices.Contains(allowedRoles, role) {
			expected = http.StatusOK
		}

		assert.Equal(t, expected, f.devices[role].Push(pushed).Status, "%s at their own venue", role)
	}
}

func checkOtherVenue(t *testing.T, f fixture, row entityRow, operation string) {
	pushed, _ := row.buildChange(f.otherVenue, operation)
	for role := range access.DefaultPermissions {
		assert.Equal(t, getRefusalStatus(pushed, role), f.devices[role].Push(pushed).Status, "%s at another venue", role)
	}
}

func checkOtherAccount(t *testing.T, f fixture, row entityRow, operation string) {
	pushed, _ := row.buildChange(f.otherAccount, operation)
	for _, role := range allRoles {
		actual := f.devices[role].Push(pushed)

		require.NotNil(t, actual.Error, "%s in another account", role)
		assert.Contains(t, []api.ErrorCode{api.ErrorCodeForbidden, api.ErrorCodeNotFound}, actual.Error.Code, "%s in another account", role)
	}
}

func TestSettingsWriteDoesNotReachAnotherVenue(t *testing.T) {
	f := newFixture(t, apitest.NewServer(t))
	f.devices[owner].Save(f.own.account.GetRolePermission(manager).Update(fields{"flags": []string{"settings.write"}}))
	other := f.otherVenue

	for _, pushed := range []change{other.Record.Update(fields{"capacity": 9}), other.Record.Delete(), other.Morning.Delete()} {
		assert.Equal(t, "403 forbidden", f.devices[manager].Push(pushed).GetOutcome(), "%s %s", pushed.Operation, pushed.Entity)
	}
}

func TestCatalogWriteAloneDeletesNothing(t *testing.T) {
	account := synctest.NewAccount(t)
	account.Owner.Save(account.GetRolePermission(staff).Update(fields{"flags": []string{"catalog.write"}}))
	member := account.AddMember(staff)

	for _, created := range []change{account.BuildRoom("101"), account.BuildMenuItem(), account.BuildPackage()} {
		assert.Equal(t, "403 forbidden", member.Push(member.Save(created).Delete()).GetOutcome(), created.Entity)
	}
}
