package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"regexp"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/server"
	"toran/server/internal/sms"
)

func getLastMessage(s *apitest.Server) string {
	messages := s.Outbox.ListMessages()
	return messages[len(messages)-1].Body
}

func requestCode(s *apitest.Server) string {
	s.Anonymous().Post("/auth/otp/request", api.OtpRequest{Phone: userPhone}).RequireSuccess()
	return regexp.MustCompile(`\d{6}`).FindString(getLastMessage(s))
}

func verifyCode(s *apitest.Server, code string) apitest.Response {
	return s.Anonymous().Post("/auth/otp/verify", api.OtpVerification{Phone: userPhone, Code: code})
}

func buildWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

// countErrorCodes sends requestCount requests concurrently. A success counts under the empty code.
func countErrorCodes(requestCount int, sendRequest func() apitest.Response) map[api.ErrorCode]int {
	responses := make([]apitest.Response, requestCount)
	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() { responses[index] = sendRequest() })
	}
	requests.Wait()
	counts := map[api.ErrorCode]int{}
	for _, response := range responses {
		if response.Status < http.StatusBadRequest {
			counts[""]++
		} else {
			counts[response.GetError().Code]++
		}
	}
	return counts
}

func TestCodeSignsANewUserInWithoutAnAccount(t *testing.T) {
	s := apitest.NewServer(t)

	response := verifyCode(s, requestCode(s)).RequireSuccess()

	assert.Contains(t, string(response.Body), `"accountId":null,"memberships":[]`)
	assert.Equal(t, http.StatusOK, s.Connect(apitest.Decode[api.Session](response)).Get("/devices").Status)
}

func TestCodeSignsAKnownNumberInAsTheSameUser(t *testing.T) {
	s := apitest.NewServer(t)
	expected := s.SignIn(userPhone).Session.UserID

	actual := apitest.Decode[api.Session](verifyCode(s, requestCode(s))).UserID

	assert.Equal(t, expected, actual)
}

func TestCodeIsStoredAsABcryptHash(t *testing.T) {
	s := apitest.NewServer(t)

	requestCode(s)

	var stored string
	require.NoError(t, s.DB.Raw("SELECT secret_hash FROM sign_in_challenges").Scan(&stored).Error)
	assert.Regexp(t, `^\$2a\$`, stored)
}

func TestCodeWorksOnceUnderConcurrentUse(t *testing.T) {
	s := apitest.NewServer(t)
	code := requestCode(s)

	actual := countErrorCodes(5, func() apitest.Response { return verifyCode(s, code) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeCodeExpired: 4}, actual)
}

func TestCodeWorksUntilTenMinutesHavePassed(t *testing.T) {
	for age, expected := range map[time.Duration]api.ErrorCode{
		10*time.Minute - time.Second: "",
		10 * time.Minute:             api.ErrorCodeCodeExpired,
	} {
		s := apitest.NewServer(t)
		code := requestCode(s)

		s.Clock.Advance(age)

		assert.Equal(t, expected, verifyCode(s, code).GetError().Code, "age %s", age)
	}
}

func TestCodeWorksAfterFourWrongAttempts(t *testing.T) {
	s := apitest.NewServer(t)
	code := requestCode(s)
	countErrorCodes(4, func() apitest.Response { return verifyCode(s, buildWrongCode(code)) })

	assert.Equal(t, http.StatusOK, verifyCode(s, code).Status)
}

func TestCodeIsVoidAfterFiveOfManyConcurrentWrongAttempts(t *testing.T) {
	s := apitest.NewServer(t)
	code := requestCode(s)

	actual := countErrorCodes(30, func() apitest.Response { return verifyCode(s, buildWrongCode(code)) })

	assert.Equal(t, map[api.ErrorCode]int{api.ErrorCodeCodeInvalid: 5, api.ErrorCodeCodeExpired: 25}, actual)
	assert.Equal(t, api.ErrorCodeCodeExpired, verifyCode(s, code).GetError().Code)
}

func TestNewCodeWorksAfterThePreviousOneWasVoided(t *testing.T) {
	s := apitest.NewServer(t)
	wrongCode := buildWrongCode(requestCode(s))
	countErrorCodes(5, func() apitest.Response { return verifyCode(s, wrongCode) })

	assert.Equal(t, http.StatusOK, verifyCode(s, requestCode(s)).Status)
}

func TestRecipientGetsFiveOfManyConcurrentlyRequestedCodes(t *testing.T) {
	s := apitest.NewServer(t)

	actual := countErrorCodes(12, func() apitest.Response {
		return s.Anonymous().Post("/auth/otp/request", api.OtpRequest{Phone: userPhone})
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 5, api.ErrorCodeRateLimited: 7}, actual)
	assert.Len(t, s.Outbox.ListMessages(), 5)
}

func TestRecipientLimitEndsAfterRetryAfter(t *testing.T) {
	s := apitest.NewServer(t)
	for range 5 {
		requestCode(s)
	}
	s.Clock.Advance(20 * time.Minute)

	refusal := s.Anonymous().Post("/auth/otp/request", api.OtpRequest{Phone: userPhone})
	s.Clock.Advance(600 * time.Second)

	assert.Equal(t, http.StatusTooManyRequests, refusal.Status)
	assert.Equal(t, "600", refusal.Header.Get("Retry-After"))
	assert.Len(t, requestCode(s), 6)
}

func TestCodeRequestWithoutAGatewayIsRefused(t *testing.T) {
	s := apitest.NewServer(t, func(options *server.Options) { options.SMS = nil })

	response := s.Anonymous().Post("/auth/otp/request", api.OtpRequest{Phone: userPhone})

	assert.Equal(t, api.ErrorCodeSmsUnavailable, response.GetError().Code)
	assert.JSONEq(t, `{"isSmsEnabled": false}`, string(s.Anonymous().Get("/config").Body))
}

func TestCodeRequestReportsAFailingGateway(t *testing.T) {
	gateway := httptest.NewServer(http.NotFoundHandler())
	defer gateway.Close()
	s := apitest.NewServer(t, func(options *server.Options) { options.SMS = sms.NewGateway(gateway.URL, "") })

	response := s.Anonymous().Post("/auth/otp/request", api.OtpRequest{Phone: userPhone})

	assert.Equal(t, http.StatusServiceUnavailable, response.Status)
	assert.Equal(t, api.ErrorCodeUnavailable, response.GetError().Code)
}

func TestCodeIsSentInTheRequestedLanguage(t *testing.T) {
	s := apitest.NewServer(t)

	s.Anonymous().Post("/auth/otp/request", api.OtpRequest{Phone: userPhone, Language: new(api.LanguageHi)})

	assert.Regexp(t, `^\d{6} आपका Toran`, getLastMessage(s))
}
