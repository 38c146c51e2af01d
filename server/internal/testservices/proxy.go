// Package testservices gives tests an S3 bucket, a job queue and an SMTP server, each over a real connection.
//
// S3 and Redis run in the test process unless TEST_S3_ENDPOINT or TEST_REDIS_URL names a server.
package testservices

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections to a service, so that a test can cause an outage without stopping a shared server.
type Proxy struct {
	mutex sync.Mutex
	// uptime is canceled for the length of an outage, which closes the connections that were accepted under it.
	uptime       context.Context
	cancelUptime context.CancelFunc
}

// startProxy returns the proxy, and serviceURL with the proxy's address as its host.
func startProxy(tb testing.TB, serviceURL string) (*Proxy, string) {
	tb.Helper()
	parsedURL, err := url.Parse(serviceURL)
	require.NoError(tb, err)
	serviceAddress := parsedURL.Host
	listener := listenOnLoopback(tb)

	proxy := &Proxy{}
	proxy.EndOutage()
	tb.Cleanup(func() {
		proxy.StartOutage()
		require.NoError(tb, listener.Close())
	})
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go forwardConnection(proxy.getUptime(), connection, serviceAddress)
		}
	}()

	parsedURL.Host = listener.Addr().String()
	return proxy, parsedURL.String()
}

// StartOutage closes the open connections, and each new one until EndOutage.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cancelUptime()
}

// EndOutage forwards new connections again.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.uptime, p.cancelUptime = context.WithCancel(context.Background())
}

func (p *Proxy) getUptime() context.Context {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.uptime
}

// forwardConnection reports every failure in the way that a network does: the client's connection closes.
func forwardConnection(uptime context.Context, client net.Conn, serviceAddress string) {
	defer func() { _ = client.Close() }()
	service, err := (&net.Dialer{}).DialContext(uptime, "tcp", serviceAddress)
	if err != nil {
		return
	}
	defer func() { _ = service.Close() }()

	forwarding, stopForwarding := context.WithCancel(uptime)
	defer stopForwarding()
	copyStream := func(destination, source net.Conn) {
		defer stopForwarding()
		_, _ = io.Copy(destination, source)
	}
	go copyStream(service, client)
	go copyStream(client, service)
	<-forwarding.Done()
}

func listenOnLoopback(tb testing.TB) net.Listener {
	tb.Helper()
	listener, err := (&net.ListenConfig{}).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	return listener
}
