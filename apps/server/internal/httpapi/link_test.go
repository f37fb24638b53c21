package httpapi_test

import (
	"net/http"
	"net/url"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"toran/server/api"
	"toran/server/internal/apitest"
)

func requestLink(s *apitest.Server, email string) (token string) {
	s.Anonymous().Post("/auth/link/request", api.LinkRequest{Email: email}).RequireSuccess()
	return regexp.MustCompile(`https://toran\.example/auth/link\?\S*token=(\w+)`).FindStringSubmatch(getLastMessage(s))[1]
}

func verifyLink(s *apitest.Server, token string) apitest.Response {
	return s.Anonymous().Post("/auth/link/verify", api.LinkVerification{Token: token})
}

func TestLinkWorksOnceUnderConcurrentUse(t *testing.T) {
	s := apitest.NewServer(t)
	token := requestLink(s, "asha@example.com")

	actual := countErrorCodes(5, func() apitest.Response { return verifyLink(s, token) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeLinkInvalid: 4}, actual)
}

func TestLinkExpiresAfterFifteenMinutes(t *testing.T) {
	s := apitest.NewServer(t)
	token := requestLink(s, "asha@example.com")

	s.Clock.Advance(15 * time.Minute)

	assert.Equal(t, api.ErrorCodeLinkInvalid, verifyLink(s, token).GetError().Code)
}

func TestLinkIgnoresTheLetterCaseOfTheAddress(t *testing.T) {
	s := apitest.NewServer(t)
	expected := apitest.Decode[api.Session](verifyLink(s, requestLink(s, "asha@example.com")).RequireSuccess()).UserID

	actual := apitest.Decode[api.Session](verifyLink(s, requestLink(s, "Asha@Example.com"))).UserID

	assert.Equal(t, expected, actual)
}

func TestLinkRequestRefusesAnythingButOnePlainAddress(t *testing.T) {
	s := apitest.NewServer(t)

	for _, email := range []string{"asha", "a,b@example.com", "<asha@example.com>", "a@example.com\r\nBcc: b"} {
		response := s.Anonymous().Post("/auth/link/request", api.LinkRequest{Email: email})

		assert.Equal(t, new("email"), response.GetError().Field, email)
	}
}

func TestLinkPageOpensTheAppAndLeavesTheTokenUnused(t *testing.T) {
	s := apitest.NewServer(t)
	token := requestLink(s, "asha@example.com")

	page := s.Anonymous().Get("/auth/link?language=ta&token=" + token)

	assert.Contains(t, string(page.Body), `<a href="toran://sign-in?token=`+token+`">Toran-ஐத் திற</a>`)
	assert.Equal(t, http.StatusOK, verifyLink(s, token).Status)
}

func TestLinkPageEscapesTheToken(t *testing.T) {
	s := apitest.NewServer(t)

	page := s.Anonymous().Get("/auth/link?token=" + url.QueryEscape(`"><b>&a=1`))

	assert.Contains(t, string(page.Body), `token=%22%3e%3cb%3e%26a%3d1"`)
}
