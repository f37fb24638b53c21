//go:build faults

package faulttest

import (
	"net/url"
	"os"
	"os/exec"
	"path"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

// backUpWithDump dumps the database and returns the function that restores it.
func backUpWithDump(t *testing.T, postgres *postgresServer) (restoreDatabase func()) {
	dumpPath := filepath.Join(t.TempDir(), "toran.dump")
	runCommand(t, postgres.buildTool("pg_dump", "--format=custom", "--file="+dumpPath, postgres.getURL()))
	return func() {
		postgres.runAdminTool("dropdb", "toran")
		postgres.runAdminTool("createdb", "--owner=toran", "toran")
		runCommand(t, postgres.buildTool("pg_restore", "--exit-on-error", "--dbname", postgres.getURL(), dumpPath))
	}
}

// markPointInTime returns the function that recovers the database to now, from the base backup in the directory base.
func markPointInTime(t *testing.T, postgres *postgresServer) (restoreDatabase func()) {
	targetTime := postgres.runAdminTool("psql", "-At", "-c", "SELECT now()")
	return func() {
		lastSegment := postgres.runAdminTool("psql", "-At", "-c", "SELECT pg_walfile_name(pg_switch_wal())")
		require.Eventually(t, func() bool {
			return postgres.isTrue("last_archived_wal >= '" + lastSegment + "' FROM pg_stat_archiver")
		}, recoveryTimeout, pollInterval, "the write-ahead log is archived")
		postgres.stop(syscall.SIGINT)

		dataDirectory := filepath.Join(postgres.directory, "data")
		require.NoError(t, os.RemoveAll(dataDirectory))
		require.NoError(t, os.Rename(filepath.Join(postgres.directory, "base"), dataDirectory))
		settings := "restore_command = 'cp ../archive/%f %p'\nrecovery_target_action = promote\nrecovery_target_time = '" + targetTime + "'\n"
		require.NoError(t, os.WriteFile(filepath.Join(dataDirectory, "postgresql.auto.conf"), []byte(settings), 0o600))
		signal := exec.Command("touch", filepath.Join(dataDirectory, "recovery.signal"))
		signal.SysProcAttr = &syscall.SysProcAttr{Credential: postgres.credential}
		runCommand(t, signal)
		postgres.start()
	}
}

// restore follows the restore steps of docs/deployment.md.
func (d *deployment) restore(restoreDatabase func()) {
	for _, instance := range d.instances {
		require.Zero(d.t, instance.stop(syscall.SIGTERM))
	}
	restoreDatabase()
	runCommand(d.t, d.buildCommand("renew-epoch"))
	runCommand(d.t, d.buildCommand("raise-counters", "5"))
	for _, instance := range d.instances {
		instance.start()
	}
}

func issueInvoice(owner *synctest.Device, mutation synctest.Mutation) string {
	request := api.InvoiceRequest{ID: uuid.New(), BookingID: mutation.Changes[0].ID}
	return apitest.Decode[api.Invoice](owner.Post("/invoices", request).RequireSuccess()).Number
}

func pullPage(owner *synctest.Device, cursor string) api.PullPage {
	return apitest.Decode[api.PullPage](owner.Get("/sync?since=" + url.QueryEscape(cursor)).RequireSuccess())
}

func TestRestoreFromADump(t *testing.T) {
	checkRestore(t, startDeployment(t), backUpWithDump)
}

func TestRestoreToAPointInTime(t *testing.T) {
	d := startDeployment(t)
	d.postgres.runAdminTool("pg_basebackup", "--pgdata=base", "--checkpoint=fast", "--no-sync")

	checkRestore(t, d, markPointInTime)
}

// checkRestore writes before and after backUp, restores, and replays both writes as a phone does.
func checkRestore(t *testing.T, d *deployment, backUp func(*testing.T, *postgresServer) (restoreDatabase func())) {
	owner := d.createOwner()
	venue := synctest.SaveVenue(owner)
	savedMutation, lostMutation := buildPaidBooking(venue, 1), buildPaidBooking(venue, 2)
	require.Nil(t, owner.PushMutations(savedMutation).Error)
	restoreDatabase := backUp(t, d.postgres)
	require.Nil(t, owner.PushMutations(lostMutation).Error)
	require.Regexp(t, `/0001$`, issueInvoice(owner, savedMutation))
	pageBeforeRestore := pullPage(owner, "")

	d.restore(restoreDatabase)
	pageAfterRestore := pullPage(owner, pageBeforeRestore.Cursor)
	require.Nil(t, owner.PushMutations(savedMutation).Error)
	require.Nil(t, owner.PushMutations(lostMutation).Error)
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
		assert.Regexp(t, `/0006$`, issueInvoice(owner, lostMutation))
	})
}
