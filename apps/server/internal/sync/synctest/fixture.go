package synctest

import (
	"fmt"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/model"
)

// EventDate is a date after apitest.StartTime.
const EventDate = "2026-12-12"

var phoneCount atomic.Int64

// Account is an account with an owner, one venue and one customer.
type Account struct {
	*Venue
	Server     *apitest.Server
	Owner      *Device
	OwnerPhone string

	t testing.TB
}

// Venue builds valid changes for one saved venue with two slots. Change.With varies them.
type Venue struct {
	Record, Morning, Evening, Customer Change
}

// NewAccount starts a server and sets an account up on it.
func NewAccount(t testing.TB) *Account {
	t.Helper()
	return AddAccount(t, apitest.NewServer(t))
}

// AddAccount sets another account up on server.
func AddAccount(t testing.TB, server *apitest.Server) *Account {
	t.Helper()
	phone := GeneratePhone()
	created := &Account{Server: server, Owner: NewDevice(t, server.Clock, server.CreateOwner(phone)), OwnerPhone: phone, t: t}
	created.Venue = created.AddVenue()
	return created
}

// GeneratePhone returns a number that no other user of the process has.
func GeneratePhone() string {
	return fmt.Sprintf("98%08d", phoneCount.Add(1))
}

// AddVenue is SaveVenue as the account's owner.
func (a *Account) AddVenue() *Venue {
	a.t.Helper()
	return SaveVenue(a.Owner)
}

// SaveVenue saves a venue with a morning slot, an evening slot and a customer.
func SaveVenue(owner *Device) *Venue {
	owner.t.Helper()
	added := &Venue{Record: BuildVenue(), Customer: BuildCustomer()}
	added.Morning, added.Evening = added.BuildSlot("08:00", "14:00"), added.BuildSlot("19:00", "02:00")
	owner.Save(added.Record, added.Morning, added.Evening, added.Customer)
	return added
}

// SaveBooking saves a confirmed booking of ₹1,18,000 at the account's first venue, with overrides.
func (a *Account) SaveBooking(overrides Fields) Change {
	a.t.Helper()
	booking := a.BuildBooking().With(Fields{"status": "confirmed"}).With(overrides)
	return a.Owner.Save(booking, BuildLineItem(booking))
}

// AddMember invites a member to the account's first venue, or to venues, and signs them in.
func (a *Account) AddMember(role api.Role, venues ...*Venue) *Device {
	a.t.Helper()
	venueIDs := []uuid.UUID{a.Record.ID}
	if len(venues) > 0 {
		venueIDs = nil
	}
	for _, assigned := range venues {
		venueIDs = append(venueIDs, assigned.Record.ID)
	}
	phone := GeneratePhone()
	a.Owner.Save(Create("member", Fields{"role": role, "phone": phone, "name": "Meera", "venueIds": venueIDs}))
	return NewDevice(a.t, a.Server.Clock, a.Server.SignIn(phone))
}

// GetMember returns the member record of device, to update or delete.
func GetMember(device *Device) Change {
	return Change{Entity: "member", ID: device.MemberID()}
}

// GetRolePermission returns the rolePermission record of role, to update or delete.
func (a *Account) GetRolePermission(role api.Role) Change {
	return Change{Entity: "rolePermission", ID: model.DeriveID(a.Owner.AccountID(), string(role))}
}

// SaveEveryEntity gives venue a confirmed booking and one record of each other entity. It returns the booking.
func (a *Account) SaveEveryEntity(venue *Venue) Change {
	wedding := venue.BuildBooking().With(Fields{"status": "confirmed", "discountPaise": 100})
	room, enquiry := venue.BuildRoom("101"), venue.BuildEnquiry()
	a.Owner.Save(
		wedding, BuildLineItem(wedding), BuildCateringOrder(wedding), BuildPayment(wedding),
		room, BuildAssignment(wedding, room), enquiry, BuildQuotation(enquiry),
		venue.BuildPackage(), venue.BuildMenuItem(),
		Create("auspiciousDate", Fields{"date": EventDate, "name": "Muhurat", "kind": "muhurtam"}),
	)
	invoiceID := uuid.New()
	a.Owner.Post("/invoices", api.InvoiceRequest{ID: invoiceID, BookingID: wedding.ID}).RequireSuccess()
	a.Owner.Post("/credit-notes", api.CreditNoteRequest{ID: uuid.New(), InvoiceID: invoiceID, AmountPaise: 100, Reason: "Error"}).RequireSuccess()
	return wedding
}
