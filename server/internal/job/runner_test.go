package job_test

import (
	"context"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/job"
)

// runInVirtualTime lets register add work to a runner, runs it for duration and shuts it down.
func runInVirtualTime(t *testing.T, duration time.Duration, register func(runner *job.Runner)) {
	synctest.Test(t, func(t *testing.T) {
		runner := job.NewRunner(slog.New(slog.DiscardHandler))
		register(runner)
		ctx, cancel := context.WithTimeout(t.Context(), duration)
		defer cancel()
		runner.Run(ctx)
	})
}

func TestJobKeepsScheduleAfterPanic(t *testing.T) {
	var runCount atomic.Int32

	runInVirtualTime(t, 3*time.Hour+time.Minute, func(runner *job.Runner) {
		require.NoError(t, runner.Schedule("job", "@hourly", func(context.Context) error {
			runCount.Add(1)
			panic("job failed")
		}))
	})

	assert.EqualValues(t, 3, runCount.Load())
}

func TestJobRunsDoNotOverlap(t *testing.T) {
	var runCount atomic.Int32

	runInVirtualTime(t, 5*time.Hour+time.Minute, func(runner *job.Runner) {
		require.NoError(t, runner.Schedule("job", "@hourly", func(ctx context.Context) error {
			runCount.Add(1)
			<-ctx.Done()
			return nil
		}))
	})

	assert.EqualValues(t, 1, runCount.Load())
}

func TestWorkerRestartsAfterOneSecond(t *testing.T) {
	var startCount atomic.Int32

	runInVirtualTime(t, 2500*time.Millisecond, func(runner *job.Runner) {
		runner.AddWorker("worker", func(context.Context) error {
			startCount.Add(1)
			return assert.AnError
		})
	})

	assert.EqualValues(t, 3, startCount.Load())
}

func TestShutdownWaitsForTask(t *testing.T) {
	var isComplete atomic.Bool

	runInVirtualTime(t, time.Second, func(runner *job.Runner) {
		runner.StartTask("task", func(ctx context.Context) error {
			time.Sleep(10 * time.Second)
			isComplete.Store(ctx.Err() == nil)
			return nil
		})
	})

	assert.True(t, isComplete.Load())
}

func TestRunJobRejectsUnknownName(t *testing.T) {
	err := job.NewRunner(slog.New(slog.DiscardHandler)).RunJob(t.Context(), "unknown")

	assert.EqualError(t, err, `no scheduled job is named "unknown"`)
}
