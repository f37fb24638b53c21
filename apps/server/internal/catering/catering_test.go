package catering_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"toran/server/api"
	"toran/server/internal/sync/synctest"
)

func buildOrder(hall *synctest.Account) synctest.Change {
	return synctest.BuildCateringOrder(hall.Owner.Save(hall.BuildBooking()))
}

func addDish(order, dish synctest.Change) synctest.Change {
	return order.With(fields{"items": []fields{{"menuItemId": dish.ID, "qty": 1.5}}})
}

func TestVegPlatesMustNotExceedPlates(t *testing.T) {
	hall := synctest.NewAccount(t)

	actual := hall.Owner.Push(buildOrder(hall).With(fields{"vegPlates": 320}))

	assert.Equal(t, "422 invalid_field vegPlates", actual.GetOutcome())
	assert.Equal(t, "vegPlates (320) must not exceed plates (300)", actual.Error.Message)
}

func TestTwoPhonesCreatingAnOrderChargeForItOnce(t *testing.T) {
	hall := synctest.NewAccount(t)
	order := buildOrder(hall)
	line := synctest.BuildSourcedLine(order, api.ItemKindFood)
	hall.Owner.Save(order, line)

	hall.AddMember(api.RoleManager).Save(order.With(fields{"plates": 350}), line.With(fields{"qty": 350}))

	assert.Len(t, hall.Owner.Pull()["lineItem"], 1)
	assert.EqualValues(t, 350, hall.Owner.Find(order)["plates"])
}

func TestOrderNeedsTheIDDerivedFromItsBooking(t *testing.T) {
	hall := synctest.NewAccount(t)

	assert.Equal(t, "422 invalid_field id", hall.Owner.Push(synctest.Create("cateringOrder", buildOrder(hall).Fields)).GetOutcome())
}

func TestDeletingAnOrderDeletesItsLine(t *testing.T) {
	hall := synctest.NewAccount(t)
	order := buildOrder(hall)
	line := hall.Owner.Save(synctest.BuildSourcedLine(order, api.ItemKindFood), order)

	hall.Owner.Save(order.Delete())

	assert.Nil(t, hall.Owner.Find(line))
}

func TestOrderedDishCannotBeDeleted(t *testing.T) {
	hall := synctest.NewAccount(t)
	dish := hall.BuildMenuItem()
	hall.Owner.Save(dish, addDish(buildOrder(hall), dish))

	assert.Equal(t, "409 record_in_use", hall.Owner.Push(dish.Delete()).GetOutcome())
}

func TestOrderRestoresADeletedDishAsArchived(t *testing.T) {
	hall := synctest.NewAccount(t)
	dish := hall.Owner.Save(hall.BuildMenuItem())
	hall.Owner.Save(dish.Delete())

	hall.Owner.Save(addDish(buildOrder(hall), dish))

	assert.Equal(t, true, hall.Owner.Find(dish)["archived"])
}

func TestOrderRefusesAnUnknownDish(t *testing.T) {
	hall := synctest.NewAccount(t)

	assert.Equal(t, "422 not_found", hall.Owner.Push(addDish(buildOrder(hall), hall.BuildMenuItem())).GetOutcome())
}

func TestOrderRefusesADishOutsideTheMembersVenues(t *testing.T) {
	hall := synctest.NewAccount(t)
	dish := hall.Owner.Save(hall.AddVenue().BuildMenuItem())

	assert.Equal(t, "403 forbidden", hall.AddMember(api.RoleManager).Push(addDish(buildOrder(hall), dish)).GetOutcome())
}
