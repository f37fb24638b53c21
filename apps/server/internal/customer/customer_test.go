package customer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"toran/server/api"
	"toran/server/internal/sync/synctest"
)

func TestTwoCustomersMayShareAPhoneNumber(t *testing.T) {
	hall := synctest.NewAccount(t)

	assert.Equal(t, "200", hall.Owner.Push(synctest.BuildCustomer().With(fields{"phone": hall.Customer.Fields["phone"]})).GetOutcome())
}

func TestAccountantCorrectsOnlyBillingDetails(t *testing.T) {
	hall := synctest.NewAccount(t)
	accountant := hall.AddMember(api.RoleAccountant)

	assert.Equal(t, "200", accountant.Push(hall.Customer.Update(fields{"address": "Surat", "stateCode": "24"})).GetOutcome())
	assert.Equal(t, "403 forbidden", accountant.Push(hall.Customer.Update(fields{"phone": "9000000002"})).GetOutcome())
}
