package demo

import (
	"toran/server/api"
	"toran/server/internal/model"
)

const (
	byPhone    = api.EnquirySourcePhone
	byWhatsApp = api.EnquirySourceWhatsapp
	byWalkIn   = api.EnquirySourceWalkin
)

var enquirySources = []api.EnquirySource{byPhone, byWhatsApp, byWhatsApp, byWalkIn}

type enquiry struct {
	customer, eventType               string
	venue                             *venue
	source                            api.EnquirySource
	stage                             api.EnquiryStage
	createdDay, followUpDay, eventDay int
	guests                            int
	budgetRupees                      int64
	// note is the reason of a lost enquiry.
	note string
}

func (s *script) addEnquiries() {
	for _, e := range []enquiry{
		{"Patil family", "Wedding", s.lawn, byWhatsApp, api.EnquiryStageNegotiating, -14, -1, 76, 600, 8_00_000, "Wants the décor included in the rent."},
		{"Mehta family", "Reception", s.lotus, byWalkIn, api.EnquiryStageSiteVisit, -6, 0, 10, 300, 3_50_000, "Visited with the parents. Asked about parking."},
		{"Kothari Jewellers", "Conference", s.pearl, byPhone, api.EnquiryStageNew, -1, 0, 50, 120, 1_20_000, ""},
		{"Sethi family", "Wedding", s.lawn, byPhone, api.EnquiryStageContacted, -4, 4, 87, 800, 12_00_000, "Needs 20 rooms."},
		{"Kamat family", "Engagement", s.lotus, byWhatsApp, api.EnquiryStageNew, 0, 1, 52, 200, 2_50_000, ""},
		{"Ansari family", "Reception", s.lawn, byWalkIn, api.EnquiryStageNew, 0, 2, 64, 700, 9_00_000, ""},
		{"Lakshmi Raman", "Birthday", s.pearl, byWhatsApp, api.EnquiryStageContacted, -3, 2, 48, 80, 90_000, "Sixtieth birthday, lunch only."},
		{"Bhatia family", "Sangeet", s.lotus, byPhone, api.EnquiryStageSiteVisit, -9, 3, 58, 280, 4_00_000, ""},
		{"Wagh family", "Wedding", s.lotus, byWalkIn, api.EnquiryStageNegotiating, -11, 5, 95, 500, 6_50_000, "Comparing with two other halls."},
		{"Saxena family", "Wedding", s.lawn, byPhone, api.EnquiryStageLost, -21, 0, 15, 900, 10_00_000, "Date not free"},
		{"Dixit family", "Reception", s.lotus, byWhatsApp, api.EnquiryStageLost, -8, 0, 40, 350, 2_00_000, "Price too high"},
	} {
		s.addEnquiry(e)
	}
}

func (s *script) addEnquiry(e enquiry) {
	step := s.addStep(e.createdDay, api.RoleFrontdesk)
	values := fields{
		"venueId": e.venue.id, "customerId": s.createCustomer(step, e.customer), "source": e.source, "stage": e.stage,
		"eventType": e.eventType, "eventDate": s.formatDay(e.eventDay), "guests": e.guests, "budgetPaise": e.budgetRupees * paisePerRupee,
	}
	if e.stage == api.EnquiryStageLost {
		values["lostReason"] = e.note
	} else {
		values["note"], values["followUpOn"] = e.note, s.formatDay(e.followUpDay)
	}
	id := step.createRecord("enquiry", values)
	if e.stage != api.EnquiryStageNegotiating {
		return
	}
	slot := e.venue.slots[evening]
	step.createRecordWithID("quotation", model.DeriveID(id, "quotation"), fields{
		"enquiryId": id, "slotIds": model.IDs{slot.id}, "validUntil": s.formatDay(7), "terms": terms,
		"items": []api.Component{
			buildComponent(api.ItemKindHall, "Hall rental, "+slot.label, 1, slot.rateRupees),
			buildComponent(api.ItemKindFood, "Dinner buffet", e.guests, 900),
			buildComponent(api.ItemKindDecoration, "Stage and floral décor", 1, 75_000),
		},
	})
}

func (s *script) addWonEnquiry(e *event, source api.EnquirySource) {
	e.step.createRecord("enquiry", fields{
		"venueId": e.venue.id, "customerId": e.customerID, "source": source, "stage": api.EnquiryStageWon, "bookingId": e.id,
		"eventType": e.eventType, "eventDate": s.formatDay(e.day), "guests": e.guests,
	})
}
