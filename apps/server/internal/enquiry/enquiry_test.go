package enquiry_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

func buildConversion(lead, wedding synctest.Change) []synctest.Change {
	return []synctest.Change{wedding, lead.Update(fields{"stage": "won", "bookingId": wedding.ID})}
}

func TestConvertMarksTheEnquiryWonAndLinksTheBooking(t *testing.T) {
	hall := synctest.NewAccount(t)
	lead := hall.Owner.Save(hall.BuildEnquiry().With(fields{"stage": "negotiating"}))

	wedding := hall.AddMember(api.RoleFrontdesk).Save(buildConversion(lead, hall.BuildBooking())...)

	assert.Subset(t, hall.Owner.Find(lead), fields{"stage": "won", "bookingId": wedding.ID.String()})
}

func TestConvertOntoATakenSlotLeavesTheEnquiryOpen(t *testing.T) {
	hall := synctest.NewAccount(t)
	lead := hall.Owner.Save(hall.BuildEnquiry(), hall.BuildBooking())

	actual := hall.Owner.Push(buildConversion(lead, hall.BuildBooking())...)

	assert.Equal(t, "409 slot_conflict slotIds", actual.GetOutcome())
	assert.Equal(t, "new", hall.Owner.Find(lead)["stage"])
}

func TestSecondConversionIsRefusedEvenIfMadeEarlier(t *testing.T) {
	hall := synctest.NewAccount(t)
	lead := hall.Owner.Save(hall.BuildEnquiry())
	hall.Server.Clock.Advance(time.Hour)
	first := hall.Owner.Save(buildConversion(lead, hall.BuildBooking())...)

	actual := hall.Owner.PushMutations(synctest.NewMutation(apitest.StartTime, buildConversion(lead, hall.BuildBooking())...))

	assert.Equal(t, "409 enquiry_converted bookingId", actual.GetOutcome())
	assert.Equal(t, first.ID.String(), *actual.Error.ConflictingID)
}

func TestConvertedEnquiryStaysWon(t *testing.T) {
	hall := synctest.NewAccount(t)
	lead := hall.Owner.Save(hall.BuildEnquiry())
	hall.Owner.Save(buildConversion(lead, hall.BuildBooking())...)

	hall.Owner.Save(lead.Update(fields{"stage": "contacted"}))

	assert.Equal(t, "won", hall.Owner.Find(lead)["stage"])
}

func TestDeletingTheBookingReopensItsEnquiry(t *testing.T) {
	hall := synctest.NewAccount(t)
	lead := hall.Owner.Save(hall.BuildEnquiry())
	wedding := hall.Owner.Save(buildConversion(lead, hall.BuildBooking())...)

	hall.Owner.Save(wedding.Delete())

	assert.Subset(t, hall.Owner.Find(lead), fields{"stage": "negotiating", "bookingId": nil})
}

func TestLinkingABookingNeedsBookingWrite(t *testing.T) {
	hall := synctest.NewAccount(t)
	lead, wedding := hall.BuildEnquiry(), hall.BuildBooking()
	hall.Owner.Save(lead, wedding, hall.GetRolePermission(api.RoleStaff).Update(fields{"flags": []string{"enquiry.write"}}))

	assert.Equal(t, "403 forbidden", hall.AddMember(api.RoleStaff).Push(lead.Update(fields{"bookingId": wedding.ID})).GetOutcome())
}

func TestQuotationHoldsNoSlot(t *testing.T) {
	hall := synctest.NewAccount(t)
	lead := hall.BuildEnquiry().With(fields{"eventDate": synctest.EventDate})
	hall.Owner.Save(lead, synctest.BuildQuotation(lead).With(fields{"slotIds": []uuid.UUID{hall.Evening.ID}}))

	assert.Equal(t, "200", hall.Owner.Push(hall.BuildBooking()).GetOutcome())
}

func TestDeletingAnEnquiryDeletesItsQuotation(t *testing.T) {
	hall := synctest.NewAccount(t)
	lead := hall.BuildEnquiry()
	quotation := hall.Owner.Save(synctest.BuildQuotation(lead), lead)

	hall.Owner.Save(lead.Delete())

	assert.Nil(t, hall.Owner.Find(quotation))
}
