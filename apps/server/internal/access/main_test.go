package access_test

import (
	"strconv"
	"testing"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
	"toran/server/internal/testdb"
)

type (
	fields = synctest.Fields
	change = synctest.Change
	roles  = []api.Role
)

const (
	owner      = api.RoleOwner
	manager    = api.RoleManager
	accountant = api.RoleAccountant
	frontDesk  = api.RoleFrontdesk
	staff      = api.RoleStaff
)

var (
	// allRoles lists the owner last, because the owner's request may end the account.
	allRoles       = roles{staff, frontDesk, accountant, manager, owner}
	onlyOwner      = roles{owner}
	managers       = roles{owner, manager}
	bookingWriters = roles{owner, manager, frontDesk}
	paymentWriters = roles{owner, manager, accountant}
)

func TestMain(m *testing.M) { testdb.Main(m) }

// target saves, as its account's owner, the records that a request names at one venue.
type target struct {
	*synctest.Venue
	account  *synctest.Account
	gstin    string
	sequence int
}

// fixture has a member of each role at the own venue, and two venues that are not theirs.
type fixture struct {
	devices                       map[api.Role]*synctest.Device
	own, otherVenue, otherAccount *target
}

func newFixture(t *testing.T, instance *apitest.Server) fixture {
	t.Helper()
	account, otherAccount := synctest.AddAccount(t, instance), synctest.AddAccount(t, instance)
	devices := map[api.Role]*synctest.Device{owner: account.Owner}
	for role := range access.DefaultPermissions {
		devices[role] = account.AddMember(role)
	}
	return fixture{
		devices,
		newTarget(account, account.Venue, "27AAAAA0000A1Z5"),
		newTarget(account, account.AddVenue(), "27BBBBB0000B1Z5"),
		newTarget(otherAccount, otherAccount.Venue, "27CCCCC0000C1Z5"),
	}
}

func newTarget(account *synctest.Account, venue *synctest.Venue, gstin string) *target {
	account.Owner.Save(venue.Record.Update(fields{"gstin": gstin}))
	return &target{Venue: venue, account: account, gstin: gstin}
}

// getNextNumber returns a number that keeps each record from conflicting with the earlier ones.
func (g *target) getNextNumber() int {
	g.sequence++
	return g.sequence
}

func (g *target) buildFreeBooking() change {
	return g.BuildBooking().With(fields{"date": synctest.AddDays(g.getNextNumber())})
}

func (g *target) buildFreeRoom() change {
	return g.BuildRoom(strconv.Itoa(g.getNextNumber()))
}

func (g *target) saveBooking() change {
	wedding := g.buildFreeBooking()
	return g.account.Owner.Save(wedding, synctest.BuildLineItem(wedding))
}

func (g *target) saveInvoice() change {
	request := api.InvoiceRequest{ID: uuid.New(), BookingID: g.saveBooking().ID}
	g.account.Owner.Post("/invoices", request).RequireSuccess()
	return change{Entity: "invoice", ID: request.ID}
}

func (g *target) buildCreditNoteRequest() api.CreditNoteRequest {
	return api.CreditNoteRequest{ID: uuid.New(), InvoiceID: g.saveInvoice().ID, AmountPaise: 100, Reason: "Error"}
}
