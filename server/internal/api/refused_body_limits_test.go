package api

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// pipeListener accepts in-memory connections, because synctest's clock does not advance during a network read.
type pipeListener chan net.Conn

func (l pipeListener) Accept() (net.Conn, error) {
	if connection, isOpen := <-l; isOpen {
		return connection, nil
	}
	return nil, net.ErrClosed
}

func (l pipeListener) Close() error {
	close(l)
	return nil
}

func (pipeListener) Addr() net.Addr { return &net.UnixAddr{} }

// startRefusedPost announces a body of byteCount bytes, and returns the connection after the whole response.
func startRefusedPost(t *testing.T, byteCount int) net.Conn {
	t.Helper()
	listener := make(pipeListener)
	server := &http.Server{Handler: discardRefusedBodies(http.HandlerFunc(new(handler).rejectUnknownRoute))}
	go func() { assert.ErrorIs(t, server.Serve(listener), http.ErrServerClosed) }()
	t.Cleanup(func() { assert.NoError(t, server.Close()) })
	clientConnection, serverConnection := net.Pipe()
	listener <- serverConnection

	_, err := fmt.Fprintf(clientConnection, "POST / HTTP/1.1\r\nHost: test\r\nContent-Length: %d\r\n\r\n", byteCount)
	require.NoError(t, err)
	response, err := http.ReadResponse(bufio.NewReader(clientConnection), nil)
	require.NoError(t, err)
	_, err = io.ReadAll(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return clientConnection
}

func TestRefusedBodyThatStallsLosesItsConnectionAfter2Minutes(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		connection := startRefusedPost(t, 100)
		refusedAt := time.Now()

		_, err := connection.Read(make([]byte, 1))

		require.ErrorIs(t, err, io.EOF)
		assert.Equal(t, 2*time.Minute, time.Since(refusedAt))
	})
}

func TestRefusedBodyLosesItsConnectionAfter20Mebibytes(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		connection := startRefusedPost(t, 30<<20)

		byteCount, err := connection.Write(make([]byte, 30<<20))

		require.ErrorIs(t, err, io.ErrClosedPipe)
		assert.Equal(t, 20, byteCount>>20)
	})
}
