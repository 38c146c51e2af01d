package records

import (
	"errors"
	"fmt"
)

// Code identifies a kind of failure to API clients.
type Code string

// The values of ErrorCode in openapi.yaml.
const (
	CodeInvalidRequest                Code = "invalid_request"
	CodeValidationFailed              Code = "validation_failed"
	CodeInvalidPhoto                  Code = "invalid_photo"
	CodeInvalidReceipt                Code = "invalid_receipt"
	CodeUnauthenticated               Code = "unauthenticated"
	CodeAccountDeleted                Code = "account_deleted"
	CodeRecordNotFound                Code = "record_not_found"
	CodeParentNotFound                Code = "parent_not_found"
	CodeRouteNotFound                 Code = "route_not_found"
	CodeFreeLimitExceeded             Code = "free_limit_exceeded"
	CodePhotoLimitExceeded            Code = "photo_limit_exceeded"
	CodeRecordLimitExceeded           Code = "record_limit_exceeded"
	CodeReviewRequired                Code = "review_required"
	CodeDeleteOutdated                Code = "delete_outdated"
	CodeHistoryLost                   Code = "history_lost"
	CodePurchaseOwnedByAnotherAccount Code = "purchase_owned_by_another_account"
	CodeRecordDeleted                 Code = "record_deleted"
	CodePayloadTooLarge               Code = "payload_too_large"
	CodeRateLimited                   Code = "rate_limited"
	CodeInternalError                 Code = "internal_error"
	CodeServiceUnavailable            Code = "service_unavailable"
)

// Error is a failure that is reported to the API client. Message must not quote record content or tokens.
// To log a cause without sending it, wrap both: fmt.Errorf("%w: %w", codedError, cause).
type Error struct {
	Code    Code
	Message string
}

// Errorf returns an *Error with a formatted message.
func Errorf(code Code, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// HasCode reports whether err wraps an *Error with the given code.
func HasCode(err error, code Code) bool {
	codedError, ok := errors.AsType[*Error](err)
	return ok && codedError.Code == code
}
