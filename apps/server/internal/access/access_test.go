package access_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"toran/server/api"
	"toran/server/internal/access"
)

func TestPermissionsThatImplyPaymentRead(t *testing.T) {
	for permission, expected := range map[api.Permission]bool{
		api.PermissionInvoiceIssue: true, api.PermissionPaymentWrite: true, api.PermissionReportsRead: true,
		api.PermissionBookingWrite: false, api.PermissionSettingsWrite: false,
	} {
		actor := access.Actor{Role: api.RoleStaff, Flags: []api.Permission{permission}}

		assert.Equal(t, expected, actor.Can(api.PermissionPaymentRead), permission)
	}
}

func TestMemberWithoutVenuesHasNone(t *testing.T) {
	assert.False(t, access.Actor{Role: api.RoleManager}.CanAccessVenue(uuid.New()))
}
