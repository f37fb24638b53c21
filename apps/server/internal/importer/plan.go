package importer

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
	"toran/server/internal/database"
	"toran/server/internal/model"
)

var errUnknownVenue = &valueError{code: api.ImportProblemCodeUnknownVenue, reason: "is not one of the member's venues"}

// Request is an uploaded file with the user's choices.
type Request struct {
	Content []byte
	// VenueID is the venue of the rows that name none.
	VenueID uuid.UUID
	// Fields is the field of each column, or nil to match columns by heading.
	Fields []api.ImportField
}

// plannedRow is an entry resolved against the account.
type plannedRow struct {
	Entry
	status    api.ImportRowStatus
	venue     *model.Venue
	slotIDs   []uuid.UUID
	bookingID uuid.UUID
}

type plan struct {
	actor        access.Actor
	calendar     *calendar
	defaultVenue *model.Venue
	file         File
	rows         []plannedRow
	// firstEntries holds the first ready entry for each booking id.
	firstEntries map[uuid.UUID]Entry
}

// requirePermissions demands what it would take to enter the same bookings and advances by hand.
func requirePermissions(actor access.Actor) error {
	for _, permission := range []api.Permission{api.PermissionBookingWrite, api.PermissionBookingConfirm, api.PermissionPaymentWrite} {
		if err := actor.Require(permission); err != nil {
			return err
		}
	}
	return nil
}

func buildPlan(ctx context.Context, db *gorm.DB, actor access.Actor, request Request) (*plan, error) {
	if err := requirePermissions(actor); err != nil {
		return nil, err
	}
	if err := actor.RequireVenue(request.VenueID); err != nil {
		return nil, err
	}
	file, err := Parse(request.Content, request.Fields)
	if err != nil {
		return nil, err
	}

	p := &plan{actor: actor, file: file, firstEntries: map[uuid.UUID]Entry{}}
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		p.calendar, err = loadCalendar(tx, actor.AccountID, listDates(file.Entries))
		return err
	}, database.SnapshotOptions)
	if err != nil {
		return nil, fmt.Errorf("load calendar: %w", err)
	}
	if p.defaultVenue = p.calendar.venues[request.VenueID]; p.defaultVenue == nil {
		return nil, apperror.New(api.ErrorCodeNotFound, "venue %s does not exist or is archived", request.VenueID).WithField("venueId")
	}

	p.rows = make([]plannedRow, len(file.Entries))
	for index, entry := range file.Entries {
		row := &p.rows[index]
		row.Entry = entry
		if row.Problem == nil {
			row.Problem = p.resolveRow(row)
		}
		row.status = p.classifyRow(row)
	}
	return p, nil
}

func listDates(entries []Entry) []string {
	var dates []string
	for _, entry := range entries {
		if entry.Date != "" {
			dates = append(dates, entry.Date)
		}
	}
	slices.Sort(dates)
	return slices.Compact(dates)
}

// resolveRow sets the row's venue, slots and booking id. The id depends only on what identifies the
// booking, so a second import finds it even after the row has moved or its amounts have changed.
func (p *plan) resolveRow(row *plannedRow) *api.ImportProblem {
	venue, err := p.matchVenue(row.Entry)
	if err != nil {
		return newProblem(api.ImportFieldVenue, row.VenueName, err)
	}
	row.venue = venue
	if row.slotIDs, err = matchSlots(row.SlotNames, p.calendar.slotLabels[venue.ID]); err != nil {
		return newProblem(api.ImportFieldSlot, row.SlotNames, err)
	}
	slotKeys := slices.Sorted(slices.Values(uuid.UUIDs(row.slotIDs).Strings()))
	isCancelled := row.Status == api.BookingStatusCancelled
	row.bookingID = model.DeriveID(venue.ID, fmt.Sprint("import ", row.Date, slotKeys, row.Phone))
	// A customer who cancelled and then booked the same slot again has two rows.
	if first, isRepeated := p.firstEntries[row.bookingID]; isRepeated && first.Status == api.BookingStatusCancelled && !isCancelled {
		row.bookingID = model.DeriveID(row.bookingID, "rebooked")
	}
	return nil
}

// matchVenue prefers the row's own cell, then a worksheet named after a venue.
func (p *plan) matchVenue(entry Entry) (*model.Venue, error) {
	venueID, sheetLabel := p.defaultVenue.ID, foldText(entry.SheetName)
	if entry.VenueName != "" {
		var err error
		if venueID, err = matchLabel(foldText(entry.VenueName), p.calendar.venueLabels, errUnknownVenue); err != nil {
			return nil, err
		}
	} else if index := slices.IndexFunc(p.calendar.venueLabels, func(venue labelledID) bool { return venue.label == sheetLabel }); index >= 0 {
		venueID = p.calendar.venueLabels[index].id
	}
	if !p.actor.CanAccessVenue(venueID) {
		return nil, errUnknownVenue
	}
	return p.calendar.venues[venueID], nil
}
