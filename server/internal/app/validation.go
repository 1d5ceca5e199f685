package app

import (
	"errors"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"dayward/internal/apierror"
)

var errPreconditionRequired = apierror.New(http.StatusPreconditionRequired, "precondition_required", "If-Unmodified-Since is required")

// validateRequest checks r against its operation. An upload's body is left unread for streaming.
func validateRequest(r *http.Request, route *routers.Route, isUpload bool) error {
	input := &openapi3filter.RequestValidationInput{
		Request:    r,
		Route:      route,
		PathParams: map[string]string{},
		Options:    &openapi3filter.Options{SkipSettingDefaults: true},
	}
	// ValidateRequest would buffer the whole body to check security, which the router has done.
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
	if route.Operation.RequestBody == nil || isUpload {
		return nil
	}
	if err := openapi3filter.ValidateRequestBody(r.Context(), input, route.Operation.RequestBody.Value); err != nil {
		return convertValidationError(err, "body")
	}
	return nil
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
