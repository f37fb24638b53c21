package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"toran/server/api"
)

// Client calls one instance with one session's token.
type Client struct {
	Session api.Session
	// Header is sent with every request.
	Header  http.Header
	t       testing.TB
	baseURL string
}

// Response is a reply whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client for the server at baseURL. An empty session sends no token.
func NewClient(t testing.TB, baseURL string, session api.Session) *Client {
	header := http.Header{}
	if session.Token != "" {
		header.Set("Authorization", "Bearer "+session.Token)
	}
	return &Client{Session: session, Header: header, t: t, baseURL: baseURL}
}

// AccountID returns the session's account.
func (c *Client) AccountID() uuid.UUID {
	return c.Session.AccountID.MustGet()
}

// MemberID returns the user's member record in the session's account.
func (c *Client) MemberID() uuid.UUID {
	for _, membership := range c.Session.Memberships {
		if membership.AccountID == c.AccountID() {
			return membership.MemberID
		}
	}
	return uuid.Nil
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, "", nil)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodDelete, path, "", nil)
}

// Post sends body as JSON, or no body if it is nil.
func (c *Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.sendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON.
func (c *Client) Put(path string, body any) Response {
	c.t.Helper()
	return c.sendJSON(http.MethodPut, path, body)
}

func (c *Client) sendJSON(method, path string, body any) Response {
	c.t.Helper()
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.Send(method, path, "application/json", encoded)
}

// Send sends body unchanged, and fails the test if no reply arrives.
func (c *Client) Send(method, path, contentType string, body []byte) Response {
	c.t.Helper()
	response, err := c.TrySend(method, path, contentType, body)
	require.NoError(c.t, err)
	return response
}

// TrySend is Send for a request that may get no reply.
func (c *Client) TrySend(method, path, contentType string, body []byte) (Response, error) {
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, bytes.NewReader(body))
	if err != nil {
		return Response{}, err
	}
	request.Header = c.Header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: c.t}, err
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
	return r
}

// GetError returns the error in the body, which is empty for a JSON body without one.
func (r Response) GetError() api.Error {
	r.t.Helper()
	return Decode[api.ErrorBody](r).Error
}

// Decode parses the JSON body of response.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body), "status %d, body: %s", response.Status, response.Body)
	return body
}
