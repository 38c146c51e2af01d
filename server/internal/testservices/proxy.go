// Package testservices gives tests an S3 bucket, a job queue, an SMTP server and a proxy to PostgreSQL, each over a
// real connection.
//
// S3 and Redis run in the test process unless TEST_S3_ENDPOINT or TEST_REDIS_URL names a server.
package testservices

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections to a service, so that a test can cause an outage without stopping a shared server.
type Proxy struct {
	mutex sync.Mutex
	// forwardingCtx is canceled for the length of an outage, which closes the connections that were accepted under it.
	forwardingCtx    context.Context
	cancelForwarding context.CancelFunc
	// failoverCount lets a connection tell whether it was accepted before the latest failover.
	failoverCount atomic.Int64
}

// startProxy returns the proxy, and serviceURL with the proxy's address as its host.
func startProxy(tb testing.TB, serviceURL string) (*Proxy, string) {
	tb.Helper()
	parsedURL, err := url.Parse(serviceURL)
	require.NoError(tb, err)
	proxy, proxyAddress := startProxyToAddress(tb, "tcp", parsedURL.Host)
	parsedURL.Host = proxyAddress.String()
	return proxy, parsedURL.String()
}

// StartDatabaseProxy returns the proxy, and a URL that reaches the database at databaseURL through it.
func StartDatabaseProxy(tb testing.TB, databaseURL string) (*Proxy, string) {
	tb.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	require.NoError(tb, err)
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	proxy, proxyAddress := startProxyToAddress(tb, network, address)
	proxyURL := url.URL{Scheme: "postgres", User: url.UserPassword(config.User, config.Password), Host: proxyAddress.String(), Path: config.Database}
	return proxy, proxyURL.String()
}

func startProxyToAddress(tb testing.TB, network, address string) (*Proxy, net.Addr) {
	tb.Helper()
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
			go proxy.forwardConnection(proxy.getForwardingContext(), connection, network, address)
		}
	}()
	return proxy, listener.Addr()
}

// FailOver leaves the open connections open and drops all their data. New connections work.
func (p *Proxy) FailOver() {
	p.failoverCount.Add(1)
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
func (p *Proxy) forwardConnection(ctx context.Context, client net.Conn, network, address string) {
	initialFailoverCount := p.failoverCount.Load()
	isSilent := func() bool { return p.failoverCount.Load() != initialFailoverCount }
	defer func() { _ = client.Close() }()
	service, err := (&net.Dialer{}).DialContext(ctx, network, address)
	if err != nil {
		return
	}
	defer func() { _ = service.Close() }()

	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	copyStream := func(destination, source net.Conn) {
		defer cancel()
		_, _ = io.Copy(silenceableWriter{destination: destination, isSilent: isSilent}, source)
	}
	go copyStream(service, client)
	go copyStream(client, service)
	<-ctx.Done()
}

type silenceableWriter struct {
	destination io.Writer
	isSilent    func() bool
}

func (w silenceableWriter) Write(data []byte) (int, error) {
	if w.isSilent() {
		return len(data), nil
	}
	return w.destination.Write(data)
}

func listenOnLoopback(tb testing.TB) net.Listener {
	tb.Helper()
	listener, err := (&net.ListenConfig{}).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	return listener
}
