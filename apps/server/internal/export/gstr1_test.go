package export_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/clock"
)

var (
	hallLine = fields{}
	foodLine = fields{"kind": "food", "qty": 200, "unitPaise": 1_000_00, "gstRatePct": 5, "hsnSac": "996334"}
)

func TestEmptyMonthHasEverySheetWithHeaderOnRowFour(t *testing.T) {
	actual := newFixture(t).downloadReturn(november)

	expected := []string{
		"b2b,sez,de", "b2cl", "b2cs", "cdnr", "cdnur", "at", "atadj", "hsn(b2b)", "hsn(b2c)", "docs", "Sales register", "Receipts register",
	}
	assert.Equal(t, expected, actual.GetSheetList())
	assert.Equal(t, []string{"Place Of Supply|Applicable % of Tax Rate|Rate|Gross Advance Received|Cess Amount"}, actual.listRows("at", 4))
}

func TestInvoiceWithTwoRatesGivesTwoRows(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.Customer.Update(fields{"gstin": customerGstin, "stateCode": "29"}))
	f.issueInvoice(f.addBooking(hallLine, foodLine))

	expected := []string{
		customerGstin + "|Asha Patil|HALL/26-27/0001|02-Nov-2026|328000.00|29-Karnataka|N||Regular B2B||18|100000.00|0",
		customerGstin + "|Asha Patil|HALL/26-27/0001|02-Nov-2026|328000.00|29-Karnataka|N||Regular B2B||5|200000.00|0",
	}
	assert.Equal(t, expected, f.downloadReturn(november).listReturnRows("b2b,sez,de"))
}

func TestReceiverNameThatIsNotASCIIIsLeftEmpty(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.Customer.Update(fields{"gstin": customerGstin, "name": "सुनीता"}))
	f.issueInvoice(f.addBooking(hallLine))

	assert.Contains(t, f.downloadReturn(november).listReturnRows("b2b,sez,de")[0], customerGstin+"||HALL/26-27/0001")
}

func TestRoomsAtTwoRatesGiveTwoHsnRows(t *testing.T) {
	f := newFixture(t)
	f.issueInvoice(f.addBooking(
		fields{"kind": "room", "unitPaise": 7_000_00, "gstRatePct": 5, "hsnSac": "996311"},
		fields{"kind": "room", "unitPaise": 9_000_00, "gstRatePct": 18, "hsnSac": "996311"},
	))

	expected := []string{"996311||NA|0|7350.00|5|7000.00|0.00|175.00|175.00|0", "996311||NA|0|10620.00|18|9000.00|0.00|810.00|810.00|0"}
	assert.Equal(t, expected, f.downloadReturn(november).listReturnRows("hsn(b2c)"))
}

func TestOnlyInterStateInvoiceAboveOneLakhIsListedByItself(t *testing.T) {
	f := newFixture(t)
	f.issueInvoice(f.addBooking(hallLine))
	f.Owner.Save(f.Customer.Update(fields{"stateCode": "29"}))
	f.issueInvoice(f.addBooking(fields{"unitPaise": 84_745_76}))
	f.issueInvoice(f.addBooking(hallLine))

	actual := f.downloadReturn(november)

	assert.Equal(t, []string{"OE|27-Maharashtra||18|100000.00|0", "OE|29-Karnataka||18|84745.76|0"}, actual.listReturnRows("b2cs"))
	assert.Equal(t, []string{"HALL/26-27/0003|02-Nov-2026|118000.00|29-Karnataka||18|100000.00|0"}, actual.listReturnRows("b2cl"))
}

func TestCreditNoteIsReportedWithKindOfItsInvoice(t *testing.T) {
	cases := map[string]struct {
		customer fields
		expected string
	}{
		"b2cs":  {fields{"stateCode": "27"}, "OE|27-Maharashtra||18|-10000.00|0"},
		"cdnur": {fields{"stateCode": "29"}, "B2CL|HALL/C2627/0001|02-Dec-2026|C|29-Karnataka|11800.00||18|10000.00|0"},
		"cdnr": {
			fields{"stateCode": "29", "gstin": customerGstin},
			customerGstin + "|Asha Patil|HALL/C2627/0001|02-Dec-2026|C|29-Karnataka|N|Regular B2B|11800.00||18|10000.00|0",
		},
	}
	for sheetName, testCase := range cases {
		t.Run(sheetName, func(t *testing.T) {
			f := newFixture(t)
			f.Owner.Save(f.Customer.Update(testCase.customer))
			invoice := f.issueInvoice(f.addBooking(hallLine))
			f.advanceToDecember()
			f.issueCreditNote(invoice, 11_800_00)

			assert.Equal(t, []string{testCase.expected}, f.downloadReturn(december).listReturnRows(sheetName))
		})
	}
}

func TestSummariesAndSalesRegisterTieToThePaisa(t *testing.T) {
	f := newFixture(t)
	f.issueInvoice(f.addBooking(fields{"unitPaise": 1_000_10, "gstRatePct": 5}))
	f.issueCreditNote(f.issueInvoice(f.addBooking(fields{"qty": 2.5, "unitPaise": 999_99, "gstRatePct": 5})), 105_00)

	actual := f.downloadReturn(november)

	assert.Equal(t, []string{"OE|27-Maharashtra||5|3400.08|0"}, actual.listReturnRows("b2cs"))
	assert.Equal(t, []string{"997212||NA|0|3570.08|5|3400.08|0.00|85.00|85.00|0"}, actual.listReturnRows("hsn(b2c)"))
	assert.Equal(t, "Total||||||||3400.08|85.00|85.00|0.00|-0.08|3570.00", actual.listReturnRows("Sales register")[3])
}

func TestDocumentsAtTenPastMidnightOnFirstJanuaryCountInJanuary(t *testing.T) {
	f := newFixture(t)
	f.Server.Clock.Set(time.Date(2027, time.January, 1, 0, 10, 0, 0, clock.India))
	booking := f.addBooking(hallLine)
	f.savePayment(booking, api.PaymentKindPayment, 59_000_00, clock.GetToday(f.Server.Clock))
	f.issueInvoice(booking)

	assert.Empty(t, f.downloadReturn(december).listReturnRows("docs"))
	assert.Len(t, f.downloadReturn("2027-01").listReturnRows("docs"), 2)
}

func TestVoidDocumentsAppearOnlyInDocs(t *testing.T) {
	f := newFixture(t)
	booking := f.addBooking(hallLine)
	f.Owner.Save(f.savePayment(booking, api.PaymentKindPayment, 100, "2026-11-02").Update(fields{"voidedAt": apitest.StartTime, "voidReason": "Mistake"}))
	for range 2 {
		f.Owner.Post("/invoices/"+f.issueInvoice(booking).ID.String()+"/void", api.VoidRequest{Reason: "Mistake"}).RequireSuccess()
	}

	actual := f.downloadReturn(november)

	expected := []string{"Invoices for outward supply|HALL/26-27/0001|HALL/26-27/0002|2|2", "Receipt Voucher|HALL/R2627/0001|HALL/R2627/0001|1|1"}
	assert.Equal(t, expected, actual.listReturnRows("docs"))
	for _, sheetName := range []string{"b2cs", "at", "hsn(b2c)", "Sales register", "Receipts register"} {
		assert.Empty(t, actual.listReturnRows(sheetName), sheetName)
	}
}

func TestReceiptDatedInAnotherMonthSplitsRunOfNumbers(t *testing.T) {
	f := newFixture(t)
	booking := f.addBooking(hallLine)
	for _, paidOn := range []string{"2026-11-02", "2026-11-01", "2026-10-31", "2026-11-02"} {
		f.savePayment(booking, api.PaymentKindPayment, 100, paidOn)
	}

	expected := []string{"Receipt Voucher|HALL/R2627/0001|HALL/R2627/0002|2|0", "Receipt Voucher|HALL/R2627/0004|HALL/R2627/0004|1|0"}
	assert.Equal(t, expected, f.downloadReturn(november).listReturnRows("docs"))
}

func TestReceiptsRegisterCountsAppliedDepositOnce(t *testing.T) {
	f := newFixture(t)
	booking := f.addBooking(hallLine)
	f.savePayment(booking, api.PaymentKindDeposit, 50_000_00, "2026-11-02")
	f.savePayment(booking, api.PaymentKindDepositApplied, 11_800_00, "2026-11-03")
	f.savePayment(booking, api.PaymentKindDepositRefund, 38_200_00, "2026-11-04")

	expected := []string{
		"02-Nov-2026|Deposit|HALL/R2627/0001|Shubham Hall|Asha Patil|UPI||50000.00|0.00|0.00|0.00|0.00|0.00",
		"03-Nov-2026|Deposit applied|HALL/R2627/0002|Shubham Hall|Asha Patil|UPI||0.00|11800.00|10000.00|900.00|900.00|0.00",
		"04-Nov-2026|Deposit returned|HALL/F2627/0001|Shubham Hall|Asha Patil|UPI||-38200.00|0.00|0.00|0.00|0.00|0.00",
		"Total|||||||11800.00|11800.00|10000.00|900.00|900.00|0.00",
	}
	assert.Equal(t, expected, f.downloadReturn(november).listReturnRows("Receipts register"))
}

func TestOpeningFiguresStayOutOfReturn(t *testing.T) {
	f := newFixture(t)
	content := []byte("Date,Name,Phone,Total,Advance\n12/02/2027,Rao,9000000011,118000,59000\n")
	f.Owner.Send(http.MethodPost, "/imports?venueId="+f.Record.ID.String(), "application/octet-stream", content).RequireSuccess()

	actual := f.downloadReturn(november)

	for _, sheetName := range actual.GetSheetList() {
		assert.Empty(t, actual.listReturnRows(sheetName), sheetName)
	}
}

func TestInvoiceIssuedBeforeGstinWasEnteredIsReported(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.Record.Update(fields{"gstin": nil}))
	f.issueInvoice(f.addBooking(hallLine))
	f.Owner.Save(f.Record.Update(fields{"gstin": venueGstin}))

	assert.Len(t, f.downloadReturn(november).listReturnRows("b2cs"), 1)
}

func TestReturnLeavesOutVenueWithAnotherGstin(t *testing.T) {
	f := newFixture(t)
	f.Venue = f.AddVenue()
	f.Owner.Save(f.Record.Update(fields{"gstin": "27ZZZCZ9902Z1Z8"}))
	booking := f.addBooking(hallLine)
	f.savePayment(booking, api.PaymentKindPayment, 100, "2026-11-02")
	f.issueCreditNote(f.issueInvoice(booking), 100)

	assert.Empty(t, f.downloadReturn(november).listReturnRows("docs"))
}

func TestReturnNeedsPermissionAndEveryVenueOfGstin(t *testing.T) {
	f := newFixture(t)
	secondVenue := f.AddVenue()
	f.Owner.Save(secondVenue.Record.Update(fields{"gstin": venueGstin}))
	path := buildReturnPath(november)

	assert.Equal(t, http.StatusOK, f.AddMember(api.RoleAccountant, f.Venue, secondVenue).Get(path).Status)
	assert.Equal(t, http.StatusForbidden, f.AddMember(api.RoleAccountant, f.Venue).Get(path).Status)
	assert.Equal(t, http.StatusForbidden, f.AddMember(api.RoleFrontdesk, f.Venue, secondVenue).Get(path).Status)
}

func TestReturnForUnknownGstinIsNotFound(t *testing.T) {
	response := newFixture(t).Owner.Get("/exports/gstr1?gstin=" + customerGstin + "&month=" + november)

	assert.Equal(t, http.StatusNotFound, response.Status)
}
