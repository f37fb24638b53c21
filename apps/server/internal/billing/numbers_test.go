package billing_test

import (
	"fmt"
	"sync"
	"testing"

	"toran/server/internal/billing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/internal/sync/synctest"
)

func TestInvoiceSequenceRestartsAtIndianMidnightOnFirstApril(t *testing.T) {
	f := newFixture(t)
	f.issueInvoice(f.booking)

	f.setTime("2027-03-31T18:29:59Z")
	lastOfYear := f.issueInvoice(f.addBooking(1))
	f.setTime("2027-03-31T18:30:00Z")
	firstOfYear := f.issueInvoice(f.addBooking(2))

	assert.Equal(t, []string{"HALL/26-27/0002", "HALL/27-28/0001"}, []string{lastOfYear.Number, firstOfYear.Number})
}

func TestConcurrentInvoicesAfterVoidGetConsecutiveNewNumbers(t *testing.T) {
	f := newFixture(t)
	f.postVoid(f.issueInvoice(f.booking), "Wrong name").RequireSuccess()
	var bookings []synctest.Change
	var expected []string
	for day := 1; day <= 20; day++ {
		bookings = append(bookings, f.addBooking(day))
		expected = append(expected, fmt.Sprintf("HALL/26-27/%04d", day+1))
	}

	actual := make([]string, len(bookings))
	var group sync.WaitGroup
	for index, booking := range bookings {
		group.Go(func() { actual[index] = f.issueInvoice(booking).Number })
	}
	group.Wait()

	assert.ElementsMatch(t, expected, actual)
}

func TestInvoiceContinuesFromRaisedSequence(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.Record.Update(fields{"nextInvoiceSeq": 42}))

	assert.Equal(t, "HALL/26-27/0042", f.issueInvoice(f.booking).Number)
}

func TestSequenceRaisedOfflineInMarchLeavesNewFinancialYearWithoutGap(t *testing.T) {
	for name, testCase := range map[string]struct {
		invoiceCount int
		expected     string
	}{
		"before the year's first invoice": {0, "HALL/27-28/0001"},
		"after it":                        {1, "HALL/27-28/0002"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.setTime("2027-04-02T04:30:00Z")
			for range testCase.invoiceCount {
				f.issueInvoice(f.addBooking(1))
			}
			raise := synctest.NewMutation(f.Server.Clock.Now().AddDate(0, 0, -3), f.Record.Update(fields{"nextInvoiceSeq": 420}))

			require.Nil(t, f.Owner.PushMutations(raise).Error)

			assert.Equal(t, testCase.expected, f.issueInvoice(f.booking).Number)
		})
	}
}

func TestInvoiceNumberAboveSixteenCharactersIsRefusedUntilPrefixIsShortened(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.Record.Update(fields{"invoicePrefix": "LOTUS", "nextInvoiceSeq": 9999}))
	f.issueInvoice(f.addBooking(1))

	assert.Equal(t, "422 limit_exceeded", getOutcome(f.postInvoice(f.booking)))
	f.Owner.Save(f.Record.Update(fields{"invoicePrefix": "LOT"}))
	assert.Equal(t, "LOT/26-27/10000", f.issueInvoice(f.booking).Number)
}

func TestPrefixOfAnInvoiceNeverPassesToAnotherVenue(t *testing.T) {
	f := newFixture(t)
	f.issueInvoice(f.booking)
	f.Owner.Save(f.Record.Update(fields{"invoicePrefix": "NEW"}))

	result := f.Owner.Push(f.AddVenue().Record.Update(fields{"invoicePrefix": "HALL"}))

	assert.Equal(t, "409 prefix_taken invoicePrefix", result.GetOutcome())
}

func TestReceiptsAreNumberedBySeriesAndFinancialYearOfPaidOn(t *testing.T) {
	f := newFixture(t)

	var actual []string
	for _, overrides := range []fields{
		{"kind": "payment"}, {"kind": "deposit"}, {"kind": "refund"}, {"kind": "deposit_refund"},
		{"paidOn": "2027-04-01"}, {"paidOn": "2027-03-31"},
	} {
		actual = append(actual, *f.savePayment(overrides).ReceiptNo)
	}

	expected := []string{"HALL/R2627/0001", "HALL/R2627/0002", "HALL/F2627/0001", "HALL/F2627/0002", "HALL/R2728/0001", "HALL/R2627/0003"}
	assert.Equal(t, expected, actual)
}

func TestReceiptNumberDropsSlashesToStayWithinSixteenCharacters(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.Record.Update(fields{"invoicePrefix": "LOTUS"}))
	f.savePayment(fields{})
	require.NoError(t, f.Server.DB.Exec("UPDATE document_sequences SET last_seq = 9999").Error)

	actual := *f.savePayment(fields{}).ReceiptNo

	assert.Equal(t, "LOTUSR262710000", actual)
	_, seq := billing.SplitNumber(actual)
	assert.Equal(t, 10_000, seq)
}

func TestRejectedMutationUsesNoReceiptNumber(t *testing.T) {
	f := newFixture(t)
	conflicting, now := f.BuildBooking(), f.Server.Clock.Now()
	result := f.Owner.PushMutations(
		synctest.NewMutation(now, synctest.BuildPayment(f.booking)),
		synctest.NewMutation(now, conflicting, synctest.BuildPayment(conflicting)),
	)
	require.Equal(t, "409 slot_conflict slotIds", result.GetOutcome())

	assert.Equal(t, "HALL/R2627/0002", *f.savePayment(fields{}).ReceiptNo)
}
