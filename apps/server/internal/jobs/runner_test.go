package jobs_test

import (
	"context"
	"log/slog"
	"os"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"toran/server/internal/jobs"
)

const runTimeout = 30 * time.Second

// runOnEachRedis runs test on miniredis, and also on the real Redis at TEST_REDIS_URL if that is set.
func runOnEachRedis(t *testing.T, test func(t *testing.T, options *redis.Options)) {
	t.Run("miniredis", func(t *testing.T) { test(t, &redis.Options{Addr: miniredis.RunT(t).Addr()}) })
	if redisURL := os.Getenv("TEST_REDIS_URL"); redisURL != "" {
		options, err := redis.ParseURL(redisURL)
		require.NoError(t, err)
		t.Run("redis", func(t *testing.T) { test(t, options) })
	}
}

// startJobs runs each of list every second until the test ends.
func startJobs(t *testing.T, options *redis.Options, list ...jobs.Job) {
	for index := range list {
		list[index].Schedule = "@every 1s"
	}
	var runner errgroup.Group
	runner.Go(func() error { return jobs.Run(t.Context(), *options, slog.New(slog.DiscardHandler), list) })
	t.Cleanup(func() { assert.NoError(t, runner.Wait()) })
}

// startJob schedules a job for every second. The returned channel receives a value when the job runs.
func startJob(t *testing.T, options *redis.Options) <-chan struct{} {
	runs := make(chan struct{}, 1)
	startJobs(t, options, jobs.Job{Name: t.Name(), Run: func(context.Context) error {
		select {
		case runs <- struct{}{}:
		default:
		}
		return nil
	}})
	return runs
}

func requireRun(t *testing.T, runs <-chan struct{}) {
	t.Helper()
	select {
	case <-runs:
	case <-time.After(runTimeout):
		require.Fail(t, "the job did not run", "timeout: %s", runTimeout)
	}
}

func TestJobRunsRepeatedlyOnItsSchedule(t *testing.T) {
	t.Parallel()
	runOnEachRedis(t, func(t *testing.T, options *redis.Options) {
		runs := startJob(t, options)

		requireRun(t, runs)
		requireRun(t, runs)
	})
}

func TestJobRunsOnceRedisRecovers(t *testing.T) {
	t.Parallel()
	redisServer := miniredis.RunT(t)
	redisServer.SetError("LOADING Redis is loading the dataset in memory")
	runs := startJob(t, &redis.Options{Addr: redisServer.Addr()})
	require.Eventually(t, func() bool { return redisServer.TotalConnectionCount() > 3 }, runTimeout, 10*time.Millisecond)

	redisServer.SetError("")

	requireRun(t, runs)
}

func TestRunRefusesAnInvalidSchedule(t *testing.T) {
	options := redis.Options{Addr: miniredis.RunT(t).Addr()}

	err := jobs.Run(t.Context(), options, slog.New(slog.DiscardHandler), []jobs.Job{{Name: "cleanup", Schedule: "hourly"}})

	assert.ErrorContains(t, err, "schedule job cleanup")
}
