package apitest

import "net/http"

// DeleteAccount deletes the device's account, and fails the test if the server refuses.
func (d *Device) DeleteAccount() {
	d.tb.Helper()
	d.Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)
}
