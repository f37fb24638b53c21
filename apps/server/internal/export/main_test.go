package export_test

import (
	"bytes"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
	"toran/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.Main(m) }

const (
	venueGstin    = "27ZZZCZ9901Z1Z9"
	customerGstin = "29ZZZCZ9901Z1Z5"
	november      = "2026-11"
	december      = "2026-12"
)

type fields = synctest.Fields

// fixture is a registered venue with the prefix HALL, on 2 November 2026.
type fixture struct {
	*synctest.Account
	t            *testing.T
	bookingCount int
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{Account: synctest.NewAccount(t), t: t}
	f.Owner.Save(f.Record.Update(fields{"invoicePrefix": "HALL", "gstin": venueGstin}))
	return f
}

// addBooking saves a booking with one line for each of lines, which override ₹1,00,000 at 18%.
func (f *fixture) addBooking(lines ...fields) synctest.Change {
	f.bookingCount++
	changes := []synctest.Change{f.BuildBooking().With(fields{"date": fmt.Sprintf("2027-02-%02d", f.bookingCount)})}
	for _, line := range lines {
		changes = append(changes, synctest.BuildLineItem(changes[0]).With(line))
	}
	return f.Owner.Save(changes...)
}

func (f *fixture) savePayment(booking synctest.Change, kind api.PaymentKind, amountPaise int64, paidOn string) synctest.Change {
	return f.Owner.Save(synctest.BuildPayment(booking).With(fields{"kind": kind, "amountPaise": amountPaise, "paidOn": paidOn}))
}

func (f *fixture) issueInvoice(booking synctest.Change) api.Invoice {
	return apitest.Decode[api.Invoice](f.Owner.Post("/invoices", api.InvoiceRequest{ID: uuid.New(), BookingID: booking.ID}).RequireSuccess())
}

func (f *fixture) issueCreditNote(invoice api.Invoice, amountPaise int64) {
	f.Owner.Post("/credit-notes", api.CreditNoteRequest{ID: uuid.New(), InvoiceID: invoice.ID, AmountPaise: amountPaise, Reason: "Power cut"}).RequireSuccess()
}

func (f *fixture) advanceToDecember() {
	f.Server.Clock.Advance(30 * 24 * time.Hour)
}

func buildReturnPath(month string) string {
	return "/exports/gstr1?gstin=" + venueGstin + "&month=" + month
}

type workbook struct {
	*excelize.File
	t *testing.T
}

func (f *fixture) download(path string) workbook {
	file, err := excelize.OpenReader(bytes.NewReader(f.Owner.Get(path).RequireSuccess().Body))
	require.NoError(f.t, err)
	f.t.Cleanup(func() { require.NoError(f.t, file.Close()) })
	return workbook{file, f.t}
}

func (f *fixture) downloadReturn(month string) workbook {
	return f.download(buildReturnPath(month))
}

// listRows returns each row from firstRowNumber on as it is displayed, with "|" between the cells.
func (w workbook) listRows(sheetName string, firstRowNumber int) []string {
	rows, err := w.GetRows(sheetName)
	require.NoError(w.t, err)
	var joinedRows []string
	for _, row := range rows[firstRowNumber-1:] {
		joinedRows = append(joinedRows, strings.Join(row, "|"))
	}
	return joinedRows
}

func (w workbook) listReturnRows(sheetName string) []string {
	return w.listRows(sheetName, 5)
}
