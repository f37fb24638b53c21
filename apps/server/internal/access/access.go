// Package access decides what a member may do and see.
package access

import (
	"slices"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
)

// DefaultPermissions holds the permissions with which each role other than owner starts.
var DefaultPermissions = map[api.Role][]api.Permission{
	api.RoleManager: {
		api.PermissionBookingWrite, api.PermissionBookingConfirm, api.PermissionBookingDelete,
		api.PermissionEnquiryWrite, api.PermissionCatalogWrite, api.PermissionInvoiceIssue,
		api.PermissionPaymentWrite, api.PermissionPaymentRead, api.PermissionReportsRead,
	},
	api.RoleAccountant: {
		api.PermissionInvoiceIssue, api.PermissionPaymentWrite, api.PermissionPaymentRead, api.PermissionReportsRead,
	},
	api.RoleFrontdesk: {api.PermissionBookingWrite, api.PermissionEnquiryWrite},
	api.RoleStaff:     {},
}

// Actor is the member on whose behalf a request runs.
type Actor struct {
	AccountID uuid.UUID
	UserID    uuid.UUID
	MemberID  uuid.UUID
	Role      api.Role
	// Flags holds the role's stored permissions, without the implied ones. Use Can.
	Flags []api.Permission `gorm:"serializer:json"`
	// VenueIDs does not restrict an owner. Use CanAccessVenue.
	VenueIDs model.IDs
	// ResetVersion is the last version at which a record moved into or out of VenueIDs.
	ResetVersion int64
	// AccountVersion and Epoch are the account's when the actor was loaded.
	AccountVersion int64
	Epoch          uuid.UUID
}

// NewSystemActor returns an unrestricted actor that is not a member, for jobs.
func NewSystemActor(accountID uuid.UUID) Actor {
	return Actor{AccountID: accountID, Role: api.RoleOwner}
}

// IsOwner reports whether the actor has every permission at every venue.
func (a Actor) IsOwner() bool {
	return a.Role == api.RoleOwner
}

// Can reports whether the actor has, directly or by implication, at least one of permissions.
func (a Actor) Can(permissions ...api.Permission) bool {
	return a.IsOwner() || slices.ContainsFunc(permissions, func(permission api.Permission) bool {
		if slices.Contains(a.Flags, permission) {
			return true
		}
		return permission == api.PermissionPaymentRead &&
			a.Can(api.PermissionInvoiceIssue, api.PermissionPaymentWrite, api.PermissionReportsRead)
	})
}

// CanAccessVenue reports whether venueID is one of the actor's venues.
func (a Actor) CanAccessVenue(venueID uuid.UUID) bool {
	return a.IsOwner() || slices.Contains(a.VenueIDs, venueID)
}

// CanSeeRestrictedFields reports whether the actor may see prices and customers' contact details.
func (a Actor) CanSeeRestrictedFields() bool {
	return a.Can(api.PermissionBookingWrite, api.PermissionEnquiryWrite, api.PermissionPaymentRead)
}

// Require returns a forbidden error unless the actor has at least one of permissions.
func (a Actor) Require(permissions ...api.Permission) error {
	if a.Can(permissions...) {
		return nil
	}
	return apperror.New(api.ErrorCodeForbidden, "role %s has none of the permissions %v", a.Role, permissions)
}

// RequireOwner returns a forbidden error unless the actor is the owner.
func (a Actor) RequireOwner() error {
	if a.IsOwner() {
		return nil
	}
	return apperror.New(api.ErrorCodeForbidden, "role must be owner, not %s", a.Role)
}

// RequireVenue returns a forbidden error unless venueID is one of the actor's venues.
func (a Actor) RequireVenue(venueID uuid.UUID) error {
	if a.CanAccessVenue(venueID) {
		return nil
	}
	return apperror.New(api.ErrorCodeForbidden, "venue %s is not one of the member's venues", venueID)
}
