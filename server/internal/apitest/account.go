package apitest

import (
	"net/http"

	"lashfolio/server/internal/openapi"
)

// CreateExportURL returns the path from which the account's export can be downloaded.
func (d *Device) CreateExportURL() string {
	d.tb.Helper()
	var response openapi.CreateExportResponse
	d.SendRequest(http.MethodPost, "/account/exports", nil).Decode(&response)
	return response.URL
}

// DeleteAccount deletes the device's account, and fails the test if the server refuses.
func (d *Device) DeleteAccount() {
	d.tb.Helper()
	d.SendRequest(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)
}
