package main

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/dev/outbox"
	"toran/server/internal/apitest"
	"toran/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.Main(m) }

func connectToDevRoutes(t *testing.T) (*apitest.Server, *apitest.Client) {
	s := apitest.NewServer(t)
	devServer := httptest.NewServer(addDevRoutes(s.Server, s.Outbox))
	t.Cleanup(devServer.Close)
	return s, apitest.NewClient(t, devServer.URL, api.Session{})
}

func TestUnreachableDatabaseErrorNamesTheAddressAndTheSettingButNotThePassword(t *testing.T) {
	address := fmt.Sprintf("127.0.0.1:%d/toran_dev", apitest.FindFreePort(t))

	_, err := prepareDatabase(t.Context(), "postgres://asha:hunter2@"+address, 2)

	require.ErrorContains(t, err, address)
	require.ErrorContains(t, err, "DATABASE_URL=")
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestDevMessagesListsTheFakeMessagesOldestFirst(t *testing.T) {
	_, client := connectToDevRoutes(t)
	client.Post("/auth/otp/request", api.OtpRequest{Phone: "9876543210"}).RequireSuccess()
	client.Post("/auth/link/request", api.LinkRequest{Email: "asha@example.com"}).RequireSuccess()

	var actual []string
	for _, message := range apitest.Decode[[]outbox.Message](client.Get("/dev/messages")) {
		actual = append(actual, message.Channel+" "+message.Recipient)
	}

	assert.Equal(t, []string{"sms 9876543210", "email asha@example.com"}, actual)
}

func TestDevSignInReturnsAWorkingSession(t *testing.T) {
	s, client := connectToDevRoutes(t)

	session := apitest.Decode[api.Session](client.Post("/dev/sign-in", map[string]string{"phone": "9876543210"}))

	assert.Equal(t, http.StatusOK, s.Connect(session).Get("/devices").Status)
}
