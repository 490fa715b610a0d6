// Package domain holds Tallyroute's types and rules. It imports no framework.
package domain

import (
	"errors"
	"fmt"
)

// ErrorCode is the stable identifier that clients translate.
type ErrorCode string

// The values of ProblemCode in the contract.
const (
	CodeInvalidCredentials   ErrorCode = "invalid_credentials"
	CodeTokenInvalid         ErrorCode = "token_invalid"
	CodeDeviceRevoked        ErrorCode = "device_revoked"
	CodeUserDeactivated      ErrorCode = "user_deactivated"
	CodeForbidden            ErrorCode = "forbidden"
	CodeNotFound             ErrorCode = "not_found"
	CodeMethodNotAllowed     ErrorCode = "method_not_allowed"
	CodeMalformedRequest     ErrorCode = "malformed_request"
	CodeRequestTooLarge      ErrorCode = "request_too_large"
	CodeRateLimited          ErrorCode = "rate_limited"
	CodeValidationFailed     ErrorCode = "validation_failed"
	CodeReadingBelowPrevious ErrorCode = "reading_below_previous"
	CodeReadingOutOfRange    ErrorCode = "reading_out_of_range"
	CodeAmountOutOfRange     ErrorCode = "amount_out_of_range"
	CodeTotalsMismatch       ErrorCode = "totals_mismatch"
	CodeAlreadyExists        ErrorCode = "already_exists"
	CodeRevisionConflict     ErrorCode = "revision_conflict"
	CodeStateConflict        ErrorCode = "state_conflict"
	CodeUnavailable          ErrorCode = "unavailable"
	CodeInternal             ErrorCode = "internal_error"
)

// Error is a failure whose Message is safe to send to a client. Any other error is internal.
type Error struct {
	Code    ErrorCode
	Message string
	Fields  []FieldError
}

func (e *Error) Error() string { return e.Message }

// Errorf returns an Error that concerns no single field.
func Errorf(code ErrorCode, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewNotFoundError returns the CodeNotFound Error that names entity and key.
func NewNotFoundError(entity string, key any) error {
	return Errorf(CodeNotFound, "%s %q does not exist", entity, key)
}

// FieldErrorf returns an Error for one field that breaks rule.
func FieldErrorf(code ErrorCode, field string, rule Rule, format string, args ...any) error {
	message := fmt.Sprintf(format, args...)
	return &Error{Code: code, Message: message, Fields: []FieldError{{Field: field, Rule: rule, Message: message}}}
}

// GetErrorCode returns the code of err: empty for nil, and CodeInternal unless err wraps an Error.
func GetErrorCode(err error) ErrorCode {
	if err == nil {
		return ""
	}
	if domainError, ok := errors.AsType[*Error](err); ok {
		return domainError.Code
	}
	return CodeInternal
}

// GetFieldErrors returns the invalid fields that err names, if any.
func GetFieldErrors(err error) []FieldError {
	if domainError, ok := errors.AsType[*Error](err); ok {
		return domainError.Fields
	}
	return nil
}
