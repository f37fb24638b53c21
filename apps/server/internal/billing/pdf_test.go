package billing_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

const pdfContent = "%PDF-1.7 first"

func uploadPDF(device *synctest.Device, id uuid.UUID, content string) apitest.Response {
	return device.Send(http.MethodPut, "/documents/"+id.String(), "application/pdf", []byte(content))
}

func downloadPDF(device *synctest.Device, id uuid.UUID) apitest.Response {
	return device.Get("/documents/" + id.String())
}

func TestFirstUploadedPDFIsServedToOtherMembers(t *testing.T) {
	f := newFixture(t)
	id := f.issueInvoice(f.booking).ID
	uploadPDF(f.Owner, id, pdfContent).RequireSuccess()
	uploadPDF(f.Owner, id, "%PDF-1.7 second").RequireSuccess()

	actual := downloadPDF(f.AddMember(api.RoleAccountant), id)

	assert.Equal(t, pdfContent, string(actual.Body))
	assert.Equal(t, "application/pdf", actual.Header.Get("Content-Type"))
}

func TestUploadReplacesFileThatRestoredDatabaseDoesNotKnow(t *testing.T) {
	f := newFixture(t)
	id := f.savePayment(fields{}).ID
	require.NoError(t, f.Server.Files.Create(t.Context(), f.Owner.AccountID(), id, []byte("%PDF-1.7 earlier receipt number")))

	uploadPDF(f.Owner, id, pdfContent).RequireSuccess()

	assert.Equal(t, pdfContent, string(downloadPDF(f.Owner, id).Body))
}

func TestUploadSetsHasPdf(t *testing.T) {
	f := newFixture(t)
	invoice := f.issueInvoice(f.booking)
	note := apitest.Decode[api.CreditNote](f.postCreditNote(invoice, 100))

	for entity, id := range map[string]uuid.UUID{"invoice": invoice.ID, "creditNote": note.ID, "payment": f.savePayment(fields{}).ID} {
		uploadPDF(f.Owner, id, pdfContent).RequireSuccess()

		assert.Equal(t, true, f.Owner.Find(synctest.Change{Entity: entity, ID: id})["hasPdf"], entity)
	}
}

func TestDownloadBeforeUploadIsNotFound(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "404 not_found", getOutcome(downloadPDF(f.Owner, f.issueInvoice(f.booking).ID)))
}

func TestUploadRefusesOtherContentAndOversizedPDF(t *testing.T) {
	f := newFixture(t)
	id := f.issueInvoice(f.booking).ID

	assert.Equal(t, "422 file_unreadable", getOutcome(uploadPDF(f.Owner, id, "<html>")))
	assert.Equal(t, http.StatusRequestEntityTooLarge, uploadPDF(f.Owner, id, pdfContent+strings.Repeat(" ", 5<<20)).Status)
}

func TestPDFIsHiddenFromMembersWithoutPermissionOrVenue(t *testing.T) {
	f := newFixture(t)
	id := f.issueInvoice(f.booking).ID
	uploadPDF(f.Owner, id, pdfContent).RequireSuccess()

	for device, expected := range map[*synctest.Device]string{
		f.AddMember(api.RoleFrontdesk):             "403 forbidden",
		f.AddMember(api.RoleManager, f.AddVenue()): "403 forbidden",
		synctest.AddAccount(t, f.Server).Owner:     "404 not_found",
	} {
		assert.Equal(t, expected, getOutcome(downloadPDF(device, id)))
		assert.Equal(t, expected, getOutcome(uploadPDF(device, id, pdfContent)))
	}
}

func TestReadOnlyMemberCannotSupplyPDF(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.GetRolePermission(api.RoleStaff).Update(fields{"flags": []string{"payment.read"}}))

	response := uploadPDF(f.AddMember(api.RoleStaff), f.issueInvoice(f.booking).ID, pdfContent)

	assert.Equal(t, "403 forbidden", getOutcome(response))
}
