package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
)

func TestJobsDeleteChangeIDsAndUnusedSessionsAfter90Days(t *testing.T) {
	t.Parallel()

	for jobName, table := range map[string]string{
		"delete_expired_change_ids": "applied_changes",
		"delete_expired_sessions":   "sessions",
	} {
		t.Run(jobName, func(t *testing.T) {
			t.Parallel()
			server := apitest.StartServer(t)
			server.SignIn("anna").ApplyChanges(apitest.NewClientCreate())

			server.Clock.Advance(89 * day)
			require.NoError(t, server.RunJob(jobName))
			assert.Equal(t, 1, server.CountRows(table))

			server.Clock.Advance(day)
			require.NoError(t, server.RunJob(jobName))
			assert.Equal(t, 0, server.CountRows(table))
		})
	}
}
