// Package validation checks requests against openapi.yaml, and for values that cannot be stored.
package validation

import (
	"bytes"
	"errors"
	"io"
	"mime"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"dayward/internal/apierror"
)

const jsonMediaType = "application/json"

var errPreconditionRequired = apierror.New(http.StatusPreconditionRequired, "precondition_required", "If-Unmodified-Since is required")

// ValidateRequest checks r against its operation, and replaces a JSON body with its normalized form.
// An upload's body is left unread for streaming; its handler calls DecodePart.
func ValidateRequest(r *http.Request, route *routers.Route, isUpload bool) error {
	if err := validateParameters(r, route); err != nil {
		return err
	}
	if route.Operation.RequestBody == nil || isUpload {
		return nil
	}
	content, err := io.ReadAll(r.Body)
	if err != nil {
		return convertValidationError(err, "body")
	}
	if mediaType, _, _ := mime.ParseMediaType(r.Header.Get("Content-Type")); mediaType != jsonMediaType {
		return newFormatError("body")
	}
	content, err = normalizeJSON(content, route.Operation.RequestBody.Value.Content[jsonMediaType].Schema.Value, "body")
	r.Body = io.NopCloser(bytes.NewReader(content))
	return err
}

// validateParameters avoids openapi3filter.ValidateRequest, which buffers the whole body to check security.
func validateParameters(r *http.Request, route *routers.Route) error {
	input := &openapi3filter.RequestValidationInput{
		Request:    r,
		Route:      route,
		PathParams: map[string]string{},
		Options:    &openapi3filter.Options{SkipSettingDefaults: true, SchemaValidationOptions: schemaOptions},
	}
	for _, reference := range slices.Concat(route.PathItem.Parameters, route.Operation.Parameters) {
		parameter := reference.Value
		input.PathParams[parameter.Name] = r.PathValue(parameter.Name)
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter); err != nil {
			if parameter.Name == "If-Unmodified-Since" && r.Header.Get(parameter.Name) == "" {
				return errPreconditionRequired
			}
			return convertValidationError(err, parameter.Name)
		}
	}
	return nil
}

func newFormatError(field string) error {
	return apierror.NewInvalidFields(map[string]string{field: "format"})
}

// convertValidationError names the field and the failed keyword. It drops the validator's
// message, which quotes the submitted value.
func convertValidationError(err error, field string) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apierror.ErrTooLarge
	}
	rule := "format"
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		rule = "required"
	}
	// An allOf failure wraps the failure of the subschema, which is the more specific one.
	for {
		schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
		if !ok {
			return apierror.NewInvalidFields(map[string]string{field: rule})
		}
		rule = schemaError.SchemaField
		if pointer := schemaError.JSONPointer(); len(pointer) > 0 {
			field = strings.Join(pointer, ".")
		}
		err = schemaError.Origin
	}
}
