package demo

import (
	"fmt"
	"maps"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/model"
	"toran/server/internal/tax"
)

// event describes one booking. addEvent fills the fields below the blank line.
type event struct {
	customer, eventType      string
	venue                    *venue
	day, bookedDay           int
	slotIndex                int
	guests, nonVegPlates     int
	plateRupees, decorRupees int64
	// parent makes the event a further function of a wedding.
	parent *event
	// overrides replaces fields of the booking, which is otherwise confirmed.
	overrides fields

	id, customerID uuid.UUID
	step           *step
	lines          []tax.Line
	paidPaise      int64
}

func (s *script) addEvent(e event) *event {
	if e.parent != nil {
		e.step, e.customerID = e.parent.step, e.parent.customerID
	} else {
		e.step = s.addStep(e.bookedDay, api.RoleManager)
		e.customerID = s.createCustomer(e.step, e.customer)
	}
	slot := e.venue.slots[e.slotIndex]
	s.isSlotTaken[slotKey{day: e.day, slotID: slot.id}] = true
	values := fields{
		"venueId": e.venue.id, "customerId": e.customerID, "date": s.formatDay(e.day), "slotIds": []uuid.UUID{slot.id},
		"eventType": e.eventType, "guests": e.guests, "status": api.BookingStatusConfirmed,
	}
	if e.parent != nil {
		values["parentBookingId"] = e.parent.id
	}
	maps.Copy(values, e.overrides)
	e.id = e.step.createRecord("booking", values)

	e.addLine(nil, buildComponent(api.ItemKindHall, "Hall rental, "+slot.label, 1, slot.rateRupees))
	if e.plateRupees > 0 {
		e.addCateringOrder()
	}
	if e.decorRupees > 0 {
		e.addLine(nil, buildComponent(api.ItemKindDecoration, "Stage and floral décor", 1, e.decorRupees))
	}
	return &e
}

// addLine adds a line item. sourceID is the catering order or room assignment that it bills, or nil.
func (e *event) addLine(sourceID *uuid.UUID, component api.Component) {
	id := uuid.New()
	if sourceID != nil {
		id = model.DeriveID(*sourceID, "lineItem")
	}
	e.step.createRecordWithID("lineItem", id, fields{
		"bookingId": e.id, "kind": component.Kind, "description": component.Description, "qty": component.Qty,
		"unitPaise": component.UnitPaise, "gstRatePct": component.GstRatePct, "hsnSac": component.HsnSac, "sourceId": sourceID,
	})
	e.lines = append(e.lines, tax.Line{Qty: component.Qty, UnitPaise: component.UnitPaise, GstRatePct: component.GstRatePct})
}

func (e *event) addCateringOrder() {
	items := []api.CateringItem{}
	for index, dish := range menu {
		if dish.portionsPerPlate > 0 && (dish.isVeg || e.nonVegPlates > 0) {
			items = append(items, api.CateringItem{MenuItemID: e.venue.menuItemIDs[index], Qty: dish.portionsPerPlate})
		}
	}
	values := fields{"bookingId": e.id, "items": items, "plates": e.guests, "vegPlates": e.guests - e.nonVegPlates}
	if e.nonVegPlates > 0 {
		values["preferences"] = "40 Jain plates: no onion or garlic"
		values["kitchenNotes"] = "Keep the non-veg counter on the far side."
	}
	orderID := model.DeriveID(e.id, "cateringOrder")
	e.step.createRecordWithID("cateringOrder", orderID, values)
	description := map[int]string{morning: "Lunch buffet", evening: "Dinner buffet"}[e.slotIndex]
	e.addLine(&orderID, buildComponent(api.ItemKindFood, description, e.guests, e.plateRupees))
}

// stay is a room assignment at Lotus Hall. A rateRupees of 0 makes it complimentary.
type stay struct {
	roomNumber, guestName   string
	guestType               api.RoomAssignmentGuestType
	checkInDay, checkOutDay int
	rateRupees              int64
}

func (s *script) assignRooms(e *event, stays []stay) {
	for _, stay := range stays {
		id := e.step.createRecord("roomAssignment", fields{
			"roomId": s.lotus.roomIDs[stay.roomNumber], "bookingId": e.id, "guestName": stay.guestName,
			"guestType": stay.guestType, "checkIn": s.formatDay(stay.checkInDay), "checkOut": s.formatDay(stay.checkOutDay),
		})
		if stay.rateRupees > 0 {
			e.addLine(&id, buildComponent(api.ItemKindRoom, "Room "+stay.roomNumber, stay.checkOutDay-stay.checkInDay, stay.rateRupees))
		}
	}
}

// calculateBalanceRupees holds for an event with no discount and no further function.
func (e *event) calculateBalanceRupees() int64 {
	totals, err := tax.CalculateTotals(e.lines, 0, false)
	if err != nil {
		panic(fmt.Sprintf("demo event of %s: %v", e.customer, err))
	}
	return (totals.GrandTotal - e.paidPaise) / paisePerRupee
}

// addPayment records a payment in the booking's own mutation, or later by the accountant.
func (s *script) addPayment(e *event, day int, kind api.PaymentKind, amountRupees int64) {
	step := e.step
	if day != e.bookedDay {
		step = s.addStep(day, api.RoleAccountant)
	}
	modes := []api.PaymentMode{api.PaymentModeUpi, api.PaymentModeCash, api.PaymentModeUpi, api.PaymentModeCard, api.PaymentModeCash}
	if amountRupees >= 1_00_000 {
		modes = []api.PaymentMode{api.PaymentModeBankTransfer, api.PaymentModeBankTransfer, api.PaymentModeCheque}
	}
	s.paymentCount++
	mode := modes[s.paymentCount%len(modes)]
	values := fields{"bookingId": e.id, "kind": kind, "amountPaise": amountRupees * paisePerRupee, "mode": mode, "paidOn": s.formatDay(day)}
	if mode != api.PaymentModeCash {
		values["reference"] = fmt.Sprint(604_211 + 37*s.paymentCount)
	}
	step.createRecord("payment", values)
	if kind == api.PaymentKindPayment {
		e.paidPaise += amountRupees * paisePerRupee
	}
}

func (s *script) addAdvance(e *event, amountRupees int64) {
	s.addPayment(e, e.bookedDay, api.PaymentKindPayment, amountRupees)
}

// settleBalance pays all of the balance except remainingRupees.
func (s *script) settleBalance(e *event, day int, remainingRupees int64) {
	s.addPayment(e, day, api.PaymentKindPayment, e.calculateBalanceRupees()-remainingRupees)
}

func (s *script) issueInvoice(e *event, day int) uuid.UUID {
	request := &api.InvoiceRequest{ID: uuid.New(), BookingID: e.id}
	s.addStep(day, api.RoleAccountant).invoice = request
	return request.ID
}
