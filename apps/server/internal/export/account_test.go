package export_test

import (
	"reflect"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"toran/server/api"
	"toran/server/internal/sync/synctest"
)

const accountPath = "/exports/account"

func TestAccountExportHasSheetForEverySyncedEntity(t *testing.T) {
	actual := newFixture(t).download(accountPath).GetSheetList()

	for field := range reflect.TypeFor[api.Records]().Fields() {
		entityName, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		assert.Contains(t, actual, entityName)
	}
}

func TestAccountOverviewShowsBalanceOfEachBooking(t *testing.T) {
	f := newFixture(t)
	booking := f.addBooking(hallLine)
	f.savePayment(booking, api.PaymentKindPayment, 50_000_00, "2026-11-02")
	f.issueInvoice(booking)

	expected := "01-Feb-2027|Shubham Hall|Asha Patil|9000000001|Wedding|300|tentative|HALL/26-27/0001|118000.00|0.00|50000.00|68000.00|0.00|"
	assert.Equal(t, []string{expected + booking.ID.String()}, f.download(accountPath).listRows("Overview", 2))
}

func TestAccountExportListsInvoiceLinesInRupeesOnTheirOwnSheet(t *testing.T) {
	f := newFixture(t)
	booking := f.addBooking(hallLine)
	invoice := f.issueInvoice(booking)

	expected := []string{
		"invoiceId|bookingId|cgst|description|discountRupees|grossRupees|gstRatePct|hsnSac|igst|kind|qty|sgst|taxableRupees|unitRupees",
		invoice.ID.String() + "|" + booking.ID.String() + "|9000.00|Hall|0.00|100000.00|18|997212|0.00|hall|1|9000.00|100000.00|100000.00",
	}
	assert.Equal(t, expected, f.download(accountPath).listRows("invoice.lines", 1))
}

func TestAccountExportLeavesOutOtherAccounts(t *testing.T) {
	f := newFixture(t)
	other := synctest.AddAccount(t, f.Server)
	other.Owner.Save(other.BuildBooking())

	actual := f.download(accountPath)

	assert.Len(t, actual.listRows("customer", 2), 1)
	for _, sheetName := range []string{"Overview", "booking", "history"} {
		assert.Empty(t, actual.listRows(sheetName, 2), sheetName)
	}
}

func TestFormulaInCustomerNameStaysTextInEveryExport(t *testing.T) {
	const name = `=HYPERLINK("x")`
	f := newFixture(t)
	f.Owner.Save(f.Customer.Update(fields{"name": name, "gstin": customerGstin}))
	booking := f.addBooking(hallLine)
	f.savePayment(booking, api.PaymentKindPayment, 100, "2026-11-02")
	f.issueCreditNote(f.issueInvoice(booking), 100)

	for path, sheetNames := range map[string][]string{
		accountPath:               {"Overview", "customer", "invoice"},
		buildReturnPath(november): {"b2b,sez,de", "cdnr", "Sales register", "Receipts register"},
	} {
		exported := f.download(path)
		for _, sheetName := range sheetNames {
			cells, err := exported.SearchSheet(sheetName, name)
			require.NoError(t, err)
			require.NotEmpty(t, cells, sheetName)
			cellType, err := exported.GetCellType(sheetName, cells[0])
			require.NoError(t, err)
			assert.Equal(t, excelize.CellTypeInlineString, cellType, sheetName)
		}
	}
}
