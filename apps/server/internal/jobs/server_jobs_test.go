package jobs_test

import (
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
	"toran/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.Main(m) }

// readReminderKinds returns the kinds of the next count reminders.
func readReminderKinds(events *apitest.Socket, count int) (kinds []api.ReminderKind) {
	for len(kinds) < count {
		if event := events.ReadEvent(); event.Type == api.SyncEventTypeReminder {
			kinds = append(kinds, event.Reminder.Kind)
		}
	}
	return kinds
}

// This test is not parallel: a worker takes every task on its Redis, those of other tests included.
func TestEachOfTheServersJobsTakesEffectThroughTheQueue(t *testing.T) {
	runOnEachRedis(t, func(t *testing.T, options *redis.Options) {
		const yesterday, today = "2026-11-02", "2026-11-03"
		account := synctest.NewAccount(t)
		s, owner := account.Server, account.Owner
		owner.Put("/push-token", api.PushRegistration{Token: "installation"}).RequireSuccess()
		account.SaveBooking(synctest.Fields{"date": yesterday})
		account.SaveBooking(synctest.Fields{"date": today, "status": "tentative", "holdUntil": today})
		s.Anonymous().Post("/auth/link/request", api.LinkRequest{Email: "asha@example.com"}).RequireSuccess()
		s.Clock.Advance(24 * time.Hour)
		events := owner.OpenSocket()
		events.ReadEvent()

		startJobs(t, options, s.ListJobs()...)

		assert.ElementsMatch(t, []api.ReminderKind{api.ReminderKindHoldExpiring, api.ReminderKindBalanceDue}, readReminderKinds(events, 2))
		assert.EventuallyWithT(t, func(t *assert.CollectT) {
			var completedCount, challengeCount int64
			assert.NoError(t, s.DB.Table("bookings").Where("status = 'completed'").Count(&completedCount).Error)
			assert.NoError(t, s.DB.Table("sign_in_challenges").Count(&challengeCount).Error)
			assert.Equal(t, int64(1), completedCount)
			assert.Zero(t, challengeCount)
		}, runTimeout, 50*time.Millisecond)
	})
}
