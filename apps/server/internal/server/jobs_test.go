package server_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/jobs"
	"toran/server/internal/sync/synctest"
	"toran/server/internal/testdb"
)

const (
	userPhone = "9811111111"
	today     = "2026-11-02"
	// markerVersion is above any real version, so that a socket always announces it.
	markerVersion = 1_000_000
)

type fields = synctest.Fields

func TestMain(m *testing.M) { testdb.Main(m) }

// runJobTwice runs a job as two instances' schedulers would.
func runJobTwice(t *testing.T, s *apitest.Server, name string) {
	allJobs := s.ListJobs()
	job := allJobs[slices.IndexFunc(allJobs, func(job jobs.Job) bool { return job.Name == name })]
	require.NoError(t, job.Run(t.Context()))
	require.NoError(t, job.Run(t.Context()))
}

// collectDispatch runs a job twice and returns the ids of the records whose reminders reach device.
func collectDispatch(t *testing.T, s *apitest.Server, device *synctest.Device, jobName string) (recordIDs []uuid.UUID) {
	events := device.OpenSocket()
	events.ReadEvent()
	runJobTwice(t, s, jobName)
	s.Events.PublishVersion(device.AccountID(), markerVersion)
	for event := events.ReadEvent(); event.Type == api.SyncEventTypeReminder; event = events.ReadEvent() {
		recordIDs = append(recordIDs, event.Reminder.RecordID)
	}
	return recordIDs
}

func registerPushToken(device *synctest.Device) *synctest.Device {
	device.Put("/push-token", api.PushRegistration{Token: "installation"}).RequireSuccess()
	return device
}

func countRows(t *testing.T, s *apitest.Server, table string) (rowCount int64) {
	require.NoError(t, s.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}

func TestReminderDispatchSendsTodaysRemindersOnce(t *testing.T) {
	account := synctest.NewAccount(t)
	dueToday := account.SaveBooking(fields{"date": today})
	account.SaveBooking(fields{"date": "2026-11-03"})

	assert.Equal(t, []uuid.UUID{dueToday.ID}, collectDispatch(t, account.Server, registerPushToken(account.Owner), "reminder_dispatch"))
}

func TestReminderDispatchSkipsASessionWithoutAPushToken(t *testing.T) {
	account := synctest.NewAccount(t)
	account.SaveBooking(fields{"date": today})

	assert.Empty(t, collectDispatch(t, account.Server, account.Owner, "reminder_dispatch"))
}

func TestReminderDispatchKeepsABalanceFromTheFrontDesk(t *testing.T) {
	account := synctest.NewAccount(t)
	account.SaveBooking(fields{"date": today})

	assert.Empty(t, collectDispatch(t, account.Server, registerPushToken(account.AddMember(api.RoleFrontdesk)), "reminder_dispatch"))
}

func TestHoldExpiryWarnsOnceOnTheHoldsLastDay(t *testing.T) {
	account := synctest.NewAccount(t)
	hold := account.SaveBooking(fields{"status": "tentative", "holdUntil": today})

	assert.Equal(t, []uuid.UUID{hold.ID}, collectDispatch(t, account.Server, registerPushToken(account.Owner), "hold_expiry"))
}

func TestCompletionStoresTheStatusInOneVersion(t *testing.T) {
	account := synctest.NewAccount(t)
	booking := account.SaveBooking(fields{"date": today})
	previousVersion := account.Owner.PullPage().AccountVersion
	account.Server.Clock.Advance(24 * time.Hour)

	runJobTwice(t, account.Server, "completion")

	assert.Equal(t, "completed", account.Owner.Find(booking)["status"])
	assert.Equal(t, previousVersion+1, account.Owner.PullPage().AccountVersion)
}

func TestCleanupDeletesOnlyWhatHasExpired(t *testing.T) {
	s := apitest.NewServer(t)
	s.SignIn(userPhone)
	s.Anonymous().Post("/auth/otp/request", api.OtpRequest{Phone: userPhone}).RequireSuccess()
	s.Clock.Advance(90 * 24 * time.Hour)
	s.SignIn(userPhone)
	s.Anonymous().Post("/auth/link/request", api.LinkRequest{Email: "asha@example.com"}).RequireSuccess()

	runJobTwice(t, s, "cleanup")

	assert.Equal(t, int64(1), countRows(t, s, "sessions"))
	assert.Equal(t, int64(1), countRows(t, s, "sign_in_challenges"))
}
