// Package customer holds the rules of customers.
package customer

import (
	"toran/server/api"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// Entity lets those who take bookings or enquiries write customers, and invoice.issue correct their
// billing details.
var Entity = sync.Define(sync.Rules[model.Customer]{
	Name: "customer",
	Writers: []api.Permission{
		api.PermissionBookingWrite, api.PermissionEnquiryWrite, api.PermissionInvoiceIssue, api.PermissionBookingDelete,
	},
	Apply: func(tx *sync.Tx, change sync.Change[model.Customer]) error {
		switch {
		case change.IsDelete():
			return tx.Actor.Require(api.PermissionBookingDelete)
		case change.HasOnly("name", "address", "gstin", "stateCode") && tx.Actor.Can(api.PermissionInvoiceIssue):
			return nil
		default:
			return tx.Actor.Require(api.PermissionBookingWrite, api.PermissionEnquiryWrite)
		}
	},
})
