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

func buildConversion(enquiry, wedding synctest.Change) []synctest.Change {
	return []synctest.Change{wedding, enquiry.Update(fields{"stage": "won", "bookingId": wedding.ID})}
}

func TestConvertMarksTheEnquiryWonAndLinksTheBooking(t *testing.T) {
	account := synctest.NewAccount(t)
	enquiry := account.Owner.Save(account.BuildEnquiry().With(fields{"stage": "negotiating"}))

	wedding := account.AddMember(api.RoleFrontdesk).Save(buildConversion(enquiry, account.BuildBooking())...)

	assert.Subset(t, account.Owner.Find(enquiry), fields{"stage": "won", "bookingId": wedding.ID.String()})
}

func TestConvertOntoATakenSlotLeavesTheEnquiryOpen(t *testing.T) {
	account := synctest.NewAccount(t)
	enquiry := account.Owner.Save(account.BuildEnquiry(), account.BuildBooking())

	actual := account.Owner.Push(buildConversion(enquiry, account.BuildBooking())...)

	assert.Equal(t, "409 slot_conflict slotIds", actual.GetOutcome())
	assert.Equal(t, "new", account.Owner.Find(enquiry)["stage"])
}

func TestSecondConversionIsRefusedEvenIfMadeEarlier(t *testing.T) {
	account := synctest.NewAccount(t)
	enquiry := account.Owner.Save(account.BuildEnquiry())
	account.Server.Clock.Advance(time.Hour)
	first := account.Owner.Save(buildConversion(enquiry, account.BuildBooking())...)

	actual := account.Owner.PushMutations(synctest.NewMutation(apitest.StartTime, buildConversion(enquiry, account.BuildBooking())...))

	assert.Equal(t, "409 enquiry_converted bookingId", actual.GetOutcome())
	assert.Equal(t, first.ID.String(), *actual.Error.ConflictingID)
}

func TestConvertedEnquiryStaysWon(t *testing.T) {
	account := synctest.NewAccount(t)
	enquiry := account.Owner.Save(account.BuildEnquiry())
	account.Owner.Save(buildConversion(enquiry, account.BuildBooking())...)

	account.Owner.Save(enquiry.Update(fields{"stage": "contacted"}))

	assert.Equal(t, "won", account.Owner.Find(enquiry)["stage"])
}

func TestDeletingTheBookingReopensItsEnquiry(t *testing.T) {
	account := synctest.NewAccount(t)
	enquiry := account.Owner.Save(account.BuildEnquiry())
	wedding := account.Owner.Save(buildConversion(enquiry, account.BuildBooking())...)

	account.Owner.Save(wedding.Delete())

	assert.Subset(t, account.Owner.Find(enquiry), fields{"stage": "negotiating", "bookingId": nil})
}

func TestLinkingABookingNeedsBookingWrite(t *testing.T) {
	account := synctest.NewAccount(t)
	enquiry, wedding := account.BuildEnquiry(), account.BuildBooking()
	account.Owner.Save(enquiry, wedding, account.GetRolePermission(api.RoleStaff).Update(fields{"flags": []string{"enquiry.write"}}))

	assert.Equal(t, "403 forbidden", account.AddMember(api.RoleStaff).Push(enquiry.Update(fields{"bookingId": wedding.ID})).GetOutcome())
}

func TestQuotationHoldsNoSlot(t *testing.T) {
	account := synctest.NewAccount(t)
	enquiry := account.BuildEnquiry().With(fields{"eventDate": synctest.EventDate})
	account.Owner.Save(enquiry, synctest.BuildQuotation(enquiry).With(fields{"slotIds": []uuid.UUID{account.Evening.ID}}))

	assert.Equal(t, "200", account.Owner.Push(account.BuildBooking()).GetOutcome())
}

func TestDeletingAnEnquiryDeletesItsQuotation(t *testing.T) {
	account := synctest.NewAccount(t)
	enquiry := account.BuildEnquiry()
	quotation := account.Owner.Save(synctest.BuildQuotation(enquiry), enquiry)

	account.Owner.Save(enquiry.Delete())

	assert.Nil(t, account.Owner.Find(quotation))
}
