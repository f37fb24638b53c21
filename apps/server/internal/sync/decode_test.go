package sync_test

import (
	"encoding/json"
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

func TestMalformedMutationIsRejectedAlone(t *testing.T) {
	account := synctest.NewAccount(t)
	buildChanges := func(property string, value any) synctest.Fields {
		change := synctest.Fields{"entity": "customer", "id": account.Customer.ID, "operation": "update"}
		change[property] = value
		return synctest.Fields{"changes": []any{change}}
	}
	for name, properties := range map[string]synctest.Fields{
		"numeric updatedAt":     {"updatedAt": 1_793_000_000_000},
		"changes as an object":  {"changes": synctest.Fields{}},
		"null change":           {"changes": []any{nil}},
		"numeric record id":     buildChanges("id", 7),
		"fields as a list":      buildChanges("fields", []any{}),
		"misspelt fields":       buildChanges("field", synctest.Fields{"name": "Ravi"}),
		"number beyond float64": buildChanges("fields", synctest.Fields{"name": json.Number("1e999")}),
	} {
		t.Run(name, func(t *testing.T) {
			valid, malformedID := synctest.NewMutation(apitest.StartTime, synctest.BuildCustomer()), uuid.NewString()
			malformed := synctest.Fields{"id": malformedID, "updatedAt": apitest.StartTime}
			maps.Copy(malformed, properties)

			response := account.Owner.Post("/sync/push", synctest.Fields{"mutations": []any{valid, malformed}})

			require.Equal(t, 422, response.Status)
			actual := apitest.Decode[synctest.Result](response)
			assert.Equal(t, []uuid.UUID{valid.ID}, actual.AppliedMutationIds)
			assert.Equal(t, malformedID, *actual.Error.MutationID)
		})
	}
}
