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
	created := &Account{Server: server, Owner: NewDevice(t, server, server.CreateOwner(phone)), OwnerPhone: phone, t: t}
	created.Venue = created.AddVenue()
	return created
}

// GeneratePhone returns a number that no other user of the process has.
func GeneratePhone() string {
	return fmt.Sprintf("98%08d", phoneCount.Add(1))
}

// AddVenue saves a venue with a morning slot, an evening slot and a customer.
func (a *Account) AddVenue() *Venue {
	a.t.Helper()
	added := &Venue{Record: BuildVenue(), Customer: BuildCustomer()}
	added.Morning, added.Evening = added.BuildSlot("08:00", "14:00"), added.BuildSlot("19:00", "02:00")
	a.Owner.Save(added.Record, added.Morning, added.Evening, added.Customer)
	return added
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
	return NewDevice(a.t, a.Server, a.Server.SignIn(phone))
}

// GetMember returns the member record of device, to update or delete.
func GetMember(device *Device) Change {
	return Change{Entity: "member", ID: device.MemberID()}
}

// GetRolePermission returns the rolePermission record of role, to update or delete.
func (a *Account) GetRolePermission(role api.Role) Change {
	return Change{Entity: "rolePermission", ID: model.DeriveID(a.Owner.AccountID(), string(role))}
}

// BuildVenue returns the create of a venue.
func BuildVenue() Change {
	return Create("venue", Fields{"name": "Shubham Hall", "type": "banquet_hall", "capacity": 500, "stateCode": "27"})
}

// BuildCustomer returns the create of a customer.
func BuildCustomer() Change {
	return Create("customer", Fields{"name": "Asha Patil", "phone": "9000000001", "stateCode": "27"})
}

// BuildSlot returns the create of a slot.
func (v *Venue) BuildSlot(start, end string) Change {
	return Create("slot", Fields{"venueId": v.Record.ID, "label": "Slot", "start": start, "end": end, "baseRatePaise": 10_000_000})
}

// BuildBooking returns the create of a tentative booking for the evening of EventDate.
func (v *Venue) BuildBooking() Change {
	return Create("booking", Fields{
		"venueId": v.Record.ID, "customerId": v.Customer.ID, "date": EventDate,
		"slotIds": []uuid.UUID{v.Evening.ID}, "eventType": "Wedding", "guests": 300,
	})
}

// BuildChild returns the create of a function of parent on the morning of EventDate.
func (v *Venue) BuildChild(parent Change) Change {
	return v.BuildBooking().With(Fields{
		"parentBookingId": parent.ID, "customerId": parent.Fields["customerId"], "slotIds": []uuid.UUID{v.Morning.ID},
	})
}

// BuildEnquiry returns the create of an enquiry.
func (v *Venue) BuildEnquiry() Change {
	return Create("enquiry", Fields{"venueId": v.Record.ID, "customerId": v.Customer.ID, "source": "whatsapp"})
}

// BuildRoom returns the create of a room.
func (v *Venue) BuildRoom(number string) Change {
	return Create("room", Fields{"venueId": v.Record.ID, "number": number, "type": "Deluxe", "ratePaise": 300_000})
}

// BuildMenuItem returns the create of a dish.
func (v *Venue) BuildMenuItem() Change {
	return Create("menuItem", Fields{"venueId": v.Record.ID, "name": "Dal", "category": "Main", "veg": true, "pricePerPlatePaise": 9_000})
}

// BuildPackage returns the create of a package.
func (v *Venue) BuildPackage() Change {
	return Create("package", Fields{"venueId": v.Record.ID, "name": "Gold", "components": buildComponents()})
}

func buildComponents() []Fields {
	return []Fields{{"kind": "hall", "description": "Hall", "qty": 1, "unitPaise": 10_000_000, "gstRatePct": 18}}
}

// BuildQuotation returns the create of the quotation of source.
func BuildQuotation(source Change) Change {
	return derive(source, Create("quotation", Fields{"enquiryId": source.ID, "items": buildComponents(), "validUntil": EventDate}))
}

// BuildLineItem returns the create of a hall line of ₹1,00,000 at 18%.
func BuildLineItem(owner Change) Change {
	return Create("lineItem", Fields{
		"bookingId": owner.ID, "kind": "hall", "description": "Hall", "qty": 1,
		"unitPaise": 10_000_000, "gstRatePct": 18, "hsnSac": "997212",
	})
}

// BuildSourcedLine returns the create of the line that bills source, an assignment or a catering order.
func BuildSourcedLine(source Change, kind api.ItemKind) Change {
	return derive(source, BuildLineItem(source).With(Fields{"bookingId": source.Fields["bookingId"], "sourceId": source.ID, "kind": kind}))
}

// BuildAssignment returns the create of a stay from 10 to 12 December.
func BuildAssignment(owner, assignedRoom Change) Change {
	return Create("roomAssignment", Fields{"bookingId": owner.ID, "roomId": assignedRoom.ID, "checkIn": "2026-12-10", "checkOut": EventDate})
}

// BuildCateringOrder returns the create of the catering order of owner.
func BuildCateringOrder(owner Change) Change {
	return derive(owner, Create("cateringOrder", Fields{"bookingId": owner.ID, "plates": 300, "vegPlates": 200}))
}

// BuildPayment returns the create of an advance of ₹50,000.
func BuildPayment(owner Change) Change {
	return Create("payment", Fields{"bookingId": owner.ID, "amountPaise": 5_000_000, "mode": "upi", "paidOn": "2026-11-02"})
}

func derive(source, change Change) Change {
	change.ID = model.DeriveID(source.ID, change.Entity)
	return change
}

// SaveEveryEntity gives location a confirmed booking and one record of each other entity. It returns the booking.
func (a *Account) SaveEveryEntity(location *Venue) Change {
	wedding := location.BuildBooking().With(Fields{"status": "confirmed", "discountPaise": 100})
	suite, lead := location.BuildRoom("101"), location.BuildEnquiry()
	a.Owner.Save(
		wedding, BuildLineItem(wedding), BuildCateringOrder(wedding), BuildPayment(wedding),
		suite, BuildAssignment(wedding, suite), lead, BuildQuotation(lead),
		location.BuildPackage(), location.BuildMenuItem(),
		Create("auspiciousDate", Fields{"date": EventDate, "name": "Muhurat", "kind": "muhurtam"}),
	)
	invoiceID := uuid.New()
	a.Owner.Post("/invoices", api.InvoiceRequest{ID: invoiceID, BookingID: wedding.ID}).RequireSuccess()
	a.Owner.Post("/credit-notes", api.CreditNoteRequest{ID: uuid.New(), InvoiceID: invoiceID, AmountPaise: 100, Reason: "Error"}).RequireSuccess()
	return wedding
}
