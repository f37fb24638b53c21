package customer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"toran/server/api"
	"toran/server/internal/sync/synctest"
)

func TestTwoCustomersMayShareAPhoneNumber(t *testing.T) {
	account := synctest.NewAccount(t)

	assert.Equal(t, "200", account.Owner.Push(synctest.BuildCustomer().With(fields{"phone": account.Customer.Fields["phone"]})).GetOutcome())
}

func TestAccountantCorrectsOnlyBillingDetails(t *testing.T) {
	account := synctest.NewAccount(t)
	accountant := account.AddMember(api.RoleAccountant)

	assert.Equal(t, "200", accountant.Push(account.Customer.Update(fields{"address": "Surat", "stateCode": "24"})).GetOutcome())
	assert.Equal(t, "403 forbidden", accountant.Push(account.Customer.Update(fields{"phone": "9000000002"})).GetOutcome())
}
