package main

import (
	"bufio"
	"os"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/postgres/postgrestest"
)

// runMainVariable makes the test binary run main, so that a test has a server process to signal.
const runMainVariable = "LASHFOLIO_TEST_RUN_MAIN"

const serverURLLabel = "Lashfolio dev server:"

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

func startProcess(t *testing.T, command *exec.Cmd) (output *bufio.Reader) {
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
	return bufio.NewReader(stdout)
}

// readPrintedValue returns the rest of the next line that starts with label.
func readPrintedValue(t *testing.T, output *bufio.Reader, label string) string {
	t.Helper()
	for {
		line, err := output.ReadString('\n')
		require.NoError(t, err)
		if value, hasLabel := strings.CutPrefix(line, label); hasLabel {
			return strings.TrimSpace(value)
		}
	}
}

func startServerProcess(t *testing.T, command *exec.Cmd) *apitest.Client {
	t.Helper()
	return apitest.NewClient(t, readPrintedValue(t, startProcess(t, command), serverURLLabel))
}

func terminateProcess(t *testing.T, command *exec.Cmd) {
	t.Helper()
	require.NoError(t, command.Process.Signal(syscall.SIGTERM))
	require.NoError(t, command.Wait())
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

func listDatabaseNames(t *testing.T) (databaseNames []string) {
	t.Helper()
	conn, err := pgx.Connect(t.Context(), postgrestest.CreateEmptyDatabase(t))
	require.NoError(t, err)
	require.NoError(t, conn.QueryRow(t.Context(), "SELECT array_agg(datname) FROM pg_database").Scan(&databaseNames))
	require.NoError(t, conn.Close(t.Context()))
	return databaseNames
}

func TestTemporaryServerDropsItsDatabaseOnSIGTERM(t *testing.T) {
	t.Parallel()
	command := newServerCommand(t, os.Getenv("DATABASE_URL"), "-temporary")
	output := startProcess(t, command)
	databaseName := readPrintedValue(t, output, "Temporary database:")
	readPrintedValue(t, output, serverURLLabel)
	require.Contains(t, listDatabaseNames(t), databaseName)

	terminateProcess(t, command)

	assert.NotContains(t, listDatabaseNames(t), databaseName)
}

func TestTemporaryServerRemovesItsDataDirectoryOnSIGTERM(t *testing.T) {
	t.Parallel()
	command := newServerCommand(t, os.Getenv("DATABASE_URL"), "-temporary")
	temporaryDirectory := setTemporaryDirectory(t, command)
	startServerProcess(t, command)

	terminateProcess(t, command)

	assertEmptyDirectory(t, temporaryDirectory)
}

func TestUnreachableDatabaseIsReportedInOneLine(t *testing.T) {
	t.Parallel()

	output, err := newServerCommand(t, "postgres:///lashfolio_dev?host="+t.TempDir()).CombinedOutput()

	require.EqualError(t, err, "exit status 1")
	assert.Regexp(t, `^set DATABASE_URL in \.env .*\n$`, string(output))
}
