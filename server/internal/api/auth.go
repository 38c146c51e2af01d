package api

import (
	"net/http"

	"github.com/google/uuid"

	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/records"
)

func (h *handler) SignInWithGoogle(w http.ResponseWriter, r *http.Request) {
	var request openapi.SignInRequest
	if err := h.decodeRequest(w, r, "SignInRequest", &request); err != nil {
		h.writeError(w, r, err)
		return
	}
	keptAccountIDs := map[string]uuid.UUID{}
	for _, keptAccount := range request.KeptAccounts {
		keptAccountIDs[keptAccount.Email] = keptAccount.AccountID
	}
	result, err := h.Auth.SignIn(r.Context(), request.IDToken, keptAccountIDs)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	h.writeJSON(w, r, http.StatusOK, openapi.SignInResponse{
		SessionToken: result.SessionToken,
		RefreshToken: result.RefreshToken,
		User:         convertAccount(result.Account),
	})
}

func (h *handler) RefreshSession(w http.ResponseWriter, r *http.Request) {
	var request openapi.RefreshRequest
	if err := h.decodeRequest(w, r, "RefreshRequest", &request); err != nil {
		h.writeError(w, r, err)
		return
	}
	sessionToken, err := h.Auth.RefreshSession(r.Context(), request.AccountID, request.RefreshToken)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	h.writeJSON(w, r, http.StatusOK, openapi.RefreshResponse{SessionToken: sessionToken})
}

func (h *handler) SignOut(w http.ResponseWriter, r *http.Request) {
	if err := h.Auth.SignOut(r.Context(), getSession(r)); err != nil {
		h.writeError(w, r, err)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

func convertAccount(account records.Account) openapi.User {
	return openapi.User{
		ID:           account.Subject,
		AccountID:    account.ID,
		Email:        account.Email,
		CreatedAt:    records.FormatTimestamp(account.CreatedAt),
		IsPro:        account.IsPro,
		ProCheckedAt: records.FormatTimestamp(account.ProCheckedAt),
	}
}
