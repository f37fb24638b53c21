package httpapi_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/netip"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/database"
	"toran/server/internal/server"
)

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (l *logBuffer) Write(line []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.Write(line)
}

func (l *logBuffer) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.String()
}

func createRateLimitedServer(t *testing.T, trustedProxies ...netip.Prefix) *apitest.Server {
	return apitest.NewServer(t, func(options *server.Options) {
		options.HTTP.AuthRateLimitPerMinute = 1
		options.HTTP.TrustedProxies = trustedProxies
	})
}

func verifyLinkForwardedFor(s *apitest.Server, forwardedFor string) apitest.Response {
	client := s.Anonymous()
	client.Header.Set("X-Forwarded-For", forwardedFor)
	return client.Post("/auth/link/verify", api.LinkVerification{Token: "unknown"})
}

func TestRateLimitIgnoresForwardedForFromAnUntrustedPeer(t *testing.T) {
	s := createRateLimitedServer(t)
	verifyLinkForwardedFor(s, "203.0.113.1")

	response := verifyLinkForwardedFor(s, "203.0.113.2")

	assert.Equal(t, http.StatusTooManyRequests, response.Status)
	assert.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestRateLimitCountsTheClientThatATrustedProxyNames(t *testing.T) {
	s := createRateLimitedServer(t, netip.MustParsePrefix("127.0.0.1/32"))
	verifyLinkForwardedFor(s, "203.0.113.1")
	verifyLinkForwardedFor(s, "2001:db8::1")

	assert.Equal(t, http.StatusUnauthorized, verifyLinkForwardedFor(s, "203.0.113.2").Status, "another client")
	assert.Equal(t, http.StatusTooManyRequests, verifyLinkForwardedFor(s, "203.0.113.3, 203.0.113.1").Status, "prepended address")
	assert.Equal(t, http.StatusTooManyRequests, verifyLinkForwardedFor(s, "2001:db8::2").Status, "same IPv6 network")
}

func TestLogHasTheRequestIDAndNoCodeTokenOrPhoneNumber(t *testing.T) {
	log := &logBuffer{}
	s := apitest.NewServer(t, func(options *server.Options) { options.Logger = slog.New(slog.NewTextHandler(log, nil)) })
	code, linkToken := requestCode(s), requestLink(s, "asha@example.com")
	session := apitest.Decode[api.Session](verifyCode(s, code))
	s.Anonymous().Get("/auth/link?token=" + linkToken)

	requestID := s.Connect(session).Get("/devices").Header.Get("X-Request-Id")

	require.Eventually(t, func() bool { return strings.Contains(log.String(), "requestId="+requestID) }, 5*time.Second, time.Millisecond)
	for _, secret := range []string{code, linkToken, session.Token, userPhone} {
		assert.NotContains(t, log.String(), secret)
	}
}

func TestValidationNamesTheFieldWithoutItsValue(t *testing.T) {
	response := apitest.NewServer(t).Anonymous().Post("/auth/otp/request", api.OtpRequest{Phone: "987654321"})

	assert.Equal(t, http.StatusUnprocessableEntity, response.Status)
	assert.Equal(t, new("phone"), response.GetError().Field)
	assert.NotContains(t, response.GetError().Message, "987654321")
}

func TestValidationRefusesAMalformedUUID(t *testing.T) {
	response := apitest.NewServer(t).SignIn(userPhone).Post("/auth/switch-account", map[string]string{"accountId": "7"})

	assert.Equal(t, new("accountId"), response.GetError().Field)
}

func TestValidationRefusesNULButNotItsSpelledOutEscape(t *testing.T) {
	user := apitest.NewServer(t).SignIn(userPhone)

	assert.Equal(t, http.StatusUnprocessableEntity, user.Put("/push-token", api.PushRegistration{Token: "\\\x00"}).Status)
	assert.Equal(t, http.StatusNoContent, user.Put("/push-token", api.PushRegistration{Token: `\u0000`}).Status)
}

func TestOversizedBodyIsRefusedWithTheLimit(t *testing.T) {
	response := apitest.NewServer(t).Anonymous().Post("/auth/link/verify", api.LinkVerification{Token: strings.Repeat("a", 70_000)})

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
	assert.Equal(t, api.Error{Code: api.ErrorCodeLimitExceeded, Message: "the body must not exceed 65536 bytes"}, response.GetError())
}

func TestUnknownRouteHasTheErrorBody(t *testing.T) {
	assert.Equal(t, api.ErrorCodeNotFound, apitest.NewServer(t).Anonymous().Get("/dev/messages").GetError().Code)
}

func TestLargeJSONReplyIsCompressed(t *testing.T) {
	s := apitest.NewServer(t)
	for range 20 {
		s.SignIn(userPhone)
	}
	user := s.SignIn(userPhone)
	user.Header.Set("Accept-Encoding", "gzip")

	assert.Equal(t, "gzip", user.Get("/devices").Header.Get("Content-Encoding"))
}

func TestPanicBecomesAnInternalError(t *testing.T) {
	s := apitest.NewServer(t, func(options *server.Options) { options.Mailer = nil })

	response := s.Anonymous().Post("/auth/link/request", api.LinkRequest{Email: "asha@example.com"})

	assert.Equal(t, api.Error{Code: api.ErrorCodeInternal, Message: "internal error; see the server log"}, response.GetError())
}

func TestReadinessFollowsTheDatabaseWhileHealthDoesNot(t *testing.T) {
	s := apitest.NewServer(t)
	require.Equal(t, http.StatusNoContent, s.Anonymous().Get("/ready").Status)

	require.NoError(t, database.Close(s.DB))

	assert.Equal(t, http.StatusServiceUnavailable, s.Anonymous().Get("/ready").Status)
	assert.Equal(t, http.StatusNoContent, s.Anonymous().Get("/health").Status)
}

func TestClientConfigHasTheSupportURL(t *testing.T) {
	s := apitest.NewServer(t, func(options *server.Options) { options.HTTP.SupportURL = "https://help.example" })

	assert.JSONEq(t, `{"isSmsEnabled": true, "supportUrl": "https://help.example"}`, string(s.Anonymous().Get("/config").Body))
}

func TestAuthorizationSchemeIgnoresLetterCase(t *testing.T) {
	user := apitest.NewServer(t).SignIn(userPhone)
	user.Header.Set("Authorization", "bearer "+user.Session.Token)

	assert.Equal(t, http.StatusOK, user.Get("/devices").Status)
}
