// Command toran is the production server and its maintenance commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
)

var errUsage = errors.New(`usage:
  toran                                  serve the API
  toran renew-epoch                      after a restore: make every phone reset and resend its recent changes
  toran raise-counters COUNT [VENUE_ID]  after a restore: skip COUNT numbers of each document series`)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, environment map[string]string) error {
	switch {
	case len(args) == 0:
		return runServer(ctx, environment)
	case args[0] == "renew-epoch" && len(args) == 1:
		return renewEpoch(ctx, environment)
	case args[0] == "raise-counters" && (len(args) == 2 || len(args) == 3):
		return raiseCounters(ctx, args[1:], environment)
	default:
		return errUsage
	}
}
