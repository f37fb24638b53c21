// Package apperror defines the one error type that reaches API clients.
package apperror

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"toran/server/api"
)

// Error is a failure that the client can act on. Any other error is reported as internal.
type Error struct {
	Code    api.ErrorCode
	Message string
	// Field is the JSON name of the invalid field.
	Field string
	// ConflictingID is the id of the record that is in the way.
	ConflictingID string
	// RetryAfter is the delay after which a rate-limited request can succeed.
	RetryAfter time.Duration
}

// New returns an Error whose message is formatted as by fmt.Sprintf.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewInvalidField returns an invalid_field Error for field.
func NewInvalidField(field, format string, args ...any) *Error {
	return New(api.ErrorCodeInvalidField, format, args...).WithField(field)
}

// From returns the Error in the chain of err, if there is one.
func From(err error) (*Error, bool) {
	return errors.AsType[*Error](err)
}

// GetCode returns the code of the Error in the chain of err: empty for nil, internal for any other error.
func GetCode(err error) api.ErrorCode {
	if err == nil {
		return ""
	}
	if appError, ok := From(err); ok {
		return appError.Code
	}
	return api.ErrorCodeInternal
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// WithField returns a copy of e that names field.
func (e *Error) WithField(field string) *Error {
	clone := *e
	clone.Field = field
	return &clone
}

// WithConflictingID returns a copy of e that names the conflicting record.
func (e *Error) WithConflictingID(id string) *Error {
	clone := *e
	clone.ConflictingID = id
	return &clone
}

// ToAPI returns the wire representation of e.
func (e *Error) ToAPI() api.Error {
	wireError := api.Error{Code: e.Code, Message: e.Message}
	if e.Field != "" {
		wireError.Field = new(e.Field)
	}
	if e.ConflictingID != "" {
		wireError.ConflictingID = new(e.ConflictingID)
	}
	return wireError
}

// GetStatus returns the HTTP status for code.
func GetStatus(code api.ErrorCode) int {
	switch code {
	case api.ErrorCodeInvalidRequest:
		return http.StatusBadRequest
	case api.ErrorCodeUnauthenticated, api.ErrorCodeCodeInvalid, api.ErrorCodeCodeExpired, api.ErrorCodeLinkInvalid:
		return http.StatusUnauthorized
	case api.ErrorCodeForbidden:
		return http.StatusForbidden
	case api.ErrorCodeNotFound:
		return http.StatusNotFound
	case api.ErrorCodeSlotConflict, api.ErrorCodeSlotArchived, api.ErrorCodeRoomConflict,
		api.ErrorCodeHoldNotExpired, api.ErrorCodeBookingCancelled, api.ErrorCodeInvalidTransition,
		api.ErrorCodeEnquiryConverted, api.ErrorCodeRecordInUse, api.ErrorCodeDuplicateRecord,
		api.ErrorCodePrefixTaken, api.ErrorCodeInvoiceExists, api.ErrorCodeInvoiceVoid,
		api.ErrorCodeInvoiceCredited, api.ErrorCodeTotalChanged:
		return http.StatusConflict
	case api.ErrorCodeFileTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeInvalidField, api.ErrorCodeLimitExceeded, api.ErrorCodeSlotOverlap,
		api.ErrorCodeInvoiceEmpty, api.ErrorCodeAmountExceeded, api.ErrorCodeFileUnreadable,
		api.ErrorCodeFileEncoding, api.ErrorCodeHeaderMissing, api.ErrorCodeSmsUnavailable:
		return http.StatusUnprocessableEntity
	case api.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case api.ErrorCodeUnavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusInternalServerError
	}
}
