package faulttest_test

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

const (
	newIDPrefix        = "$new_"
	preconditionHeader = "If-Unmodified-Since"
)

var httpClient = &http.Client{Timeout: waitTimeout}

// request is a call to an operation, in a form whose fields a test can replace.
type request struct {
	operation
	header http.Header
	// values holds "parameters" and, if the operation has one, "body", both as decoded JSON.
	values map[string]any
}

// field is one node of a request's values.
type field struct {
	path     string
	value    any
	setValue func(any)
}

// outcome is a status and, for an error, its code.
type outcome struct {
	status    int
	errorCode string
}

type response struct {
	outcome
	body []byte
}

// parseRequest returns the request of the operation's expectation, with unresolved placeholders.
func parseRequest(operation operation) request {
	parameters := map[string]any{}
	for name, values := range apitest.Must(url.ParseQuery(operation.parameters)) {
		parameters[name] = values[0]
	}
	values := map[string]any{"parameters": parameters}
	if operation.body != "" {
		var body any
		apitest.MustSucceed(json.Unmarshal([]byte(operation.body), &body))
		values["body"] = body
	}
	return request{operation: operation, values: values}
}

// buildRequest returns a valid request from the fixture's user.
func (f *fixture) buildRequest(operationID string) request {
	r := parseRequest(getOperations()[operationID])
	r.header = f.user.Header.Clone()
	for _, field := range r.listFields() {
		placeholder, _ := field.value.(string)
		if value, ok := f.values[placeholder]; ok {
			field.setValue(value)
		} else if strings.HasPrefix(placeholder, newIDPrefix) {
			field.setValue(uuid.NewString())
		} else if record, ok := f.records[placeholder]; ok {
			field.setValue(record.ID)
			if field.path == "parameters.id" && r.specParameters.GetByInAndName(openapi3.ParameterInHeader, preconditionHeader) != nil {
				r.header.Set(preconditionHeader, record.UpdatedAt.Format(time.RFC3339Nano))
			}
		}
	}
	return r
}

func (r request) listFields() []field { return listChildFields("", r.values) }

func listChildFields(prefix string, parent any) (fields []field) {
	addField := func(name string, value any, setValue func(any)) {
		fields = append(fields, field{path: prefix + name, value: value, setValue: setValue})
		fields = append(fields, listChildFields(prefix+name+".", value)...)
	}
	switch parent := parent.(type) {
	case map[string]any:
		for key, value := range parent {
			addField(key, value, func(replacement any) { parent[key] = replacement })
		}
	case []any:
		for index, value := range parent {
			addField(strconv.Itoa(index), value, func(replacement any) { parent[index] = replacement })
		}
	}
	return fields
}

// getField panics if the request has no field at path.
func (r request) getField(path string) field {
	for _, field := range r.listFields() {
		if field.path == path {
			return field
		}
	}
	panic(r.OperationID + " has no field " + path)
}

func (r request) encodeJSON() []byte { return apitest.Must(json.Marshal(r.values["body"])) }

// encodeBody returns jsonBody itself or, for an upload, with sample files as a multipart body.
func (r request) encodeBody(jsonBody []byte) (contentType string, body []byte) {
	upload := r.getUpload()
	if upload == nil {
		return "application/json", jsonBody
	}
	contentByPart := map[string][]byte{upload.Required[0]: jsonBody, "image": sampleJPEG, "thumbnail": sampleJPEG, "pdf": samplePDF}
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	for _, name := range upload.Required {
		apitest.Must(apitest.Must(form.CreateFormField(name)).Write(contentByPart[name]))
	}
	apitest.MustSucceed(form.Close())
	return form.FormDataContentType(), buffer.Bytes()
}

func (r request) buildURL(serverURL string) string {
	path, query := r.path, url.Values{}
	for name, value := range r.values["parameters"].(map[string]any) {
		if strings.Contains(path, "{"+name+"}") {
			path = strings.Replace(path, "{"+name+"}", url.PathEscape(value.(string)), 1)
		} else {
			query.Set(name, value.(string))
		}
	}
	return serverURL + path + "?" + query.Encode()
}

func (r request) sendTo(serverURL string) (response, error) {
	if r.RequestBody == nil {
		return r.sendBodyTo(serverURL, "", nil)
	}
	contentType, body := r.encodeBody(r.encodeJSON())
	return r.sendBodyTo(serverURL, contentType, body)
}

func (r request) sendBodyTo(serverURL, contentType string, body []byte) (response, error) {
	httpRequest := apitest.Must(http.NewRequest(r.method, r.buildURL(serverURL), bytes.NewReader(body)))
	httpRequest.Header = r.header.Clone()
	httpRequest.Header.Set("Content-Type", contentType)
	if r.getSuccess().status == http.StatusSwitchingProtocols {
		httpRequest.Header.Set("Connection", "Upgrade")
		httpRequest.Header.Set("Upgrade", "websocket")
		httpRequest.Header.Set("Sec-WebSocket-Version", "13")
		httpRequest.Header.Set("Sec-WebSocket-Key", "AAAAAAAAAAAAAAAAAAAAAA==")
	}
	httpResponse, err := httpClient.Do(httpRequest)
	if err != nil {
		return response{}, err
	}
	defer httpResponse.Body.Close()
	received := response{outcome: outcome{status: httpResponse.StatusCode}}
	if received.status == http.StatusSwitchingProtocols {
		return received, nil
	}
	if received.body, err = io.ReadAll(httpResponse.Body); err != nil || received.status < http.StatusBadRequest {
		return received, err
	}
	var apiError api.Error
	err = json.Unmarshal(received.body, &apiError)
	received.errorCode = apiError.Code
	return received, err
}

// sendRequest panics on a transport failure.
func (d *deployment) sendRequest(r request) response { return apitest.Must(r.sendTo(d.URL)) }
