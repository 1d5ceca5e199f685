// Package apierror defines the errors that clients may see and maps every error to a response.
package apierror

import (
	"encoding/json"
	"errors"
	"net/http"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"dayward/internal/api"
)

// Error is a failure whose Body is safe to send to the client.
type Error struct {
	Status int
	Body   api.Error
}

func (e *Error) Error() string { return e.Body.Code + ": " + e.Body.Message }

// New returns an error with a stable code. The message must hold no secret or health data.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Body: api.Error{Code: code, Message: message}}
}

// NewInvalidFields returns a 422 error that maps each field to the rule that it failed.
func NewInvalidFields(ruleByField map[string]string) *Error {
	err := New(http.StatusUnprocessableEntity, "invalid_request", "the fields in field_errors are invalid")
	err.Body.FieldErrors = &ruleByField
	return err
}

// Errors that operations in every area share.
var (
	ErrInvalidRequest = New(http.StatusUnprocessableEntity, "invalid_request", "the request has an invalid value")
	ErrForbidden      = New(http.StatusForbidden, "forbidden", "the role does not permit this operation")
	ErrNotFound       = New(http.StatusNotFound, "not_found", "the record does not exist in this clinic")
	ErrStale          = New(http.StatusConflict, "stale", "If-Unmodified-Since differs from the stored updated_at")
	ErrAlreadyExists  = New(http.StatusConflict, "already_exists", "the id exists with different content")
	ErrTooLarge       = New(http.StatusRequestEntityTooLarge, "too_large", "the request body exceeds its size limit")
	ErrBusy           = New(http.StatusServiceUnavailable, "busy", "another transaction holds the record's lock")
	ErrInternal       = New(http.StatusInternalServerError, "internal", "internal server error")

	ErrGroupwareUnavailable = New(http.StatusBadGateway, "groupware_unavailable", "the groupware did not answer")
)

// Classify returns the client-facing form of err. An unrecognized error becomes ErrInternal.
func Classify(err error) *Error {
	if apiError, ok := errors.AsType[*Error](err); ok {
		return apiError
	}
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return ErrTooLarge
	}
	if errors.Is(err, pgx.ErrNoRows) {
		return ErrNotFound
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return classifySQLState(pgError.Code)
	}
	return ErrInternal
}

func classifySQLState(code string) *Error {
	const dataExceptionClass, checkViolation, foreignKeyViolation = "22", "23514", "23503"
	switch {
	case code == foreignKeyViolation:
		// Composite foreign keys reject an ID that belongs to another clinic.
		return ErrNotFound
	case code == checkViolation, strings.HasPrefix(code, dataExceptionClass):
		return ErrInvalidRequest
	default:
		return ErrInternal
	}
}

// WriteResponse sends the error as JSON.
func (e *Error) WriteResponse(w http.ResponseWriter) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(e.Status)
	_ = json.NewEncoder(w).Encode(e.Body) // Fails only if the client has disconnected.
}
