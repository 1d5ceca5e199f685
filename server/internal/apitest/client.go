package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"dayward"
	"dayward/internal/api"
)

var getSpecRouter = sync.OnceValue(func() routers.Router { return Must(gorillamux.NewRouter(Must(dayward.LoadOpenAPI()))) })

// NewClient returns an API client that sends header and checks each response against openapi.yaml.
func (s *Server) NewClient(header http.Header) *api.ClientWithResponses {
	transport := &http.Transport{}
	s.t.Cleanup(transport.CloseIdleConnections)
	doer := validatingDoer{t: s.t, header: header, client: &http.Client{Transport: transport}}
	return Must(api.NewClientWithResponses(s.URL, api.WithHTTPClient(doer)))
}

type validatingDoer struct {
	t      testing.TB
	header http.Header
	client *http.Client
}

func (d validatingDoer) Do(request *http.Request) (*http.Response, error) {
	for name, values := range d.header {
		request.Header[name] = values
	}
	response, err := d.client.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	body := Must(io.ReadAll(response.Body))

	route, _, err := getSpecRouter().FindRoute(request)
	if err != nil {
		return nil, err
	}
	if err := openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: response.Header.Get("Content-Type") != "application/json"},
	}); err != nil {
		d.t.Errorf("response violates openapi.yaml: %v", err)
	}
	buffered := *response
	buffered.Body = io.NopCloser(bytes.NewReader(body))
	return &buffered, nil
}

// Response is any response of the generated client.
type Response interface {
	StatusCode() int
	GetBody() []byte
}

// RequireStatus fails the test, showing the body, unless the response has expectedStatus.
func RequireStatus(t testing.TB, response Response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.StatusCode(), "body: %s", response.GetBody())
}

// RequireError fails the test unless the response is the expected error, which it returns.
func RequireError(t testing.TB, response Response, expectedStatus int, expectedCode string) (body api.Error) {
	t.Helper()
	RequireStatus(t, response, expectedStatus)
	require.NoError(t, json.Unmarshal(response.GetBody(), &body))
	require.Equal(t, expectedCode, body.Code)
	return body
}

// waitUntilServing returns once the server answers; its listener queues the request until then.
func waitUntilServing(t testing.TB, serverURL string) {
	t.Helper()
	client := http.Client{Transport: &http.Transport{DisableKeepAlives: true}}
	response, err := client.Get(serverURL)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
}
