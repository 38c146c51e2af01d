package api

import (
	"net/http"

	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/records"
)

func (h *handler) VerifyPurchase(w http.ResponseWriter, r *http.Request) {
	var request openapi.VerifyPurchaseRequest
	if err := h.decodeRequest(w, r, "VerifyPurchaseRequest", &request); err != nil {
		h.writeError(w, r, err)
		return
	}
	provider := string(request.BillingProvider)
	account, err := h.Billing.VerifyPurchase(r.Context(), getSession(r).AccountID, provider, request.Receipt)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	h.writeJSON(w, r, http.StatusOK, openapi.ProStatus{
		IsPro:     account.IsPro,
		CheckedAt: records.FormatTimestamp(account.ProCheckedAt),
	})
}
