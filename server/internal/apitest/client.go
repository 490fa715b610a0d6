package apitest

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/domain"
)

// Client sends requests with Login.Token, and checks every response against the contract.
type Client struct {
	Login  domain.LoginResult
	server *Server
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.server.t.Helper()
	return c.Do(httptest.NewRequestWithContext(c.server.t.Context(), http.MethodGet, path, nil))
}

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response {
	c.server.t.Helper()
	return c.Do(c.NewJSONRequest(http.MethodPost, path, body))
}

// Put sends body as JSON.
func (c *Client) Put(path string, body any) Response {
	c.server.t.Helper()
	return c.Do(c.NewJSONRequest(http.MethodPut, path, body))
}

// Do sends request.
func (c *Client) Do(request *http.Request) Response {
	c.server.t.Helper()
	if c.Login.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Login.Token)
	}
	response := Response{ResponseRecorder: httptest.NewRecorder(), t: c.server.t}
	c.server.Router.ServeHTTP(response.ResponseRecorder, request)
	response.requireContractMatch(request)
	return response
}

// NewJSONRequest builds a request with body as JSON.
func (c *Client) NewJSONRequest(method, path string, body any) *http.Request {
	c.server.t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	request := httptest.NewRequestWithContext(c.server.t.Context(), method, path, bytes.NewReader(encoded))
	request.Header.Set("Content-Type", "application/json")
	return request
}
