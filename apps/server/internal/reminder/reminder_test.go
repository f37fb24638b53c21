package reminder_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/clock"
	"toran/server/internal/sync/synctest"
	"toran/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.Main(m) }

type fields = synctest.Fields

func buildEnquiry(account *synctest.Account, followUpOn string) synctest.Change {
	return account.BuildEnquiry().With(fields{"followUpOn": followUpOn})
}

func listReminders(device *synctest.Device) []api.Reminder {
	return apitest.Decode[[]api.Reminder](device.Get("/reminders").RequireSuccess())
}

// summarizeReminders returns "kind dueOn" for each reminder, followed by the amount if it has one.
func summarizeReminders(device *synctest.Device) []string {
	var summaries []string
	for _, reminder := range listReminders(device) {
		summary := fmt.Sprintf("%s %s", reminder.Kind, reminder.DueOn)
		if reminder.AmountPaise != nil {
			summary += fmt.Sprintf(" %d", *reminder.AmountPaise)
		}
		summaries = append(summaries, summary)
	}
	return summaries
}

func TestEmptyAccountHasAnEmptyList(t *testing.T) {
	assert.JSONEq(t, `[]`, string(synctest.NewAccount(t).Owner.Get("/reminders").Body))
}

func TestFollowUpFiresAtNineInIndia(t *testing.T) {
	account := synctest.NewAccount(t)
	enquiry := buildEnquiry(account, "2026-11-05")
	account.Owner.Save(enquiry)

	expected := []api.Reminder{{
		ID:           "follow_up_due:" + enquiry.ID.String() + ":2026-11-05",
		Kind:         api.ReminderKindFollowUpDue,
		RecordID:     enquiry.ID,
		CustomerName: "Asha Patil",
		DueOn:        "2026-11-05",
		FireAt:       time.Date(2026, time.November, 5, 3, 30, 0, 0, time.UTC),
	}}
	assert.Equal(t, expected, listReminders(account.Owner))
}

func TestLostEnquiryHasNoReminder(t *testing.T) {
	account := synctest.NewAccount(t)
	account.Owner.Save(buildEnquiry(account, "2026-11-05").With(fields{"stage": "lost"}))

	assert.Empty(t, listReminders(account.Owner))
}

func TestReminderLeavesTheListAtIndianMidnight(t *testing.T) {
	account := synctest.NewAccount(t)
	account.Owner.Save(buildEnquiry(account, "2026-11-02"), buildEnquiry(account, "2026-11-03"))

	account.Server.Clock.Set(time.Date(2026, time.November, 3, 0, 0, 0, 0, clock.India))

	assert.Equal(t, []string{"follow_up_due 2026-11-03"}, summarizeReminders(account.Owner))
}

func TestConfirmedBookingHasNoHoldReminder(t *testing.T) {
	account := synctest.NewAccount(t)
	booking := account.SaveBooking(fields{"status": "tentative", "holdUntil": "2026-11-04"})

	account.Owner.Save(booking.Update(fields{"status": "confirmed"}))

	assert.Equal(t, []string{"balance_due 2026-12-12 11800000"}, summarizeReminders(account.Owner))
}

func TestBalanceRemindersFollowTheUnpaidInstalments(t *testing.T) {
	account := synctest.NewAccount(t)
	booking := account.SaveBooking(fields{"instalments": []api.Instalment{
		{DueOn: "2026-11-02", AmountPaise: 3_000_000},
		{DueOn: "2026-11-20", AmountPaise: 5_000_000},
		{DueOn: "2026-12-12", AmountPaise: 3_800_000},
	}})

	account.Owner.Save(synctest.BuildPayment(booking).With(fields{"amountPaise": 4_000_000}))

	expected := []string{"balance_due 2026-11-20 4000000", "balance_due 2026-12-12 7800000"}
	assert.Equal(t, expected, summarizeReminders(account.Owner))
}

func TestPaidBookingHasNoBalanceReminder(t *testing.T) {
	account := synctest.NewAccount(t)

	account.Owner.Save(synctest.BuildPayment(account.SaveBooking(nil)).With(fields{"amountPaise": 11_800_000}))

	assert.Empty(t, listReminders(account.Owner))
}

func TestMemberGetsOnlyTheRemindersOfTheirRoleAndVenues(t *testing.T) {
	account := synctest.NewAccount(t)
	account.Owner.Save(buildEnquiry(account, "2026-11-03"))
	account.SaveBooking(fields{"status": "tentative", "holdUntil": "2026-11-04"})
	const followUp, hold, balance = "follow_up_due 2026-11-03", "hold_expiring 2026-11-04", "balance_due 2026-12-12 11800000"

	for index, member := range []struct {
		role     api.Role
		venue    *synctest.Venue
		expected []string
	}{
		{api.RoleManager, account.Venue, []string{followUp, hold, balance}},
		{api.RoleAccountant, account.Venue, []string{balance}},
		{api.RoleFrontdesk, account.Venue, []string{followUp, hold}},
		{api.RoleStaff, account.Venue, nil},
		{api.RoleManager, account.AddVenue(), nil},
	} {
		assert.Equal(t, member.expected, summarizeReminders(account.AddMember(member.role, member.venue)), "member %d (%s)", index, member.role)
	}
}

func TestListKeepsTheEarliestSixty(t *testing.T) {
	account := synctest.NewAccount(t)
	var enquiries []synctest.Change
	for dayCount := 70; dayCount > 0; dayCount-- {
		enquiries = append(enquiries, buildEnquiry(account, clock.FormatDate(apitest.StartTime.AddDate(0, 0, dayCount))))
	}
	account.Owner.Save(enquiries...)

	reminders := listReminders(account.Owner)

	require.Len(t, reminders, 60)
	assert.Equal(t, []string{"2026-11-03", "2027-01-01"}, []string{reminders[0].DueOn, reminders[59].DueOn})
}
