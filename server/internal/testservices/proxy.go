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
	// forwardingCtx is canceled for the length of an outage, which closes the connections that were accepted under it.
	forwardingCtx    context.Context
	cancelForwarding context.CancelFunc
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
			go forwardConnection(proxy.getForwardingContext(), connection, serviceAddress)
		}
	}()

	parsedURL.Host = listener.Addr().String()
	return proxy, parsedURL.String()
}

// StartOutage closes the open connections, and each new one until EndOutage.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cancelForwarding()
}

// EndOutage forwards new connections again.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.forwardingCtx, p.cancelForwarding = context.WithCancel(context.Background())
}

func (p *Proxy) getForwardingContext() context.Context {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.forwardingCtx
}

// forwardConnection reports every failure in the way that a network does: the client's connection closes.
func forwardConnection(ctx context.Context, client net.Conn, serviceAddress string) {
	defer func() { _ = client.Close() }()
	service, err := (&net.Dialer{}).DialContext(ctx, "tcp", serviceAddress)
	if err != nil {
		return
	}
	defer func() { _ = service.Close() }()

	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	copyStream := func(destination, source net.Conn) {
		defer cancel()
		_, _ = io.Copy(destination, source)
	}
	go copyStream(service, client)
	go copyStream(client, service)
	<-ctx.Done()
}

func listenOnLoopback(tb testing.TB) net.Listener {
	tb.Helper()
	listener, err := (&net.ListenConfig{}).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	return listener
}
