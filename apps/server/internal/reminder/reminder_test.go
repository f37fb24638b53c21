package reminder_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/clock"
	"toran/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.Main(m) }

// fixture is an account whose clock reads 2026-11-02.
type fixture struct {
	server *apitest.Server
	owner  *apitest.Client
	hall   apitest.Hall
}

func createFixture(t *testing.T) fixture {
	s := apitest.NewServer(t)
	owner := s.CreateOwner("9811111111")
	return fixture{server: s, owner: owner, hall: owner.CreateHall("HALL")}
}

func (f fixture) buildEnquiry(stage api.EnquiryStage, followUpOn string) api.Change {
	return apitest.BuildCreate("enquiry", apitest.Fields{
		"venueId": f.hall.VenueID, "customerId": f.hall.CustomerID, "source": "phone", "stage": stage, "followUpOn": followUpOn,
	})
}

func (f fixture) recordPayment(bookingID string, amountPaise int64) {
	f.owner.Apply(apitest.BuildCreate("payment", apitest.Fields{
		"bookingId": bookingID, "amountPaise": amountPaise, "mode": "upi", "paidOn": "2026-11-02",
	}))
}

func listReminders(client *apitest.Client) []api.Reminder {
	return apitest.Decode[[]api.Reminder](client.Get("/reminders").RequireSuccess())
}

// summarizeReminders returns "kind dueOn" for each reminder, followed by the amount if it has one.
func summarizeReminders(client *apitest.Client) []string {
	var summaries []string
	for _, reminder := range listReminders(client) {
		summary := fmt.Sprintf("%s %s", reminder.Kind, reminder.DueOn)
		if reminder.AmountPaise != nil {
			summary += fmt.Sprintf(" %d", *reminder.AmountPaise)
		}
		summaries = append(summaries, summary)
	}
	return summaries
}

func TestEmptyAccountHasAnEmptyList(t *testing.T) {
	assert.JSONEq(t, `[]`, string(createFixture(t).owner.Get("/reminders").Body))
}

func TestFollowUpFiresAtNineInIndia(t *testing.T) {
	f := createFixture(t)
	enquiry := f.buildEnquiry(api.EnquiryStageNew, "2026-11-05")
	f.owner.Apply(enquiry)

	expected := []api.Reminder{{
		ID:           "follow_up_due:" + enquiry.ID + ":2026-11-05",
		Kind:         api.ReminderKindFollowUpDue,
		RecordID:     uuid.MustParse(enquiry.ID),
		CustomerName: "Meera Joshi",
		DueOn:        "2026-11-05",
		FireAt:       time.Date(2026, time.November, 5, 3, 30, 0, 0, time.UTC),
	}}
	assert.Equal(t, expected, listReminders(f.owner))
}

func TestLostEnquiryHasNoReminder(t *testing.T) {
	f := createFixture(t)
	f.owner.Apply(f.buildEnquiry(api.EnquiryStageLost, "2026-11-05"))

	assert.Empty(t, listReminders(f.owner))
}

func TestReminderLeavesTheListAtIndianMidnight(t *testing.T) {
	f := createFixture(t)
	f.owner.Apply(f.buildEnquiry(api.EnquiryStageNew, "2026-11-02"), f.buildEnquiry(api.EnquiryStageNew, "2026-11-03"))

	f.server.Clock.Set(time.Date(2026, time.November, 3, 0, 0, 0, 0, clock.India))

	assert.Equal(t, []string{"follow_up_due 2026-11-03"}, summarizeReminders(f.owner))
}

func TestConfirmedBookingHasNoHoldReminder(t *testing.T) {
	f := createFixture(t)
	bookingID := f.owner.CreateBooking(f.hall, "2026-12-12", apitest.Fields{"status": "tentative", "holdUntil": "2026-11-04"})

	f.owner.Apply(apitest.BuildUpdate("booking", bookingID, apitest.Fields{"status": "confirmed"}))

	assert.Equal(t, []string{"balance_due 2026-12-12 11800000"}, summarizeReminders(f.owner))
}

func TestBalanceRemindersFollowTheUnpaidInstalments(t *testing.T) {
	f := createFixture(t)
	bookingID := f.owner.CreateBooking(f.hall, "2026-12-12", apitest.Fields{"instalments": []api.Instalment{
		{DueOn: "2026-11-02", AmountPaise: 3_000_000},
		{DueOn: "2026-11-20", AmountPaise: 5_000_000},
		{DueOn: "2026-12-12", AmountPaise: 3_800_000},
	}})

	f.recordPayment(bookingID, 4_000_000)

	expected := []string{"balance_due 2026-11-20 4000000", "balance_due 2026-12-12 7800000"}
	assert.Equal(t, expected, summarizeReminders(f.owner))
}

func TestPaidBookingHasNoBalanceReminder(t *testing.T) {
	f := createFixture(t)

	f.recordPayment(f.owner.CreateBooking(f.hall, "2026-12-12", nil), 11_800_000)

	assert.Empty(t, listReminders(f.owner))
}

func TestMemberGetsOnlyTheRemindersOfTheirRoleAndVenues(t *testing.T) {
	f := createFixture(t)
	f.owner.Apply(f.buildEnquiry(api.EnquiryStageNew, "2026-11-03"))
	f.owner.CreateBooking(f.hall, "2026-12-12", apitest.Fields{"status": "tentative", "holdUntil": "2026-11-04"})
	const followUp, hold, balance = "follow_up_due 2026-11-03", "hold_expiring 2026-11-04", "balance_due 2026-12-12 11800000"

	for index, member := range []struct {
		role     api.Role
		venueID  string
		expected []string
	}{
		{api.RoleManager, f.hall.VenueID, []string{followUp, hold, balance}},
		{api.RoleAccountant, f.hall.VenueID, []string{balance}},
		{api.RoleFrontdesk, f.hall.VenueID, []string{followUp, hold}},
		{api.RoleStaff, f.hall.VenueID, nil},
		{api.RoleManager, f.owner.CreateHall("LAWN").VenueID, nil},
	} {
		phone := fmt.Sprintf("982222222%d", index)
		f.owner.Invite(phone, member.role, member.venueID)

		assert.Equal(t, member.expected, summarizeReminders(f.server.SignIn(phone)), "member %d (%s)", index, member.role)
	}
}

func TestListKeepsTheEarliestSixty(t *testing.T) {
	f := createFixture(t)
	var enquiries []api.Change
	for dayCount := 70; dayCount > 0; dayCount-- {
		enquiries = append(enquiries, f.buildEnquiry(api.EnquiryStageNew, clock.FormatDate(apitest.StartTime.AddDate(0, 0, dayCount))))
	}
	f.owner.Apply(enquiries...)

	reminders := listReminders(f.owner)

	require.Len(t, reminders, 60)
	assert.Equal(t, []string{"2026-11-03", "2027-01-01"}, []string{reminders[0].DueOn, reminders[59].DueOn})
}
