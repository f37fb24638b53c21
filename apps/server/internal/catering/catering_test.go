package catering_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"toran/server/api"
	"toran/server/internal/sync/synctest"
)

func buildOrder(account *synctest.Account) synctest.Change {
	return synctest.BuildCateringOrder(account.Owner.Save(account.BuildBooking()))
}

func addMenuItem(order, menuItem synctest.Change) synctest.Change {
	return order.With(fields{"items": []fields{{"menuItemId": menuItem.ID, "qty": 1.5}}})
}

func TestVegPlatesMustNotExceedPlates(t *testing.T) {
	account := synctest.NewAccount(t)

	actual := account.Owner.Push(buildOrder(account).With(fields{"vegPlates": 320}))

	assert.Equal(t, "422 invalid_field vegPlates", actual.GetOutcome())
	assert.Equal(t, "vegPlates (320) must not exceed plates (300)", actual.Error.Message)
}

func TestTwoPhonesCreatingAnOrderChargeForItOnce(t *testing.T) {
	account := synctest.NewAccount(t)
	order := buildOrder(account)
	line := synctest.BuildSourcedLine(order, api.ItemKindFood)
	account.Owner.Save(order, line)

	account.AddMember(api.RoleManager).Save(order.With(fields{"plates": 350}), line.With(fields{"qty": 350}))

	assert.Len(t, account.Owner.Pull()["lineItem"], 1)
	assert.EqualValues(t, 350, account.Owner.Find(order)["plates"])
}

func TestOrderNeedsTheIDDerivedFromItsBooking(t *testing.T) {
	account := synctest.NewAccount(t)

	assert.Equal(t, "422 invalid_field id", account.Owner.Push(synctest.Create("cateringOrder", buildOrder(account).Fields)).GetOutcome())
}

func TestDeletingAnOrderDeletesItsLine(t *testing.T) {
	account := synctest.NewAccount(t)
	order := buildOrder(account)
	line := account.Owner.Save(synctest.BuildSourcedLine(order, api.ItemKindFood), order)

	account.Owner.Save(order.Delete())

	assert.Nil(t, account.Owner.Find(line))
}

func TestOrderedDishCannotBeDeleted(t *testing.T) {
	account := synctest.NewAccount(t)
	menuItem := account.BuildMenuItem()
	account.Owner.Save(menuItem, addMenuItem(buildOrder(account), menuItem))

	assert.Equal(t, "409 record_in_use", account.Owner.Push(menuItem.Delete()).GetOutcome())
}

func TestOrderRestoresADeletedDishAsArchived(t *testing.T) {
	account := synctest.NewAccount(t)
	menuItem := account.Owner.Save(account.BuildMenuItem())
	account.Owner.Save(menuItem.Delete())

	account.Owner.Save(addMenuItem(buildOrder(account), menuItem))

	assert.Equal(t, true, account.Owner.Find(menuItem)["archived"])
}

func TestOrderRefusesAnUnknownDish(t *testing.T) {
	account := synctest.NewAccount(t)

	assert.Equal(t, "422 not_found", account.Owner.Push(addMenuItem(buildOrder(account), account.BuildMenuItem())).GetOutcome())
}

func TestOrderRefusesADishOutsideTheMembersVenues(t *testing.T) {
	account := synctest.NewAccount(t)
	menuItem := account.Owner.Save(account.AddVenue().BuildMenuItem())

	assert.Equal(t, "403 forbidden", account.AddMember(api.RoleManager).Push(addMenuItem(buildOrder(account), menuItem)).GetOutcome())
}
