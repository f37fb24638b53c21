package server

import (
	"context"
	"errors"

	"toran/server/api"
	"toran/server/internal/booking"
	"toran/server/internal/jobs"
	"toran/server/internal/live"
)

// ListJobs returns the periodic jobs. Each runs hourly, so the next run makes up for one that an outage
// skipped, and no rule depends on a job having run.
func (s *Server) ListJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "cleanup", Schedule: "30 * * * *", Run: s.deleteExpiredRows},
		{Name: "completion", Schedule: "5 * * * *", Run: s.completePastBookings},
		// An expired hold keeps its slot until a member releases it, so this job warns and writes nothing.
		{Name: "hold_expiry", Schedule: "1 9-20 * * *", Run: s.buildDispatch(api.ReminderKindHoldExpiring)},
		{
			Name: "reminder_dispatch", Schedule: "2 9-20 * * *",
			Run: s.buildDispatch(api.ReminderKindFollowUpDue, api.ReminderKindBalanceDue),
		},
	}
}

func (s *Server) deleteExpiredRows(ctx context.Context) error {
	return errors.Join(s.Auth.DeleteExpired(ctx), s.Reminders.DeleteOldDeliveries(ctx))
}

func (s *Server) completePastBookings(ctx context.Context) error {
	return booking.CompletePast(ctx, s.Engine)
}

// buildDispatch returns a job that has every socket send its member's due reminders of kinds.
func (s *Server) buildDispatch(kinds ...api.ReminderKind) func(context.Context) error {
	return func(context.Context) error {
		s.Events.Publish(live.Event{Topic: live.EveryAccount, ReminderKinds: kinds})
		return nil
	}
}
