package billing

import (
	"toran/server/api"
	"toran/server/internal/model"
)

// Balance is what a bill comes to and what has been paid of it.
type Balance struct {
	TotalPaise    int64
	CreditedPaise int64
	// PaidPaise is payments and applied deposits, less refunds.
	PaidPaise int64
	// BalancePaise is negative when a refund is due.
	BalancePaise     int64
	DepositHeldPaise int64
}

// Due is the unpaid part of one instalment.
type Due struct {
	DueOn            model.Date
	OutstandingPaise int64
}

// paymentSigns holds how each kind of payment changes the amount paid and the deposit held.
var paymentSigns = map[api.PaymentKind]struct{ paid, deposit int64 }{
	api.PaymentKindPayment:        {paid: 1},
	api.PaymentKindRefund:         {paid: -1},
	api.PaymentKindDeposit:        {deposit: 1},
	api.PaymentKindDepositRefund:  {deposit: -1},
	api.PaymentKindDepositApplied: {paid: 1, deposit: -1},
}

// CalculateBalance leaves out voided payments and, once the bill is cancelled, credit notes.
func (b *Bill) CalculateBalance() (Balance, error) {
	totalPaise, err := b.calculateTotal()
	if err != nil {
		return Balance{}, err
	}
	balance := Balance{TotalPaise: totalPaise}
	if !b.IsCancelled() {
		balance.CreditedPaise = sumCreditNotes(b.CreditNotes)
	}
	for _, payment := range b.Payments {
		if payment.VoidedAt == nil {
			balance.PaidPaise += paymentSigns[payment.Kind].paid * payment.AmountPaise
			balance.DepositHeldPaise += paymentSigns[payment.Kind].deposit * payment.AmountPaise
		}
	}
	balance.BalancePaise = balance.TotalPaise - balance.CreditedPaise - balance.PaidPaise
	return balance, nil
}

func (b *Bill) calculateTotal() (int64, error) {
	if b.IsCancelled() {
		return b.Booking.CancellationChargePaise, nil
	}
	var openingPaise int64
	for _, function := range b.Functions {
		openingPaise += function.OpeningTotalPaise
	}
	if b.Invoice != nil {
		return openingPaise + b.Invoice.GrandTotal, nil
	}
	_, totals, err := b.calculateDraft(b.getDefaultPlaceOfSupply())
	return openingPaise + totals.GrandTotal, err
}

// ListDues returns the instalments that are not paid in full. Payments cover them in order, and the
// last takes whatever remains of the total. Without instalments, and once the bill is cancelled,
// the balance is due on the date of the first function.
func (b *Bill) ListDues(balance Balance) []Due {
	instalments := b.Booking.Instalments
	if len(instalments) == 0 || b.IsCancelled() {
		instalments = []api.Instalment{{DueOn: string(b.listFunctionsByDate()[0].Date)}}
	}

	var dues []Due
	remainingPaise, unappliedPaise := balance.TotalPaise-balance.CreditedPaise, balance.PaidPaise
	for index, instalment := range instalments {
		amountPaise := min(instalment.AmountPaise, remainingPaise)
		if index == len(instalments)-1 {
			amountPaise = remainingPaise
		}
		coveredPaise := min(amountPaise, unappliedPaise)
		remainingPaise -= amountPaise
		unappliedPaise -= coveredPaise
		if amountPaise > coveredPaise {
			dues = append(dues, Due{DueOn: model.Date(instalment.DueOn), OutstandingPaise: amountPaise - coveredPaise})
		}
	}
	return dues
}

func sumCreditNotes(notes []*model.CreditNote) int64 {
	var sumPaise int64
	for _, note := range notes {
		sumPaise += note.AmountPaise
	}
	return sumPaise
}
