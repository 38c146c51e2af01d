package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/postgres/postgrestest"
)

func TestAppliedChangeIDIsKeptFor90Days(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SignIn("anna").ApplyChanges(apitest.NewClientCreate())
	db := postgrestest.OpenDB(t, server.Config.Database.URL)

	require.NoError(t, db.DeleteExpiredChangeIDs(t.Context(), server.Clock.Now().Add(89*day)))
	assert.Equal(t, 1, server.CountRows("applied_changes"))

	require.NoError(t, db.DeleteExpiredChangeIDs(t.Context(), server.Clock.Now().Add(90*day)))
	assert.Equal(t, 0, server.CountRows("applied_changes"))
}

func TestUnusedSessionIsKeptFor90Days(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SignIn("anna")
	db := postgrestest.OpenDB(t, server.Config.Database.URL)

	require.NoError(t, db.DeleteExpiredSessions(t.Context(), server.Clock.Now().Add(89*day)))
	assert.Equal(t, 1, server.CountRows("sessions"))

	require.NoError(t, db.DeleteExpiredSessions(t.Context(), server.Clock.Now().Add(90*day)))
	assert.Equal(t, 0, server.CountRows("sessions"))
}
