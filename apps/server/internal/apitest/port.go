package apitest

import (
	"net"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

// FindFreePort returns a loopback port on which nothing listens, for a server that takes a port number.
func FindFreePort(t testing.TB) int {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return int(netip.MustParseAddrPort(listener.Addr().String()).Port())
}
