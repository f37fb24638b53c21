package account_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/server"
	"toran/server/internal/sync/synctest"
)

func countRows(t *testing.T, db *gorm.DB, accountID uuid.UUID) map[string]int64 {
	t.Helper()
	var tableNames []string
	require.NoError(t, db.Raw(`SELECT table_name FROM information_schema.columns
		WHERE table_schema = 'public' AND column_name = 'account_id'`).Scan(&tableNames).Error)
	rowCounts := map[string]int64{}
	for _, tableName := range tableNames {
		var rowCount int64
		require.NoError(t, db.Table(tableName).Where("account_id = ?", accountID).Count(&rowCount).Error)
		if rowCount > 0 {
			rowCounts[tableName] = rowCount
		}
	}
	return rowCounts
}

func TestNewAccountHasEachRolesDefaultPermissions(t *testing.T) {
	account := synctest.NewAccount(t)

	assert.Len(t, account.Owner.Pull()["rolePermission"], 4)
	assert.Equal(t, []any{"booking.write", "enquiry.write"}, account.Owner.Find(account.GetRolePermission(api.RoleFrontdesk))["flags"])
}

func TestDeleteRemovesEveryRowOfOnlyThatAccount(t *testing.T) {
	account := synctest.NewAccount(t)
	other := synctest.AddAccount(t, account.Server)
	account.SaveEveryEntity(account.Venue)
	other.SaveEveryEntity(other.Venue)
	expectedOtherCounts := countRows(t, account.Server.DB, other.Owner.AccountID())

	account.Owner.Post("/account/delete", fields{"name": "Shubham Banquets"}).RequireSuccess()

	assert.Empty(t, countRows(t, account.Server.DB, account.Owner.AccountID()))
	assert.Equal(t, expectedOtherCounts, countRows(t, account.Server.DB, other.Owner.AccountID()))
}

func TestDeleteRemovesTheStoredDocuments(t *testing.T) {
	directory := t.TempDir()
	account := synctest.AddAccount(t, apitest.NewServer(t, func(options *server.Options) { options.FilesDirectory = directory }))
	advance := account.Owner.Save(synctest.BuildPayment(account.Owner.Save(account.BuildBooking())))
	account.Owner.Send(http.MethodPut, "/documents/"+advance.ID.String(), "application/pdf", []byte("%PDF-1.7\n%%EOF")).RequireSuccess()

	account.Owner.Post("/account/delete", fields{"name": "Shubham Banquets"}).RequireSuccess()

	actual, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Empty(t, actual)
}

func TestDeleteSignsEveryMemberOut(t *testing.T) {
	account := synctest.NewAccount(t)
	staff := account.AddMember(api.RoleStaff)
	events := staff.OpenSocket()
	events.ReadEvent()

	account.Owner.Post("/account/delete", fields{"name": "Shubham Banquets"}).RequireSuccess()

	assert.Equal(t, 4401, events.ReadCloseCode())
	assert.Equal(t, http.StatusUnauthorized, staff.Get("/sync").Status)
}

func TestDeleteNeedsTheAccountsName(t *testing.T) {
	account := synctest.NewAccount(t)

	actual := account.Owner.Post("/account/delete", fields{"name": "Shubham"})

	assert.Equal(t, api.ErrorCodeInvalidField, actual.GetError().Code)
	assert.NotNil(t, account.Owner.Find(account.Record))
}
