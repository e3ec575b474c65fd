// Package job runs the work that happens outside requests: scheduled jobs, long-running workers
// and one-off tasks.
package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"github.com/robfig/cron/v3"
)

const (
	workerRestartDelay = time.Second
	taskTimeout        = 20 * time.Second
)

// Func is a unit of background work. It must return soon after ctx is cancelled.
type Func = func(ctx context.Context) error

type scheduledJob struct {
	schedule cron.Schedule
	run      Func
}

// Runner owns the background work of one server process. Register jobs and workers before Run.
type Runner struct {
	logger  *slog.Logger
	jobs    map[string]scheduledJob
	workers map[string]Func
	tasks   sync.WaitGroup
}

// NewRunner returns a runner with nothing registered.
func NewRunner(logger *slog.Logger) *Runner {
	return &Runner{logger: logger, jobs: map[string]scheduledJob{}, workers: map[string]Func{}}
}

// Schedule registers a job for a cron expression in UTC, such as "@hourly". Every replica runs
// it, so a job that must not repeat work claims that work in the database.
func (r *Runner) Schedule(name, expression string, run Func) error {
	schedule, err := cron.ParseStandard(expression)
	if err != nil {
		return fmt.Errorf("parse schedule of job %q: %w", name, err)
	}
	r.jobs[name] = scheduledJob{schedule: schedule, run: run}
	return nil
}

// AddWorker registers a function that runs until shutdown and is restarted whenever it returns.
func (r *Runner) AddWorker(name string, run Func) {
	r.workers[name] = run
}

// StartTask runs a function once in the background. Shutdown waits for it.
func (r *Runner) StartTask(name string, run Func) {
	r.tasks.Go(func() {
		ctx, cancel := context.WithTimeout(context.Background(), taskTimeout)
		defer cancel()
		r.runAndLog(ctx, name, run)
	})
}

// RunJob runs a scheduled job immediately and returns its error.
func (r *Runner) RunJob(ctx context.Context, name string) error {
	job, ok := r.jobs[name]
	if !ok {
		return fmt.Errorf("no scheduled job is named %q", name)
	}
	return job.run(ctx)
}

// Run executes jobs and workers until ctx is cancelled, then waits for all work to return.
func (r *Runner) Run(ctx context.Context) {
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	for name, job := range r.jobs {
		scheduler.Schedule(job.schedule, cron.FuncJob(func() { r.runAndLog(ctx, name, job.run) }))
	}
	scheduler.Start()

	var workers sync.WaitGroup
	for name, run := range r.workers {
		workers.Go(func() { r.superviseWorker(ctx, name, run) })
	}

	<-ctx.Done()
	<-scheduler.Stop().Done()
	workers.Wait()
	r.tasks.Wait()
}

func (r *Runner) superviseWorker(ctx context.Context, name string, run Func) {
	for {
		r.runAndLog(ctx, name, run)
		select {
		case <-ctx.Done():
			return
		case <-time.After(workerRestartDelay):
		}
	}
}

func (r *Runner) runAndLog(ctx context.Context, name string, run Func) {
	defer func() {
		if recovered := recover(); recovered != nil {
			r.logger.Error("background work panicked", "name", name, "panic", recovered, "stack", string(debug.Stack()))
		}
	}()
	err := run(ctx)
	isShuttingDown := errors.Is(ctx.Err(), context.Canceled)
	if err != nil && !isShuttingDown {
		r.logger.Error("background work failed", "name", name, "error", err)
	}
}
