package synctest

import (
	"time"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/model"
)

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

// AddDays returns the date dayCount days after EventDate.
func AddDays(dayCount int) string {
	return time.Date(2026, time.December, 12+dayCount, 0, 0, 0, 0, time.UTC).Format(time.DateOnly)
}
