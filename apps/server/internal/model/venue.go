package model

import (
	"github.com/google/uuid"

	"toran/server/api"
)

// Venue is a hall or lawn with its own slots, settings and document numbers.
type Venue struct {
	Synced
	Name                 string               `json:"name"`
	Type                 api.VenueType        `json:"type"`
	Capacity             int                  `json:"capacity"`
	Gstin                *string              `json:"gstin"`
	StateCode            string               `json:"stateCode"`
	InvoicePrefix        string               `json:"invoicePrefix"`
	NextInvoiceSeq       int                  `json:"nextInvoiceSeq"`
	InvoiceFinancialYear int                  `json:"invoiceFinancialYear"`
	Archived             bool                 `json:"archived"`
	LegalName            string               `json:"legalName"`
	Address              string               `json:"address"`
	Phone                *string              `json:"phone"`
	ChargesGst           bool                 `json:"chargesGst"`
	UsesOwnPlaceOfSupply bool                 `json:"usesOwnPlaceOfSupply"`
	UpiID                *string              `json:"upiId"`
	TermsAndConditions   string               `json:"termsAndConditions"`
	TaxDefaults          []api.TaxDefault     `json:"taxDefaults" gorm:"serializer:json"`
	FestivalRegion       *string              `json:"festivalRegion"`
	InstalmentPlan       []api.InstalmentStep `json:"instalmentPlan" gorm:"serializer:json"`
	ExtraPresets         []api.ExtraPreset    `json:"extraPresets" gorm:"serializer:json"`
}

// UsedPrefix records that Prefix has numbered a document of a venue. Phones do not receive it.
type UsedPrefix struct {
	Synced
	Prefix  string    `json:"prefix"`
	VenueID uuid.UUID `json:"venueId"`
}

// Slot is a bookable part of a day. It ends on the next day when End is not after Start.
type Slot struct {
	Synced
	VenueID          uuid.UUID `json:"venueId"`
	Label            string    `json:"label"`
	Start            string    `json:"start" gorm:"column:start_time"`
	End              string    `json:"end" gorm:"column:end_time"`
	BaseRatePaise    int64     `json:"baseRatePaise"`
	MuhuratRatePaise *int64    `json:"muhuratRatePaise"`
	WeekendRatePaise *int64    `json:"weekendRatePaise"`
	Archived         bool      `json:"archived"`
}

// Package is a reusable list of priced components.
type Package struct {
	Synced
	VenueID    uuid.UUID       `json:"venueId"`
	Name       string          `json:"name"`
	Components []api.Component `json:"components" gorm:"serializer:json"`
	Archived   bool            `json:"archived"`
}

// Room is a guest room of a venue.
type Room struct {
	Synced
	VenueID   uuid.UUID `json:"venueId"`
	Number    string    `json:"number"`
	Type      string    `json:"type"`
	RatePaise int64     `json:"ratePaise"`
	Archived  bool      `json:"archived"`
}

// MenuItem is a dish that a venue offers.
type MenuItem struct {
	Synced
	VenueID            uuid.UUID `json:"venueId"`
	Name               string    `json:"name"`
	Category           string    `json:"category"`
	Veg                bool      `json:"veg"`
	PricePerPlatePaise int64     `json:"pricePerPlatePaise"`
	Archived           bool      `json:"archived"`
}

// AuspiciousDate adds a date to, or hides one from, the app's bundled list.
type AuspiciousDate struct {
	Synced
	Date     Date                   `json:"date"`
	Name     string                 `json:"name"`
	Kind     api.AuspiciousDateKind `json:"kind"`
	Region   string                 `json:"region"`
	IsHidden bool                   `json:"isHidden"`
}
