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

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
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

// startUploads opens four pushes of 5 MB that send no body, and returns the last connection.
func startUploads(t *testing.T, s *apitest.Server, owner *apitest.Client) (upload net.Conn) {
	for range 4 {
		var statusLine string
		upload, statusLine = startPush(t, s, owner, "Expect: 100-continue\r\nContent-Length: 5242880", "")
		require.Equal(t, "HTTP/1.1 100 Continue", statusLine)
	}
	return upload
}

func sendLargePush(owner *apitest.Client) (status int) {
	body := `{"mutations": []}` + strings.Repeat(" ", 70_000)
	return owner.Send(http.MethodPost, "/sync/push", "application/json", []byte(body)).Status
}

func TestUploadsOfOneUserDelayOnlyThatUser(t *testing.T) {
	s := apitest.NewServer(t)
	owner := s.CreateOwner(accountOwnerPhone)

	startUploads(t, s, owner)

	assert.Equal(t, http.StatusTooManyRequests, sendLargePush(owner))
	assert.Equal(t, http.StatusOK, sendLargePush(s.CreateOwner(userPhone)))
}

func TestUploadsOfAllUsersShareOneLimit(t *testing.T) {
	s := apitest.NewServer(t)

	for range 5 {
		startUploads(t, s, s.CreateOwner(synctest.GeneratePhone()))
	}

	assert.Equal(t, http.StatusTooManyRequests, sendLargePush(s.CreateOwner(userPhone)))
}

func TestSmallPushIsAcceptedAtTheUploadLimit(t *testing.T) {
	s := apitest.NewServer(t)
	owner := s.CreateOwner(accountOwnerPhone)

	startUploads(t, s, owner)

	assert.Equal(t, http.StatusOK, owner.Post("/sync/push", api.PushRequest{Mutations: []api.Mutation{}}).Status)
}

func TestEndedUploadNoLongerCountsTowardsTheLimit(t *testing.T) {
	s := apitest.NewServer(t)
	owner := s.CreateOwner(accountOwnerPhone)

	require.NoError(t, startUploads(t, s, owner).Close())

	assert.Eventually(t, func() bool { return sendLargePush(owner) == http.StatusOK }, apitest.EventTimeout, 10*time.Millisecond)
}
