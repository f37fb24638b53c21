package httpapi_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/schema"
	"toran/server/internal/sync/synctest"
)

const venueGstin = "27AAPFU0939F1ZV"

// malformedValues are JSON values of the wrong type, range or form for most fields.
var malformedValues = []string{
	`null`, `true`, `-1`, `0`, `0.5`, `1e30`, `1e999`, `9223372036854775808`, `""`, `"\u0000"`, `"\ud800"`, "\"\xff\"",
	`"0000-01-01"`, `"2027-02-30"`, `"9999-12-31"`, `"0000-01-01T00:00:00Z"`, `"` + uuid.Nil.String() + `"`,
	`"urn:uuid:` + uuid.Max.String() + `"`, `"` + strings.Repeat("क", 6000) + `"`, `[]`, `[null]`, `[{}]`, `{}`,
}

var malformedBodies = append([]string{
	``, `{`, `{"a":1}{`, "\x00\xff", "PK\x03\x04", "%PDF-", strings.Repeat("[", 20_000),
}, malformedValues...)

// inputRoute is an operation with a well-formed value for each of its parameters and body fields.
type inputRoute struct {
	method      string
	path        string
	contentType string
	parameters  map[string]string
	body        map[string]any
}

func (r inputRoute) send(client *apitest.Client, parameters map[string]string, body []byte) apitest.Response {
	query := url.Values{}
	for name, value := range parameters {
		query.Set(name, value)
	}
	path := strings.Replace(r.path, "{id}", url.PathEscape(parameters["id"]), 1)
	return client.Send(r.method, path+"?"+query.Encode(), r.contentType, body)
}

func loadAPIDocument(t *testing.T) *openapi3.T {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)
	return document
}

// listInputRoutes leaves out logout, which takes no input and would end the test's session.
func listInputRoutes(t *testing.T, samples map[string]any) (routes []inputRoute) {
	document := loadAPIDocument(t)
	document.Paths.Delete("/auth/logout")
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := inputRoute{method: method, path: path, parameters: map[string]string{}, body: map[string]any{}}
			for _, parameter := range append(operation.Parameters, pathItem.Parameters...) {
				route.parameters[parameter.Value.Name], _ = samples[parameter.Value.Name].(string)
			}
			if operation.RequestBody != nil {
				for contentType, media := range operation.RequestBody.Value.Content {
					route.contentType = contentType
					for name := range media.Schema.Value.Properties {
						route.body[name] = samples[name]
					}
				}
			}
			maps.DeleteFunc(route.body, func(_ string, sample any) bool { return sample == nil })
			routes = append(routes, route)
		}
	}
	return routes
}

// createFullAccount returns the owner of a small account, and one of its records for each entity.
func createFullAccount(t *testing.T) (*apitest.Client, map[string]fields) {
	account := synctest.NewAccount(t)
	account.Owner.Save(account.Record.Update(fields{"gstin": venueGstin}))
	account.SaveEveryEntity(account.Venue)
	account.AddMember(api.RoleStaff)
	page := apitest.Decode[synctest.Page](account.Owner.Get("/sync").RequireSuccess())
	records := map[string]fields{}
	for entity, entityRecords := range page.Records {
		records[entity] = entityRecords[len(entityRecords)-1]
	}
	require.Len(t, records, len(schema.GetEntities()))
	return account.Owner.Client, records
}

func withValue[Value any](values map[string]Value, name string, value Value) map[string]Value {
	clone := maps.Clone(values)
	clone[name] = value
	return clone
}

func assertNoServerError(t *testing.T, response apitest.Response, subject, input string) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %.60q", subject, input)
}

func TestNoRouteAnswersMalformedInputWithAServerError(t *testing.T) {
	t.Parallel()
	owner, records := createFullAccount(t)
	samples := map[string]any{
		"id": records["invoice"]["id"], "invoiceId": records["invoice"]["id"], "bookingId": records["booking"]["id"],
		"accountId": records["account"]["id"], "venueId": records["venue"]["id"], "phone": userPhone, "code": "123456",
		"email": "asha@example.com", "token": "token", "language": "en", "deviceName": "Phone", "name": "Name",
		"reason": "Reason", "amountPaise": 100, "expectedGrandTotal": 100, "placeOfSupply": "27", "mutations": []any{},
		"gstin": venueGstin, "month": "2026-11", "limit": "1", "columns": "name",
	}

	for _, route := range listInputRoutes(t, samples) {
		subject := route.method + " " + route.path
		wellFormedBody, err := json.Marshal(route.body)
		require.NoError(t, err)
		assertNoServerError(t, route.send(owner, route.parameters, wellFormedBody), subject, string(wellFormedBody))
		for _, input := range malformedBodies {
			// A route without a content type never reads its body.
			if route.contentType != "" {
				assertNoServerError(t, route.send(owner, route.parameters, []byte(input)), subject, input)
			}
			for name := range route.parameters {
				parameters := withValue(route.parameters, name, strings.Trim(input, `"`))
				assertNoServerError(t, route.send(owner, parameters, wellFormedBody), subject+" "+name, input)
			}
		}
		for name := range route.body {
			for _, value := range malformedValues {
				body, err := json.Marshal(withValue[any](route.body, name, json.RawMessage(value)))
				require.NoError(t, err)
				assertNoServerError(t, route.send(owner, route.parameters, body), subject+" "+name, value)
			}
		}
	}
	owner.Get("/sync").RequireSuccess()
}

// listFieldValues returns the malformedValues of the field's own JSON type, which reach furthest, and two of other types.
func listFieldValues(field *openapi3.Schema) []string {
	firstCharacters := map[string]string{"string": `"`, "array": "[", "integer": "-0123456789", "number": "-0123456789", "boolean": "t"}
	return append(slices.DeleteFunc(slices.Clone(malformedValues), func(value string) bool {
		return !strings.ContainsAny(value[:1], firstCharacters[field.Type.Slice()[0]])
	}), `null`, `{}`)
}

func TestNoPushedFieldAnswersAMalformedValueWithAServerError(t *testing.T) {
	t.Parallel()
	owner, records := createFullAccount(t)
	entitySchemas := loadAPIDocument(t).Components.Schemas["Records"].Value.Properties

	for entity, record := range records {
		fieldSchemas := entitySchemas[entity].Value.Items.Value.Properties
		maps.DeleteFunc(fieldSchemas, func(_ string, field *openapi3.SchemaRef) bool { return field.Value.ReadOnly })
		wellFormedFields := maps.Clone(record)
		maps.DeleteFunc(wellFormedFields, func(name string, _ any) bool { return fieldSchemas[name] == nil })
		for name, field := range fieldSchemas {
			for _, value := range listFieldValues(field.Value) {
				for _, change := range []synctest.Change{
					synctest.Create(entity, withValue[any](wellFormedFields, name, json.RawMessage(value))),
					synctest.Change{Entity: entity, ID: uuid.MustParse(record["id"].(string))}.Update(fields{name: json.RawMessage(value)}),
				} {
					assertNoServerError(t, owner.Post("/sync/push", buildPush(change)), entity+"."+name, value)
				}
			}
		}
	}
	owner.Get("/sync").RequireSuccess()
}

func TestNoMutationEnvelopeAnswersAMalformedValueWithAServerError(t *testing.T) {
	owner := apitest.NewServer(t).CreateOwner(accountOwnerPhone)
	change := fields{
		"entity": "account", "id": owner.AccountID(), "operation": "update", "fields": fields{"name": "Name"},
	}

	for _, value := range malformedValues {
		for _, name := range []string{"id", "updatedAt", "changes", "entity", "operation", "fields"} {
			mutation := fields{"id": uuid.New(), "updatedAt": apitest.StartTime, "changes": []any{change}}
			for _, malformed := range []fields{
				withValue[any](mutation, name, json.RawMessage(value)),
				withValue[any](mutation, "changes", []any{withValue[any](change, name, json.RawMessage(value))}),
			} {
				assertNoServerError(t, owner.Post("/sync/push", fields{"mutations": []any{malformed}}), name, value)
			}
		}
	}
}

func TestEveryRouteRefusesAnOversizedBody(t *testing.T) {
	owner := apitest.NewServer(t).CreateOwner(accountOwnerPhone)
	// The client then waits for the server's answer before it sends the body.
	owner.Header.Set("Expect", "100-continue")
	body := make([]byte, 10<<20+1)

	for _, route := range listInputRoutes(t, map[string]any{"id": uuid.NewString()}) {
		response := route.send(owner, route.parameters, body)

		assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status, "%s %s", route.method, route.path)
	}
}
