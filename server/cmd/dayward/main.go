// Command dayward runs the server and the vendor's administrative commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"
)

const usage = `usage:
  dayward serve
  dayward clinic create --name NAME --timezone ZONE --admin STAFF_ID
  dayward device list
  dayward device approve DEVICE_CODE
  dayward device revoke DEVICE_CODE`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, output io.Writer) error {
	switch {
	case len(args) == 1 && args[0] == "serve":
		return runServer(ctx)
	case len(args) >= 2 && args[0] == "clinic" && args[1] == "create":
		return createClinic(ctx, args[2:], output)
	case len(args) == 2 && args[0] == "device" && args[1] == "list":
		return listDevices(ctx, output)
	case len(args) == 3 && args[0] == "device" && args[1] == "approve":
		return setDeviceStatus(ctx, args[2], "approved", output)
	case len(args) == 3 && args[0] == "device" && args[1] == "revoke":
		return setDeviceStatus(ctx, args[2], "revoked", output)
	default:
		return errors.New(usage)
	}
}
