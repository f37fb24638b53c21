//go:build faults

package faulttest

import (
	"net/url"
	"path"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
)

// restoreDump follows the restore steps of docs/deployment.md.
func (d *deployment) restoreDump(dumpPath string) {
	for _, instance := range d.instances {
		require.Zero(d.t, instance.stop(syscall.SIGTERM))
	}
	d.postgres.runDatabaseTool("dropdb")
	d.postgres.runDatabaseTool("createdb")
	runCommand(d.t, d.postgres.buildTool("pg_restore", "--exit-on-error", "--dbname", d.postgres.getURL(), dumpPath))
	runCommand(d.t, d.buildCommand("renew-epoch"))
	runCommand(d.t, d.buildCommand("raise-counters", "5"))
	for _, instance := range d.instances {
		instance.start()
	}
}

func issueInvoice(owner *apitest.Client, push api.PushRequest) string {
	request := api.InvoiceRequest{ID: uuid.New(), BookingID: uuid.MustParse(push.Mutations[0].Changes[0].ID)}
	return apitest.Decode[api.Invoice](owner.Post("/invoices", request).RequireSuccess()).Number
}

func pullPage(owner *apitest.Client, cursor string) api.PullPage {
	return apitest.Decode[api.PullPage](owner.Get("/sync?since=" + url.QueryEscape(cursor)).RequireSuccess())
}

func TestRestoreFromADump(t *testing.T) {
	d := startDeployment(t)
	owner := d.createOwner()
	hall := owner.CreateHall("HALL")
	savedPush, lostPush := buildPaidBooking(hall, 1), buildPaidBooking(hall, 2)
	owner.Post("/sync/push", savedPush).RequireSuccess()
	dumpPath := filepath.Join(t.TempDir(), "toran.dump")
	runCommand(t, d.postgres.buildTool("pg_dump", "--format=custom", "--file="+dumpPath, d.postgres.getURL()))
	owner.Post("/sync/push", lostPush).RequireSuccess()
	require.Regexp(t, `/0001$`, issueInvoice(owner, savedPush))
	pageBeforeRestore := pullPage(owner, "")

	d.restoreDump(dumpPath)
	pageAfterRestore := pullPage(owner, pageBeforeRestore.Cursor)
	owner.Post("/sync/push", savedPush).RequireSuccess()
	owner.Post("/sync/push", lostPush).RequireSuccess()
	recordsAfterReplay := pullPage(owner, "").Records

	t.Run("resets the phone to the backup under a new epoch", func(t *testing.T) {
		assert.True(t, pageAfterRestore.IsReset)
		assert.NotEqual(t, pageBeforeRestore.Epoch, pageAfterRestore.Epoch)
		assert.Len(t, *pageAfterRestore.Records.Booking, 1)
	})
	t.Run("applies only the replayed mutation that the backup lacks", func(t *testing.T) {
		assert.Len(t, *recordsAfterReplay.Booking, 2)
		assert.Len(t, *recordsAfterReplay.Payment, 2)
	})
	t.Run("numbers documents past the skipped numbers", func(t *testing.T) {
		var receiptSeqs []string
		for _, payment := range *recordsAfterReplay.Payment {
			receiptSeqs = append(receiptSeqs, path.Base(*payment.ReceiptNo))
		}
		assert.ElementsMatch(t, []string{"0001", "0007"}, receiptSeqs)
		assert.Regexp(t, `/0006$`, issueInvoice(owner, lostPush))
	})
}
