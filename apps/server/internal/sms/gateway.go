// Package sms sends text messages through the operator's HTTP gateway.
package sms

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"
)

// requestTimeout is below the app's 15-second timeout, so that the app receives the failure.
const requestTimeout = 10 * time.Second

// Gateway posts each message to one URL as {"to": "+91…", "text": "…"}.
type Gateway struct {
	url    string
	token  string
	client *http.Client
}

// NewGateway returns a Gateway for gatewayURL. A non-empty token is sent as a bearer token.
func NewGateway(gatewayURL, token string) *Gateway {
	return &Gateway{url: gatewayURL, token: token, client: &http.Client{
		Timeout: requestTimeout,
		// A redirect would turn the POST into a GET, whose success says nothing about the message.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
}

// SendSMS sends text to a ten-digit Indian phone number.
func (g *Gateway) SendSMS(ctx context.Context, phone, text string) error {
	body, err := json.Marshal(map[string]string{"to": "+91" + phone, "text": text})
	if err != nil {
		return fmt.Errorf("encode SMS: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.url, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build SMS gateway request: %w", removeURL(err))
	}
	request.Header.Set("Content-Type", "application/json")
	if g.token != "" {
		request.Header.Set("Authorization", "Bearer "+g.token)
	}
	response, err := g.client.Do(request)
	if err != nil {
		return fmt.Errorf("call SMS gateway: %w", removeURL(err))
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		err = fmt.Errorf("SMS gateway returned status %d", response.StatusCode)
	}
	return errors.Join(err, response.Body.Close())
}

// removeURL keeps the gateway's URL, which may hold an API key, out of the log.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
