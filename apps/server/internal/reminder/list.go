// Package reminder derives a member's reminders from the records that the member may see.
package reminder

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/billing"
	"toran/server/internal/clock"
	"toran/server/internal/model"
)

const (
	// maxScheduledCount leaves room below the 64 notifications that iOS schedules for an app.
	maxScheduledCount = 60
	fireTimeOfDay     = 9 * time.Hour
)

const followUpQuery = `
	SELECT e.id AS record_id, e.venue_id, c.name AS customer_name, e.follow_up_on AS due_on
	FROM enquiries e JOIN customers c ON c.account_id = e.account_id AND c.id = e.customer_id
	WHERE e.account_id = ? AND e.deleted_at IS NULL AND e.stage NOT IN ('won', 'lost')
		AND e.follow_up_on >= CAST(? AS date)`

const holdQuery = `
	SELECT b.id AS record_id, b.venue_id, c.name AS customer_name, b.hold_until AS due_on
	FROM bookings b JOIN customers c ON c.account_id = b.account_id AND c.id = b.customer_id
	WHERE b.account_id = ? AND b.deleted_at IS NULL AND b.status = 'tentative'
		AND b.hold_until >= CAST(? AS date)`

var allKinds = []api.ReminderKind{api.ReminderKindFollowUpDue, api.ReminderKindHoldExpiring, api.ReminderKindBalanceDue}

// permissionsByKind holds the permissions, any one of which lets a member see and act on a kind of reminder.
var permissionsByKind = map[api.ReminderKind][]api.Permission{
	api.ReminderKindFollowUpDue:  {api.PermissionEnquiryWrite},
	api.ReminderKindHoldExpiring: {api.PermissionBookingWrite, api.PermissionBookingConfirm},
	api.ReminderKindBalanceDue:   {api.PermissionPaymentRead},
}

// Service lists and dispatches reminders.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

type dueRecord struct {
	RecordID     uuid.UUID
	VenueID      uuid.UUID
	CustomerName string
	DueOn        model.Date
	AmountPaise  *int64
}

// ListNext returns the actor's next reminders from today on, earliest first.
func (s *Service) ListNext(ctx context.Context, actor access.Actor) ([]api.Reminder, error) {
	reminders, err := s.listFromToday(ctx, actor, allKinds)
	return reminders[:min(len(reminders), maxScheduledCount)], err
}

func (s *Service) listFromToday(ctx context.Context, actor access.Actor, kinds []api.ReminderKind) ([]api.Reminder, error) {
	reminders := []api.Reminder{}
	for _, kind := range kinds {
		if !actor.Can(permissionsByKind[kind]...) {
			continue
		}
		records, err := s.listDueRecords(ctx, actor.AccountID, kind)
		if err != nil {
			return nil, fmt.Errorf("list %s reminders: %w", kind, err)
		}
		for _, record := range records {
			if !actor.CanAccessVenue(record.VenueID) {
				continue
			}
			reminder, err := buildReminder(kind, record)
			if err != nil {
				return nil, err
			}
			reminders = append(reminders, reminder)
		}
	}
	slices.SortFunc(reminders, func(left, right api.Reminder) int {
		return cmp.Or(left.FireAt.Compare(right.FireAt), strings.Compare(left.ID, right.ID))
	})
	return reminders, nil
}

func (s *Service) listDueRecords(ctx context.Context, accountID uuid.UUID, kind api.ReminderKind) ([]dueRecord, error) {
	today := clock.GetToday(s.Clock)
	if kind == api.ReminderKindBalanceDue {
		return s.listBalances(ctx, accountID, model.Date(today))
	}
	query := followUpQuery
	if kind == api.ReminderKindHoldExpiring {
		query = holdQuery
	}
	var records []dueRecord
	err := s.DB.WithContext(ctx).Raw(query, accountID, today).Scan(&records).Error
	return records, err
}

// listBalances returns one record for each date on which an unpaid instalment falls due.
// Its amount includes the unpaid instalments before it.
func (s *Service) listBalances(ctx context.Context, accountID uuid.UUID, today model.Date) ([]dueRecord, error) {
	bills, err := billing.ListBills(ctx, s.DB, accountID, today)
	if err != nil {
		return nil, err
	}
	var records []dueRecord
	for _, bill := range bills {
		balance, err := bill.CalculateBalance()
		if err != nil {
			return nil, err
		}
		var duePaise int64
		duePaiseByDate := map[model.Date]int64{}
		for _, due := range bill.ListDues(balance) {
			duePaise += due.OutstandingPaise
			duePaiseByDate[due.DueOn] = duePaise
		}
		for dueOn, amountPaise := range duePaiseByDate {
			if dueOn >= today {
				records = append(records, dueRecord{
					RecordID: bill.Booking.ID, VenueID: bill.Booking.VenueID, CustomerName: bill.Customer.Name,
					DueOn: dueOn, AmountPaise: &amountPaise,
				})
			}
		}
	}
	return records, nil
}

func buildReminder(kind api.ReminderKind, record dueRecord) (api.Reminder, error) {
	midnight, err := clock.ParseDate(string(record.DueOn))
	if err != nil {
		return api.Reminder{}, err
	}
	return api.Reminder{
		ID:           fmt.Sprintf("%s:%s:%s", kind, record.RecordID, record.DueOn),
		Kind:         kind,
		RecordID:     record.RecordID,
		CustomerName: record.CustomerName,
		DueOn:        string(record.DueOn),
		FireAt:       midnight.Add(fireTimeOfDay).UTC(),
		AmountPaise:  record.AmountPaise,
	}, nil
}
