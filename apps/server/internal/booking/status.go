package booking

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
	"toran/server/internal/clock"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// completionBatchSize keeps one version, and so one pull page, small.
const completionBatchSize = 500

func validateInitialStatus(record *model.Booking) error {
	if record.Status == api.BookingStatusCompleted {
		return apperror.New(api.ErrorCodeInvalidTransition, "a booking cannot start as completed").WithField("status")
	}
	return nil
}

// applyTransition checks a change of status against the status that previous has today, so that the
// outcome does not depend on whether the completion job has run.
func applyTransition(previous, record *model.Booking, today model.Date) error {
	current, requested := previous.GetStatus(today), record.Status
	var isAllowed bool
	switch current {
	case api.BookingStatusTentative, api.BookingStatusConfirmed:
		isAllowed = requested == current || requested == api.BookingStatusConfirmed || requested == api.BookingStatusCancelled
	case api.BookingStatusCompleted:
		isAllowed = requested == current || requested == api.BookingStatusConfirmed
	default:
		isAllowed = requested == current
	}
	if !isAllowed {
		return apperror.New(api.ErrorCodeInvalidTransition, "status cannot change from %s to %s", current, requested).WithField("status")
	}
	if previous.Status == api.BookingStatusCompleted || requested == api.BookingStatusCompleted {
		// Neither a late confirmation nor a postponement may leave the stored status at odds with the date.
		record.Status = api.BookingStatusConfirmed
		record.Status = record.GetStatus(today)
	}
	return nil
}

// CompletePast stores the status completed on every confirmed booking whose date has passed.
func CompletePast(ctx context.Context, engine *sync.Engine) error {
	var accounts []struct {
		AccountID  uuid.UUID
		BookingIDs model.IDs
	}
	err := engine.DB().WithContext(ctx).Model(&model.Booking{}).
		Select("account_id, array_agg(id) AS booking_ids").
		Where("status = ? AND date < ?", api.BookingStatusConfirmed, clock.GetToday(engine.Clock())).
		Group("account_id").Scan(&accounts).Error
	if err != nil {
		return fmt.Errorf("find past bookings: %w", err)
	}
	var errs []error
	for _, past := range accounts {
		for ids := range slices.Chunk(past.BookingIDs, completionBatchSize) {
			actor := access.NewSystemActor(past.AccountID)
			errs = append(errs, engine.Write(ctx, actor, func(tx *sync.Tx) error { return completeBookings(tx, ids) }))
		}
	}
	return errors.Join(errs...)
}

func completeBookings(tx *sync.Tx, ids []uuid.UUID) error {
	for _, id := range ids {
		sync.Prefetch[model.Booking](tx, "id", id)
	}
	for _, id := range ids {
		record, err := sync.Find[model.Booking](tx, id)
		if err != nil {
			return err
		}
		if record != nil && record.Status != record.GetStatus(tx.Today) {
			record.Status = record.GetStatus(tx.Today)
			sync.Save(tx, record)
		}
	}
	return nil
}
