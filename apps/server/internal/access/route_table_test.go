package access_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

const (
	pdf      = "%PDF-1.7\n%%EOF"
	register = "Date,Name,Phone\n12/02/2029,Asha,9000000001\n"
)

// scope says which ids a request names.
type scope int

const (
	noIDs scope = iota
	accountIDs
	venueIDs
)

type request struct {
	method, path, contentType string
	body                      []byte
}

// routeRow says which roles may call a route, with the default permissions.
type routeRow struct {
	allowedRoles roles
	scope        scope
	build        func(g *target, device *synctest.Device) request
}

func get(path string) request { return request{method: http.MethodGet, path: path} }

func buildJSON(method, path string, body any) request {
	encoded, err := json.Marshal(body)
	if err != nil {
		panic(err)
	}
	return request{method, path, "application/json", encoded}
}

func post(path string, body any) request { return buildJSON(http.MethodPost, path, body) }

func buildFixed(fixed request) func(*target, *synctest.Device) request {
	return func(*target, *synctest.Device) request { return fixed }
}

func buildImport(path string) func(*target, *synctest.Device) request {
	return func(g *target, _ *synctest.Device) request {
		return request{http.MethodPost, path + "?venueId=" + g.Record.ID.String(), "application/octet-stream", []byte(register)}
	}
}

func buildUpload(g *target, _ *synctest.Device) request {
	return request{http.MethodPut, "/documents/" + g.saveInvoice().ID.String(), "application/pdf", []byte(pdf)}
}

func (r request) send(client *apitest.Client) apitest.Response {
	return client.Send(r.method, r.path, r.contentType, r.body)
}

// publicRoutes need no token, so no role applies to them. The socket takes its token in its first message.
var publicRoutes = []string{
	"getHealth", "getReadiness", "getClientConfig", "requestOtp", "verifyOtp", "requestLink", "getLinkPage", "verifyLink",
	"openEventSocket",
}

var routeTable = map[string]routeRow{
	"listMemberships":   {allRoles, noIDs, buildFixed(get("/auth/memberships"))},
	"logout":            {allRoles, noIDs, buildFixed(request{method: http.MethodPost, path: "/auth/logout"})},
	"listDevices":       {allRoles, noIDs, buildFixed(get("/devices"))},
	"listReminders":     {allRoles, noIDs, buildFixed(get("/reminders"))},
	"pullChanges":       {allRoles, noIDs, buildFixed(get("/sync"))},
	"pushMutations":     {allRoles, noIDs, buildFixed(post("/sync/push", fields{"mutations": []fields{}}))},
	"registerPushToken": {allRoles, noIDs, buildFixed(buildJSON(http.MethodPut, "/push-token", fields{"token": "token"}))},
	"deleteAccount":     {onlyOwner, noIDs, buildFixed(post("/account/delete", fields{"name": "Shubham Banquets"}))},
	"exportAccount":     {onlyOwner, noIDs, buildFixed(get("/exports/account"))},
	"leaveAccount": {
		roles{manager, accountant, frontDesk, staff}, noIDs, buildFixed(request{method: http.MethodPost, path: "/account/leave"}),
	},
	"createAccount": {allRoles, noIDs, func(*target, *synctest.Device) request {
		return post("/accounts", api.AccountCreation{ID: uuid.New(), Name: "Second"})
	}},
	"switchAccount": {allRoles, accountIDs, func(g *target, _ *synctest.Device) request {
		return post("/auth/switch-account", api.AccountSwitch{AccountID: g.account.Owner.AccountID()})
	}},
	"revokeDevice": {allRoles, accountIDs, func(g *target, device *synctest.Device) request {
		if device.AccountID() != g.account.Owner.AccountID() {
			device = g.account.Owner
		}
		return request{method: http.MethodDelete, path: "/devices/" + apitest.Decode[[]api.Device](device.Get("/devices"))[0].ID.String()}
	}},
	"listBookingHistory": {allRoles, venueIDs, func(g *target, _ *synctest.Device) request {
		return get("/bookings/" + g.saveBooking().ID.String() + "/history")
	}},
	"issueInvoice": {paymentWriters, venueIDs, func(g *target, _ *synctest.Device) request {
		return post("/invoices", api.InvoiceRequest{ID: uuid.New(), BookingID: g.saveBooking().ID})
	}},
	"voidInvoice": {paymentWriters, venueIDs, func(g *target, _ *synctest.Device) request {
		return post("/invoices/"+g.saveInvoice().ID.String()+"/void", api.VoidRequest{Reason: "Error"})
	}},
	"issueCreditNote": {paymentWriters, venueIDs, func(g *target, _ *synctest.Device) request {
		return post("/credit-notes", g.buildCreditNoteRequest())
	}},
	"uploadDocument": {paymentWriters, venueIDs, buildUpload},
	"downloadDocument": {paymentWriters, venueIDs, func(g *target, device *synctest.Device) request {
		upload := buildUpload(g, device)
		upload.send(g.account.Owner.Client).RequireSuccess()
		return get(upload.path)
	}},
	"downloadImportTemplate": {managers, noIDs, buildFixed(get("/imports/template"))},
	"previewImport":          {managers, venueIDs, buildImport("/imports/preview")},
	"importBookings":         {managers, venueIDs, buildImport("/imports")},
	"exportGstr1": {paymentWriters, venueIDs, func(g *target, _ *synctest.Device) request {
		return get("/exports/gstr1?month=2026-11&gstin=" + g.gstin)
	}},
}

func TestRouteTableHasARowForEveryRoute(t *testing.T) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)
	var actualPublic, actualProtected []string
	for _, pathItem := range document.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			if operation.Security != nil && len(*operation.Security) == 0 {
				actualPublic = append(actualPublic, operation.OperationID)
			} else {
				actualProtected = append(actualProtected, operation.OperationID)
			}
		}
	}

	assert.ElementsMatch(t, publicRoutes, actualPublic)
	assert.ElementsMatch(t, slices.Collect(maps.Keys(routeTable)), actualProtected)
}

func TestRouteTable(t *testing.T) {
	instance := apitest.NewServer(t)
	for operationID, row := range routeTable {
		t.Run(operationID, func(t *testing.T) {
			f := newFixture(t, instance)
			anonymous := row.build(f.own, f.devices[owner]).send(instance.Anonymous())
			assert.Equal(t, http.StatusUnauthorized, anonymous.Status, "without a token")
			for _, role := range allRoles {
				checkRoute(t, f, row, role)
			}
		})
	}
}

func checkRoute(t *testing.T, f fixture, row routeRow, role api.Role) {
	device := f.devices[role]
	getStatus := func(g *target) int { return row.build(g, device).send(device.Client).Status }

	if row.scope != noIDs {
		assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, getStatus(f.otherAccount), "%s in another account", role)
	}
	if row.scope == venueIDs && role != owner {
		assert.Equal(t, http.StatusForbidden, getStatus(f.otherVenue), "%s at another venue", role)
	}
	if slices.Contains(row.allowedRoles, role) {
		assert.Less(t, getStatus(f.own), http.StatusMultipleChoices, "%s at their own venue", role)
	} else {
		assert.Equal(t, http.StatusForbidden, getStatus(f.own), "%s at their own venue", role)
	}
}
