//go:build faults

// Package faulttest runs the production binary against its own PostgreSQL and Redis, and kills them.
package faulttest

import (
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	recoveryTimeout = time.Minute
	pollInterval    = 50 * time.Millisecond
)

// process is a program that the test starts, kills and starts again, as a supervisor would.
type process struct {
	t            *testing.T
	buildCommand func() *exec.Cmd
	isReady      func() bool
	logFile      *os.File
	command      *exec.Cmd
	exited       chan struct{}
}

// startProcess returns once isReady holds. It sends stopSignal when the test ends.
func startProcess(t *testing.T, stopSignal os.Signal, buildCommand func() *exec.Cmd, isReady func() bool) *process {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "output.log"))
	require.NoError(t, err)
	p := &process{t: t, buildCommand: buildCommand, isReady: isReady, logFile: logFile}
	t.Cleanup(func() {
		p.stop(stopSignal)
		require.NoError(t, logFile.Close())
		if t.Failed() {
			output, err := os.ReadFile(logFile.Name())
			require.NoError(t, err)
			t.Logf("last output of %s:\n%s", buildCommand().Path, output[max(0, len(output)-2000):])
		}
	})
	p.start()
	return p
}

// start launches the program again if it exits: PostgreSQL does while a killed server's children remain.
func (p *process) start() {
	deadline := time.After(recoveryTimeout)
	polls := time.Tick(pollInterval)
	for p.command == nil || !p.isReady() {
		if p.command == nil {
			p.launch()
		}
		select {
		case <-p.exited:
			p.command = nil
			<-polls
		case <-polls:
		case <-deadline:
			require.Fail(p.t, "process did not become ready", p.buildCommand().Path)
		}
	}
}

func (p *process) launch() {
	command, exited := p.buildCommand(), make(chan struct{})
	command.Stdout, command.Stderr = p.logFile, p.logFile
	require.NoError(p.t, command.Start())
	go func() {
		p.t.Logf("%s exited: %v", filepath.Base(command.Path), command.Wait())
		close(exited)
	}()
	p.command, p.exited = command, exited
}

func (p *process) kill() {
	p.stop(syscall.SIGKILL)
}

// stop sends signal, waits for the exit, and returns the exit status.
func (p *process) stop(signal os.Signal) int {
	if p.command == nil {
		return 0
	}
	command := p.command
	p.command = nil
	require.NoError(p.t, command.Process.Signal(signal), "%s exited by itself", command.Path)
	<-p.exited
	return command.ProcessState.ExitCode()
}

func runCommand(t *testing.T, command *exec.Cmd) string {
	t.Helper()
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s: %s", command, output)
	return string(output)
}
