package main

import (
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/internal/apitest"
	"toran/server/internal/config"
)

func openLoopbackListener(t *testing.T, maxConnections int) net.Listener {
	listener, err := openListener(config.Config{ListenHost: "127.0.0.1", MaxConnections: maxConnections})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	return listener
}

func TestListenerBindsOnlyListenHost(t *testing.T) {
	assert.Regexp(t, `^127\.0\.0\.1:`, openLoopbackListener(t, 1).Addr().String())
}

func TestListenerAcceptsAConnectionPastTheLimitOnlyWhenAnotherCloses(t *testing.T) {
	listener := openLoopbackListener(t, 1)
	for range 2 {
		client, err := net.Dial("tcp", listener.Addr().String())
		require.NoError(t, err)
		t.Cleanup(func() { require.NoError(t, client.Close()) })
	}
	first, err := listener.Accept()
	require.NoError(t, err)
	accepted := make(chan net.Conn, 1)
	isAccepted := func() bool { return len(accepted) == 1 }

	go func() {
		second, err := listener.Accept()
		assert.NoError(t, err)
		accepted <- second
	}()

	assert.Never(t, isAccepted, 200*time.Millisecond, time.Millisecond)
	require.NoError(t, first.Close())
	require.Eventually(t, isAccepted, apitest.EventTimeout, time.Millisecond)
	assert.NoError(t, (<-accepted).Close())
}
