package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/server"
)

const oneDay = 24 * time.Hour

func listDevices(client *apitest.Client) []api.Device {
	return apitest.Decode[[]api.Device](client.Get("/devices").RequireSuccess())
}

func TestLogoutEndsOnlyTheCallersSession(t *testing.T) {
	s := apitest.NewServer(t)
	phone, tablet := s.SignIn(userPhone), s.SignIn(userPhone)

	phone.Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, phone.Get("/devices").Status)
	assert.Equal(t, http.StatusOK, tablet.Get("/devices").Status)
}

func TestSessionLastsNinetyDaysFromItsLastUse(t *testing.T) {
	s := apitest.NewServer(t)
	used, unused := s.SignIn(userPhone), s.SignIn(userPhone)
	s.Clock.Advance(89 * oneDay)
	used.Get("/devices").RequireSuccess()

	s.Clock.Advance(oneDay)

	assert.Equal(t, http.StatusOK, used.Get("/devices").Status)
	assert.Equal(t, http.StatusUnauthorized, unused.Get("/devices").Status)
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	s := apitest.NewServer(t)
	session := s.SignIn(userPhone).Session

	rotated := apitest.NewServer(t, func(options *server.Options) {
		options.DB, options.Auth.SessionSecret = s.DB, []byte("another secret")
	})

	assert.Equal(t, api.ErrorCodeUnauthenticated, rotated.Connect(session).Get("/devices").GetError().Code)
}

func TestDevicesListsTheUsersSessionsWithTheCurrentOneFirst(t *testing.T) {
	s := apitest.NewServer(t)
	s.SignIn("9000000009")
	s.SignIn(userPhone)
	verification := api.OtpVerification{Phone: userPhone, Code: requestCode(s), DeviceName: new("Redmi 13")}
	redmi := s.Connect(apitest.Decode[api.Session](s.Anonymous().Post("/auth/otp/verify", verification)))

	devices := listDevices(redmi)

	require.Len(t, devices, 2)
	assert.Equal(t, "Redmi 13", devices[0].Name)
	assert.Equal(t, []bool{true, false}, []bool{devices[0].IsCurrent, devices[1].IsCurrent})
}

func TestRevokedDeviceIsSignedOut(t *testing.T) {
	s := apitest.NewServer(t)
	phone, tablet := s.SignIn(userPhone), s.SignIn(userPhone)

	phone.Delete("/devices/" + listDevices(tablet)[0].ID.String()).RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, tablet.Get("/devices").Status)
}

func TestAnotherUsersDeviceCannotBeRevoked(t *testing.T) {
	s := apitest.NewServer(t)
	user, otherUser := s.SignIn(userPhone), s.SignIn("9000000009")

	response := otherUser.Delete("/devices/" + listDevices(user)[0].ID.String())

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.Len(t, listDevices(user), 1)
}
