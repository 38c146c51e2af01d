package main

import (
	"bufio"
	"os"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/postgres/postgrestest"
)

// runMainVariable makes the test binary run main, so that a test has a server process to signal.
const runMainVariable = "LASHFOLIO_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

func newServerCommand(t *testing.T, databaseURL string, args ...string) *exec.Cmd {
	t.Helper()
	command := exec.CommandContext(t.Context(), os.Args[0], args...)
	command.Env = append(os.Environ(),
		runMainVariable+"=1", "DATABASE_URL="+databaseURL, "HOST=127.0.0.1", "PORT=0", "DEV_DATA_DIRECTORY="+t.TempDir())
	return command
}

// startServerProcess returns a client for the URL that the server prints.
func startServerProcess(t *testing.T, command *exec.Cmd) *apitest.Client {
	t.Helper()
	stdout, err := command.StdoutPipe()
	require.NoError(t, err)
	command.Stderr = t.Output()
	require.NoError(t, command.Start())
	t.Cleanup(func() {
		if command.ProcessState == nil {
			assert.ErrorContains(t, command.Wait(), "killed")
		}
	})

	reader := bufio.NewReader(stdout)
	for {
		line, err := reader.ReadString('\n')
		require.NoError(t, err)
		if serverURL, isURLLine := strings.CutPrefix(line, "Lashfolio dev server:"); isURLLine {
			return apitest.NewClient(t, strings.TrimSpace(serverURL))
		}
	}
}

func setTemporaryDirectory(t *testing.T, command *exec.Cmd) (directory string) {
	t.Helper()
	directory = t.TempDir()
	command.Env = append(command.Env, "TMPDIR="+directory)
	return directory
}

func assertEmptyDirectory(t *testing.T, directory string) {
	t.Helper()
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestTemporaryServerRemovesItsDatabaseAndFilesOnSIGTERM(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateEmptyDatabase(t)
	pool, err := pgxpool.New(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	command := newServerCommand(t, databaseURL, "-temporary")
	temporaryDirectory, applicationName := setTemporaryDirectory(t, command), pool.Config().ConnConfig.Database
	command.Env = append(command.Env, "PGAPPNAME="+applicationName)
	startServerProcess(t, command).SignIn("anna")
	var databaseName string
	row := pool.QueryRow(t.Context(),
		"SELECT datname FROM pg_stat_activity WHERE application_name = $1 ORDER BY backend_start DESC", applicationName)
	require.NoError(t, row.Scan(&databaseName))

	require.NoError(t, command.Process.Signal(syscall.SIGTERM))
	require.NoError(t, command.Wait())

	var databaseNames []string
	require.NoError(t, pool.QueryRow(t.Context(), "SELECT array_agg(datname) FROM pg_database").Scan(&databaseNames))
	assert.NotContains(t, databaseNames, databaseName)
	assertEmptyDirectory(t, temporaryDirectory)
}

func TestUnreachableDatabaseIsReportedInOneLine(t *testing.T) {
	t.Parallel()

	output, err := newServerCommand(t, "postgres:///lashfolio_dev?host="+t.TempDir()).CombinedOutput()

	require.EqualError(t, err, "exit status 1")
	assert.Regexp(t, `^set DATABASE_URL in \.env .*\n$`, string(output))
}
