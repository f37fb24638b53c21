package sms_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/internal/sms"
)

func TestSendSMSPostsTheNumberTextAndToken(t *testing.T) {
	gateway := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		assert.Equal(t, http.MethodPost, request.Method)
		assert.Equal(t, "Bearer secret", request.Header.Get("Authorization"))
		assert.JSONEq(t, `{"to": "+919876543210", "text": "कोड 123456"}`, string(body))
	}))
	defer gateway.Close()

	err := sms.NewGateway(gateway.URL, "secret").SendSMS(t.Context(), "9876543210", "कोड 123456")

	require.NoError(t, err)
}

func TestSendSMSFailsUnlessTheGatewayReportsSuccess(t *testing.T) {
	for _, status := range []int{http.StatusFound, http.StatusUnauthorized, http.StatusBadGateway} {
		gateway := httptest.NewServer(http.RedirectHandler("/login", status))
		t.Cleanup(gateway.Close)

		err := sms.NewGateway(gateway.URL, "").SendSMS(t.Context(), "9876543210", "text")

		assert.ErrorContains(t, err, "SMS gateway returned status")
	}
}

func TestSendSMSErrorOmitsTheGatewayURL(t *testing.T) {
	gateway := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		panic(http.ErrAbortHandler)
	}))
	defer gateway.Close()

	err := sms.NewGateway(gateway.URL+"?key=secret", "").SendSMS(t.Context(), "9876543210", "text")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret")
}
