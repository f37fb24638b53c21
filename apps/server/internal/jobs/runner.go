// Package jobs runs the periodic jobs on asynq.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"toran/server/internal/clock"
)

const (
	workerCount   = 2
	maxRetryCount = 3
	jobTimeout    = 30 * time.Minute
)

// Job is periodic work. Each instance enqueues it, so Run must be idempotent.
type Job struct {
	Name string
	// Schedule is a cron expression in Indian time.
	Schedule string
	Run      func(ctx context.Context) error
}

// Run schedules and executes jobs until ctx ends. It keeps trying while Redis is down.
func Run(ctx context.Context, redisOptions redis.Options, logger *slog.Logger, jobs []Job) error {
	scheduler := asynq.NewScheduler(redisConnector{redisOptions}, &asynq.SchedulerOpts{
		Location: clock.India,
		Logger:   asynqLogger{logger},
		LogLevel: asynq.WarnLevel,
	})
	mux := asynq.NewServeMux()
	for _, job := range jobs {
		mux.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error { return job.Run(ctx) })
		task := asynq.NewTask(job.Name, nil, asynq.MaxRetry(maxRetryCount), asynq.Timeout(jobTimeout))
		if _, err := scheduler.Register(job.Schedule, task); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}

	worker := asynq.NewServer(redisConnector{redisOptions}, asynq.Config{
		Concurrency: workerCount,
		Logger:      asynqLogger{logger},
		LogLevel:    asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			logger.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
		}),
	})
	if err := worker.Start(mux); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	defer worker.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	<-ctx.Done()
	return nil
}

// redisConnector implements asynq.RedisConnOpt, so that asynq opens and closes its own clients.
type redisConnector struct{ options redis.Options }

func (c redisConnector) MakeRedisClient() any { return redis.NewClient(&c.options) }

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
