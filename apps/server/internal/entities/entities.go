// Package entities lists the entities of the sync engine.
package entities

import (
	"toran/server/internal/account"
	"toran/server/internal/billing"
	"toran/server/internal/booking"
	"toran/server/internal/catalog"
	"toran/server/internal/catering"
	"toran/server/internal/customer"
	"toran/server/internal/enquiry"
	"toran/server/internal/room"
	"toran/server/internal/sync"
	"toran/server/internal/team"
	"toran/server/internal/venue"
)

// List returns every entity, each after those that it refers to. Changes apply and rows are written in this order.
func List() []*sync.Entity {
	return []*sync.Entity{
		account.Entity,
		venue.Entity,
		venue.UsedPrefixEntity,
		venue.SlotEntity,
		venue.AuspiciousDateEntity,
		team.MemberEntity,
		team.RolePermissionEntity,
		customer.Entity,
		catalog.PackageEntity,
		room.Entity,
		catering.MenuItemEntity,
		booking.Entity,
		enquiry.Entity,
		enquiry.QuotationEntity,
		room.AssignmentEntity,
		catering.OrderEntity,
		booking.LineItemEntity,
		billing.DocumentSequenceEntity,
		billing.PaymentEntity,
		billing.InvoiceEntity,
		billing.CreditNoteEntity,
	}
}
