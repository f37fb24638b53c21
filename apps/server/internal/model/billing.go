package model

import (
	"time"

	"github.com/google/uuid"

	"toran/server/api"
)

// Payment is money received or returned. It is voided, never edited or deleted.
type Payment struct {
	Synced
	BookingID     uuid.UUID       `json:"bookingId"`
	Kind          api.PaymentKind `json:"kind"`
	AmountPaise   int64           `json:"amountPaise"`
	Mode          api.PaymentMode `json:"mode"`
	PaidOn        Date            `json:"paidOn"`
	Reference     *string         `json:"reference"`
	VoidedAt      *time.Time      `json:"voidedAt"`
	VoidReason    string          `json:"voidReason"`
	ReceiptNo     string          `json:"receiptNo"`
	VenueID       uuid.UUID       `json:"venueId"`
	IsOpening     bool            `json:"isOpening"`
	PlaceOfSupply string          `json:"placeOfSupply"`
	Taxes         []api.RateTax   `json:"taxes" gorm:"serializer:json"`
	HasPdf        bool            `json:"hasPdf"`
	CreatedAt     time.Time       `json:"createdAt" gorm:"autoCreateTime:false"`
	CreatedBy     uuid.UUID       `json:"createdBy"`
}

// Invoice is a snapshot of a booking, its venue and its customer.
type Invoice struct {
	Synced
	BookingID     uuid.UUID           `json:"bookingId"`
	VenueID       uuid.UUID           `json:"venueId"`
	Number        string              `json:"number"`
	IssuedAt      time.Time           `json:"issuedAt"`
	Status        api.InvoiceStatus   `json:"status"`
	VoidedAt      *time.Time          `json:"voidedAt"`
	VoidReason    string              `json:"voidReason"`
	PlaceOfSupply string              `json:"placeOfSupply"`
	Supplier      api.Supplier        `json:"supplier" gorm:"serializer:json"`
	Recipient     api.Recipient       `json:"recipient" gorm:"serializer:json"`
	Events        []api.InvoicedEvent `json:"events" gorm:"serializer:json"`
	Lines         []api.InvoiceLine   `json:"lines" gorm:"serializer:json"`
	DiscountPaise int64               `json:"discountPaise"`
	TaxableTotal  int64               `json:"taxableTotal"`
	Cgst          int64               `json:"cgst"`
	Sgst          int64               `json:"sgst"`
	Igst          int64               `json:"igst"`
	RoundOffPaise int64               `json:"roundOffPaise"`
	GrandTotal    int64               `json:"grandTotal"`
	HasPdf        bool                `json:"hasPdf"`
}

// CreditNote reduces an issued invoice.
type CreditNote struct {
	Synced
	InvoiceID   uuid.UUID     `json:"invoiceId"`
	BookingID   uuid.UUID     `json:"bookingId"`
	VenueID     uuid.UUID     `json:"venueId"`
	Number      string        `json:"number"`
	IssuedAt    time.Time     `json:"issuedAt"`
	Reason      string        `json:"reason"`
	AmountPaise int64         `json:"amountPaise"`
	Taxes       []api.RateTax `json:"taxes" gorm:"serializer:json"`
	HasPdf      bool          `json:"hasPdf"`
}

// DocumentSequence counts one series of a venue's documents in one financial year. Phones do not
// receive it.
type DocumentSequence struct {
	Synced
	VenueID uuid.UUID `json:"venueId"`
	// Series is the middle part of a number, such as R2627.
	Series  string `json:"series"`
	LastSeq int    `json:"lastSeq"`
}
