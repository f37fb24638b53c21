package importer

import (
	"fmt"
	"slices"

	"toran/server/api"
)

// classifyRow returns the row's status, and gives a ready row its slots.
func (p *plan) classifyRow(row *plannedRow) api.ImportRowStatus {
	if row.Problem != nil {
		return api.ImportRowStatusInvalid
	}
	first, isRepeated := p.firstEntries[row.bookingID]
	if !isRepeated {
		first = row.Entry
	}
	if p.calendar.hasBookingID[row.bookingID] {
		p.firstEntries[row.bookingID] = first
		return api.ImportRowStatusDuplicate
	}
	if isRepeated {
		if first.TotalPaise == row.TotalPaise && first.AdvancePaise == row.AdvancePaise {
			return api.ImportRowStatusDuplicate
		}
		row.Problem = describeConflict(row, occupant{rowNumber: first.RowNumber})
		return api.ImportRowStatusClashing
	}

	if row.Status != api.BookingStatusCancelled {
		if status := p.classifyBySlots(row); status != api.ImportRowStatusReady {
			return status
		}
		p.calendar.occupySlots(row.Date, row.slotIDs, occupant{rowNumber: row.RowNumber})
	}
	p.firstEntries[row.bookingID] = first
	return api.ImportRowStatusReady
}

// classifyBySlots classifies a row as a duplicate if stored bookings of the same phone number hold all of its slots.
func (p *plan) classifyBySlots(row *plannedRow) api.ImportRowStatus {
	var holders []occupant
	for _, slotID := range row.slotIDs {
		if holder, isTaken := p.calendar.occupants[slotKey{row.Date, slotID}]; isTaken {
			holders = append(holders, holder)
		}
	}
	otherIndex := slices.IndexFunc(holders, func(holder occupant) bool { return holder.phone != row.Phone })
	switch {
	case len(holders) == 0:
		return api.ImportRowStatusReady
	case len(holders) == len(row.slotIDs) && otherIndex < 0:
		return api.ImportRowStatusDuplicate
	default:
		row.Problem = describeConflict(row, holders[max(otherIndex, 0)])
		return api.ImportRowStatusClashing
	}
}

func describeConflict(row *plannedRow, holder occupant) *api.ImportProblem {
	if holder.rowNumber > 0 {
		reason := fmt.Sprintf("on %s is taken by row %d", row.Date, holder.rowNumber)
		problem := newProblem(api.ImportFieldSlot, row.SlotNames, &valueError{api.ImportProblemCodeSlotTakenInFile, reason})
		problem.ConflictingRowNumber = &holder.rowNumber
		return problem
	}
	reason := fmt.Sprintf("on %s is taken by booking %s", row.Date, holder.bookingID)
	problem := newProblem(api.ImportFieldSlot, row.SlotNames, &valueError{api.ImportProblemCodeSlotTaken, reason})
	problem.ConflictingID = &holder.bookingID
	return problem
}
