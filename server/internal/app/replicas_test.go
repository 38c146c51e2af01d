package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lashfolio/server/internal/apitest"
)

func TestChangeOnOneReplicaReachesADeviceOnAnother(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	deviceA, deviceB := server.SignIn("anna"), server.StartReplica().SignIn("anna")
	clientID := deviceB.CreateRecord(apitest.NewClientCreate())
	socket := deviceB.OpenSocket()

	deviceA.ApplyChanges(apitest.NewUpdate("client", clientID, "2026-09-14T10:00:00.000Z",
		apitest.Object{"hasAllergy": true, "allergyDetails": "Latex"}))

	socket.RequireEvent()
	assert.Equal(t, "Latex", deviceB.PullRecords()[clientID]["allergyDetails"])
}

func TestSessionOfOneReplicaIsValidOnAnother(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")

	device.URL = server.StartReplica().URL

	assert.Equal(t, "anna", device.PullPage("").User.ID)
}

func TestSignOutOnOneReplicaClosesTheSocketOnAnother(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	socket := device.OpenSocket()

	device.URL = server.StartReplica().URL
	device.SendRequest(http.MethodPost, "/auth/logout", nil).RequireStatus(http.StatusNoContent)

	socket.RequireClosed(4401)
}
