package server_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/jobs"
	"toran/server/internal/testdb"
)

const (
	ownerPhone = "9811111111"
	today      = "2026-11-02"
	// markerVersion is above any real version, so that a socket always announces it.
	markerVersion = 1_000_000
)

func TestMain(m *testing.M) { testdb.Main(m) }

// runJobTwice runs a job as two instances' schedulers would.
func runJobTwice(t *testing.T, s *apitest.Server, name string) {
	allJobs := s.ListJobs()
	job := allJobs[slices.IndexFunc(allJobs, func(job jobs.Job) bool { return job.Name == name })]
	require.NoError(t, job.Run(t.Context()))
	require.NoError(t, job.Run(t.Context()))
}

// collectDispatch runs a job twice and returns the ids of the records whose reminders reach client.
func collectDispatch(t *testing.T, s *apitest.Server, client *apitest.Client, jobName string) (recordIDs []string) {
	events := client.OpenSocket()
	events.ReadEvent()
	runJobTwice(t, s, jobName)
	s.Events.PublishVersion(client.AccountID(), markerVersion)
	for event := events.ReadEvent(); event.Type == api.SyncEventTypeReminder; event = events.ReadEvent() {
		recordIDs = append(recordIDs, event.Reminder.RecordID.String())
	}
	return recordIDs
}

func registerPushToken(client *apitest.Client) *apitest.Client {
	client.Put("/push-token", api.PushRegistration{Token: "installation"}).RequireSuccess()
	return client
}

func countRows(t *testing.T, s *apitest.Server, table string) (rowCount int64) {
	require.NoError(t, s.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}

func TestReminderDispatchSendsTodaysRemindersOnce(t *testing.T) {
	s := apitest.NewServer(t)
	owner := registerPushToken(s.CreateOwner(ownerPhone))
	hall := owner.CreateHall("HALL")
	dueTodayID := owner.CreateBooking(hall, today, nil)
	owner.CreateBooking(hall, "2026-11-03", nil)

	assert.Equal(t, []string{dueTodayID}, collectDispatch(t, s, owner, "reminder_dispatch"))
}

func TestReminderDispatchSkipsASessionWithoutAPushToken(t *testing.T) {
	s := apitest.NewServer(t)
	owner := s.CreateOwner(ownerPhone)
	owner.CreateBooking(owner.CreateHall("HALL"), today, nil)

	assert.Empty(t, collectDispatch(t, s, owner, "reminder_dispatch"))
}

func TestReminderDispatchKeepsABalanceFromTheFrontDesk(t *testing.T) {
	s := apitest.NewServer(t)
	owner := s.CreateOwner(ownerPhone)
	hall := owner.CreateHall("HALL")
	owner.CreateBooking(hall, today, nil)
	owner.Invite("9822222222", api.RoleFrontdesk, hall.VenueID)

	assert.Empty(t, collectDispatch(t, s, registerPushToken(s.SignIn("9822222222")), "reminder_dispatch"))
}

func TestHoldExpiryWarnsOnceOnTheHoldsLastDay(t *testing.T) {
	s := apitest.NewServer(t)
	owner := registerPushToken(s.CreateOwner(ownerPhone))
	holdID := owner.CreateBooking(owner.CreateHall("HALL"), "2026-12-12", apitest.Fields{"status": "tentative", "holdUntil": today})

	assert.Equal(t, []string{holdID}, collectDispatch(t, s, owner, "hold_expiry"))
}

func TestCompletionStoresTheStatusInOneVersion(t *testing.T) {
	s := apitest.NewServer(t)
	owner := s.CreateOwner(ownerPhone)
	owner.CreateBooking(owner.CreateHall("HALL"), today, nil)
	before := apitest.Decode[api.PullPage](owner.Get("/sync"))
	s.Clock.Advance(24 * time.Hour)

	runJobTwice(t, s, "completion")

	after := apitest.Decode[api.PullPage](owner.Get("/sync"))
	assert.Equal(t, new(api.BookingStatusCompleted), (*after.Records.Booking)[0].Status)
	assert.Equal(t, before.AccountVersion+1, after.AccountVersion)
}

func TestCleanupDeletesOnlyWhatHasExpired(t *testing.T) {
	s := apitest.NewServer(t)
	s.SignIn(ownerPhone)
	s.Anonymous().Post("/auth/otp/request", api.OtpRequest{Phone: ownerPhone}).RequireSuccess()
	s.Clock.Advance(90 * 24 * time.Hour)
	s.SignIn(ownerPhone)
	s.Anonymous().Post("/auth/link/request", api.LinkRequest{Email: "asha@example.com"}).RequireSuccess()

	runJobTwice(t, s, "cleanup")

	assert.Equal(t, int64(1), countRows(t, s, "sessions"))
	assert.Equal(t, int64(1), countRows(t, s, "sign_in_challenges"))
}
