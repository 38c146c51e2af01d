package api

import (
	"context"
	"errors"
	"net/http"

	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

var statusByCode = map[records.Code]int{
	records.CodeInvalidRequest:                http.StatusBadRequest,
	records.CodeValidationFailed:              http.StatusBadRequest,
	records.CodeInvalidPhoto:                  http.StatusBadRequest,
	records.CodeInvalidReceipt:                http.StatusBadRequest,
	records.CodeUnauthenticated:               http.StatusUnauthorized,
	records.CodeAccountDeleted:                http.StatusUnauthorized,
	records.CodeRecordNotFound:                http.StatusNotFound,
	records.CodeParentNotFound:                http.StatusNotFound,
	records.CodeRouteNotFound:                 http.StatusNotFound,
	records.CodeFreeLimitExceeded:             http.StatusConflict,
	records.CodePhotoLimitExceeded:            http.StatusConflict,
	records.CodeRecordLimitExceeded:           http.StatusConflict,
	records.CodeReviewRequired:                http.StatusConflict,
	records.CodeDeleteOutdated:                http.StatusConflict,
	records.CodeHistoryLost:                   http.StatusConflict,
	records.CodePurchaseOwnedByAnotherAccount: http.StatusConflict,
	records.CodeRecordDeleted:                 http.StatusGone,
	records.CodePayloadTooLarge:               http.StatusRequestEntityTooLarge,
	records.CodeRateLimited:                   http.StatusTooManyRequests,
	records.CodeInternalError:                 http.StatusInternalServerError,
	records.CodeServiceUnavailable:            http.StatusServiceUnavailable,
}

// writeError responds with the code of err, and logs a server error unless the client went away first.
func (h *handler) writeError(w http.ResponseWriter, r *http.Request, err error) {
	body := convertError(err)
	status := statusByCode[records.Code(body.Code)]
	if status >= http.StatusInternalServerError && !errors.Is(r.Context().Err(), context.Canceled) {
		h.Logger.ErrorContext(r.Context(), "request failed", "method", r.Method, "route", getRoutePattern(r), "error", err)
	}
	h.writeJSON(w, r, status, openapi.ErrorResponse{Error: body})
}

// convertError returns what the client may know of err. The text of an error without a code is never sent.
func convertError(err error) openapi.Error {
	if codedError, ok := errors.AsType[*records.Error](err); ok {
		return openapi.Error{Code: openapi.ErrorCode(codedError.Code), Message: codedError.Message}
	}
	if postgres.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) {
		return openapi.Error{Code: openapi.ErrorCodeServiceUnavailable, Message: "a dependency did not respond"}
	}
	return openapi.Error{Code: openapi.ErrorCodeInternalError, Message: "the server failed to handle the request"}
}
