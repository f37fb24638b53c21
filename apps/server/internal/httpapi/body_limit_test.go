package httpapi_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/internal/apitest"
)

// startPush sends a push's headers and the start of its body, and returns the first status line.
func startPush(t *testing.T, s *apitest.Server, owner *apitest.Client, headers, body string) (net.Conn, string) {
	connection, err := net.Dial("tcp", strings.TrimPrefix(s.URL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })
	_, err = fmt.Fprintf(connection,
		"POST /sync/push HTTP/1.1\r\nHost: toran\r\nAuthorization: Bearer %s\r\nContent-Type: application/json\r\n%s\r\n\r\n%s",
		owner.Session.Token, headers, body)
	require.NoError(t, err)
	statusLine, err := bufio.NewReader(connection).ReadString('\n')
	require.NoError(t, err)
	return connection, strings.TrimSpace(statusLine)
}

func TestChunkedBodyIsCutOffAtTheLimit(t *testing.T) {
	s := apitest.NewServer(t)
	const chunkBytes = 5<<20 + 1
	body := fmt.Sprintf("%x\r\n%s\r\n0\r\n\r\n", chunkBytes, strings.Repeat(" ", chunkBytes))

	_, statusLine := startPush(t, s, s.CreateOwner(accountOwnerPhone), "Transfer-Encoding: chunked", body)

	assert.Equal(t, "HTTP/1.1 413 Request Entity Too Large", statusLine)
}

func TestLargeRequestsInProgressShareOneLimit(t *testing.T) {
	s := apitest.NewServer(t)
	owner := s.CreateOwner(accountOwnerPhone)
	var upload net.Conn
	for range 20 {
		var statusLine string
		upload, statusLine = startPush(t, s, owner, "Expect: 100-continue\r\nContent-Length: 5242880", "")
		require.Equal(t, "HTTP/1.1 100 Continue", statusLine)
	}
	sendPush := func(paddingBytes int) int {
		body := `{"mutations": []}` + strings.Repeat(" ", paddingBytes)
		return owner.Send(http.MethodPost, "/sync/push", "application/json", []byte(body)).Status
	}

	assert.Equal(t, http.StatusTooManyRequests, sendPush(70_000), "a large push")
	assert.Equal(t, http.StatusOK, sendPush(0), "a small push")
	require.NoError(t, upload.Close())
	assert.Eventually(t, func() bool { return sendPush(70_000) == http.StatusOK }, apitest.EventTimeout, 10*time.Millisecond,
		"a large push after an upload has ended")
}
