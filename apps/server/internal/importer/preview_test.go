package importer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

func TestPreviewGivesEachRowItsStatusAndCause(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.BuildBooking().With(fields{"date": "2026-12-20"}))

	actual := f.previewStatuses(raoLine + raoLine +
		"12/12/2026,Full day,Nair,9000000012\n" +
		"12/12/2026,Evening,Rao,9000000011,999\n" +
		"12/12/2026,Evening,Gill,9000000013,,,Cancelled\n" +
		"20/12/2026,Evening,Nair,9000000012\n" +
		"20/12/2026,Evening,Asha,9000000001\n" +
		"21/12/2026,Lunch,Nair,9000000012\n" +
		"21/12/2026,Evening,Nair,9000000012,,,,Taj\n" +
		"21/12/2026,Evening,Nair\n")

	expected := []string{
		"2 ready", "3 duplicate", "4 clashing slot_taken_in_file", "5 clashing slot_taken_in_file", "6 ready",
		"7 clashing slot_taken", "8 duplicate", "9 invalid unknown_slot", "10 invalid unknown_venue", "11 invalid missing_value",
	}
	assert.Equal(t, expected, actual)
}

func TestPreviewWritesNothing(t *testing.T) {
	f := newFixture(t)

	f.previewStatuses(raoLine)

	assert.NotContains(t, f.Owner.Pull(), "booking")
}

func TestWorksheetNamedAfterVenueImportsIntoThatVenue(t *testing.T) {
	f := newFixture(t)
	lawn := f.Owner.Save(f.AddVenue().Record.Update(fields{"name": "Garden Lawn"}))

	rows := f.previewRows(f.Owner, buildWorkbook(t, "February", "Garden Lawn"))

	assert.Equal(t, []api.ID{f.Record.ID, lawn.ID}, []api.ID{*rows[0].VenueID, *rows[1].VenueID})
	assert.Equal(t, new("Garden Lawn"), rows[1].SheetName)
}

func TestRowCannotNameVenueThatMemberLacks(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.AddVenue().Record.Update(fields{"name": "Garden Lawn"}))

	rows := f.previewRows(f.AddMember(api.RoleManager), bookingsHeader+"12/12/2026,Full day,Rao,9000000011,,,,Garden Lawn\n")

	assert.Equal(t, api.ImportProblemCodeUnknownVenue, rows[0].Problem.Code)
}

func TestTemplateHeadingsMatchEveryField(t *testing.T) {
	f := newFixture(t)
	template := f.Owner.Get("/imports/template").RequireSuccess().Body

	preview := apitest.Decode[api.ImportPreview](f.upload(f.Owner, "/imports/preview", "", string(template)).RequireSuccess())

	var actual []api.ImportField
	for _, column := range preview.Columns {
		actual = append(actual, column.Field)
	}
	expected := []api.ImportField{"date", "slot", "customerName", "phone", "venue", "eventType", "guests", "status", "total", "advance", "note"}
	assert.Equal(t, expected, actual)
	assert.Empty(t, preview.Rows)
}

func TestUploadAboveTenMegabytesIsRefused(t *testing.T) {
	f := newFixture(t)

	response := f.upload(f.Owner, "/imports/preview", "", strings.Repeat("\n", 10<<20+1))

	assert.Equal(t, api.ErrorCodeFileTooLarge, response.GetError().Code)
}

func TestPreviewCallsRowDuplicateAfterItsBookingWasMoved(t *testing.T) {
	f := newFixture(t)
	f.importLines(raoLine, "")
	f.Owner.Save(synctest.Change{Entity: "booking", ID: f.getBill().Booking.ID}.Update(fields{"date": "2027-01-01"}))

	assert.Equal(t, []string{"2 duplicate"}, f.previewStatuses(raoLine))
}
