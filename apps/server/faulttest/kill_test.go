//go:build faults

package faulttest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"toran/server/internal/apitest"
	"toran/server/internal/clock"
	"toran/server/internal/live"
	"toran/server/internal/sync/synctest"
	"toran/server/internal/testdb"
)

const (
	writerCount    = 4
	writesPerPhase = 40
	paymentPaise   = 5_000_000
)

// workload writes a booking with its payment again and again, and retries on the other instance like a phone.
type workload struct {
	clients           [2]*apitest.Client
	venue             *synctest.Venue
	startedCount      atomic.Int64
	acknowledgedCount atomic.Int64
	failureCount      atomic.Int64
	isStopped         atomic.Bool
	writers           errgroup.Group
}

// buildPaidBooking returns the mutation of a booking, dayCount days after synctest.EventDate, and its advance.
func buildPaidBooking(venue *synctest.Venue, dayCount int) synctest.Mutation {
	booking := venue.BuildBooking().With(synctest.Fields{"date": synctest.AddDays(dayCount)})
	advance := synctest.BuildPayment(booking).With(synctest.Fields{"amountPaise": paymentPaise, "paidOn": clock.FormatDate(time.Now())})
	return synctest.NewMutation(time.Now(), booking, synctest.BuildLineItem(booking), advance)
}

func startWorkload(d *deployment, owner *synctest.Device) *workload {
	w := &workload{clients: [2]*apitest.Client{owner.Client, d.connect(1, owner.Session)}, venue: synctest.SaveVenue(owner)}
	for writerIndex := range writerCount {
		w.writers.Go(func() error {
			for !w.isStopped.Load() {
				if err := w.writeUntilAcknowledged(writerIndex); err != nil {
					return err
				}
			}
			return nil
		})
	}
	d.t.Cleanup(func() { assert.NoError(d.t, w.stop()) })
	return w
}

func (w *workload) writeUntilAcknowledged(instanceIndex int) error {
	body, err := json.Marshal(synctest.BuildPush(buildPaidBooking(w.venue, int(w.startedCount.Add(1)))))
	if err != nil {
		return err
	}
	retries := time.Tick(pollInterval)
	for deadline := time.Now().Add(recoveryTimeout); time.Now().Before(deadline); instanceIndex++ {
		response, err := w.clients[instanceIndex%2].TrySend(http.MethodPost, "/sync/push", "application/json", body)
		switch {
		case err != nil || response.Status >= http.StatusInternalServerError:
			w.failureCount.Add(1)
			<-retries
		case response.Status == http.StatusOK:
			w.acknowledgedCount.Add(1)
			return nil
		default:
			return fmt.Errorf("push was rejected with status %d: %s", response.Status, response.Body)
		}
	}
	return fmt.Errorf("push was not acknowledged within %s", recoveryTimeout)
}

func (w *workload) stop() error {
	w.isStopped.Store(true)
	return w.writers.Wait()
}

func waitForIncrease(t *testing.T, counter *atomic.Int64, increase int64, phase string) {
	t.Helper()
	target := counter.Load() + increase
	require.Eventually(t, func() bool { return counter.Load() >= target }, recoveryTimeout, time.Millisecond, phase)
}

func TestNoAcknowledgedWriteIsLostWhenEachProcessIsKilledInTurn(t *testing.T) {
	d := startDeployment(t)
	w := startWorkload(d, d.createOwner())
	waitForIncrease(t, &w.acknowledgedCount, writesPerPhase, "writes before any fault")

	for _, killedProcess := range []*process{d.instances[0], d.postgres.process, d.redis, d.instances[1]} {
		name := killedProcess.command.Path
		killedProcess.kill()
		if killedProcess == d.postgres.process {
			waitForIncrease(t, &w.failureCount, writerCount, "failures without PostgreSQL")
		} else {
			waitForIncrease(t, &w.acknowledgedCount, writesPerPhase, "writes without "+name)
		}
		killedProcess.start()
		waitForIncrease(t, &w.acknowledgedCount, writesPerPhase, "writes after the restart of "+name)
	}
	require.NoError(t, w.stop())

	type totals struct{ BookingCount, LineCount, PaidPaise, ReceiptCount, LastReceiptSeq int64 }
	var actual totals
	require.NoError(t, testdb.Connect(t, d.postgres.getURL()).Raw(`
		SELECT (SELECT count(*) FROM bookings) AS booking_count, (SELECT count(*) FROM line_items) AS line_count,
			sum(amount_paise) AS paid_paise, count(DISTINCT receipt_no) AS receipt_count,
			max(CAST(substring(receipt_no FROM '\d+$') AS integer)) AS last_receipt_seq
		FROM payments`).Scan(&actual).Error)
	writeCount := w.acknowledgedCount.Load()
	assert.Equal(t, totals{writeCount, writeCount, writeCount * paymentPaise, writeCount, writeCount}, actual)
}

func TestLiveUpdatesBetweenInstancesResumeAfterRedisRestarts(t *testing.T) {
	d := startDeployment(t)
	owner := d.createOwner()
	venue := synctest.SaveVenue(owner)
	d.redis.kill()
	d.redis.start()
	redisClient := redis.NewClient(&redis.Options{Addr: d.redisAddress})
	defer redisClient.Close()
	require.Eventually(t, func() bool {
		return redisClient.PubSubNumSub(t.Context(), live.RedisChannel).Val()[live.RedisChannel] == 2
	}, recoveryTimeout, pollInterval, "both instances subscribe again")
	events := d.connect(1, owner.Session).OpenSocket()
	events.ReadEvent()

	version := owner.Push(venue.BuildBooking()).AccountVersion

	assert.Equal(t, &version, events.ReadEvent().AccountVersion)
}

func TestInstanceStartsAndStopsCleanlyWhileRedisIsDown(t *testing.T) {
	d := startDeployment(t)
	d.instances[0].kill()
	d.redis.kill()

	d.instances[0].start()

	synctest.SaveVenue(d.createOwner())
	assert.Zero(t, d.instances[0].stop(syscall.SIGTERM))
}
