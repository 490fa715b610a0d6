package httpserver_test

import (
	"context"
	"crypto/ed25519"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"encoding/pem"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/config"
	"tallyroute/server/internal/httpserver"
)

// observedListener closes its channel when the server stops accepting connections.
type observedListener struct {
	net.Listener
	closed chan struct{}
}

func (l observedListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func openListener(t *testing.T, settings config.Config) net.Listener {
	t.Helper()
	settings.ListenAddress = "127.0.0.1:0"
	listener, err := httpserver.Listen(t.Context(), settings)
	require.NoError(t, err)
	return listener
}

func startServer(t *testing.T, settings config.Config, handler http.Handler) net.Listener {
	t.Helper()
	listener := openListener(t, settings)
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- httpserver.Serve(t.Context(), listener, handler, slog.New(slog.DiscardHandler)) }()
	t.Cleanup(func() { require.NoError(t, <-serveErrors) })
	return listener
}

// writeCertificate writes a self-signed certificate for 127.0.0.1, and returns a client that trusts it.
func writeCertificate(t *testing.T) (config.Config, *http.Client) {
	t.Helper()
	publicKey, privateKey, err := ed25519.GenerateKey(rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{IPAddresses: []net.IP{net.IPv4(127, 0, 0, 1)}, NotAfter: time.Now().Add(time.Hour)}
	certificateDER, err := x509.CreateCertificate(rand.Reader, template, template, publicKey, privateKey)
	require.NoError(t, err)
	keyDER, err := x509.MarshalPKCS8PrivateKey(privateKey)
	require.NoError(t, err)

	settings := config.Config{TLSCertFile: filepath.Join(t.TempDir(), "cert.pem"), TLSKeyFile: filepath.Join(t.TempDir(), "key.pem")}
	certificatePEM := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateDER})
	require.NoError(t, os.WriteFile(settings.TLSCertFile, certificatePEM, 0o600))
	require.NoError(t, os.WriteFile(settings.TLSKeyFile, pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER}), 0o600))
	roots := x509.NewCertPool()
	roots.AppendCertsFromPEM(certificatePEM)
	return settings, &http.Client{Transport: &http.Transport{TLSClientConfig: &tls.Config{RootCAs: roots}, ForceAttemptHTTP2: true}}
}

func TestShutdownWaitsForRequestInProgress(t *testing.T) {
	t.Parallel()
	listener := observedListener{Listener: openListener(t, config.Config{}), closed: make(chan struct{})}
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	serveErrors := make(chan error, 1)
	handler := http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		startShutdown()
		<-listener.closed
		time.Sleep(100 * time.Millisecond) // A Serve that does not wait returns during this time.
		if len(serveErrors) > 0 || request.Context().Err() != nil {
			writer.WriteHeader(http.StatusServiceUnavailable)
		}
	})
	go func() { serveErrors <- httpserver.Serve(ctx, listener, handler, slog.New(slog.DiscardHandler)) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.Equal(t, http.StatusOK, response.StatusCode)
	require.NoError(t, <-serveErrors)
}

func TestServeUsesConfiguredCertificate(t *testing.T) {
	t.Parallel()
	settings, client := writeCertificate(t)
	listener := startServer(t, settings, http.NotFoundHandler())

	response, err := client.Get("https://" + listener.Addr().String())

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.Equal(t, "HTTP/2.0", response.Proto)
}

func TestListenRefusesCertificateWithoutKey(t *testing.T) {
	t.Parallel()
	settings, _ := writeCertificate(t)

	_, err := httpserver.Listen(t.Context(), config.Config{ListenAddress: "127.0.0.1:0", TLSCertFile: settings.TLSCertFile})

	require.ErrorContains(t, err, `TLS_KEY_FILE=""`)
}

func TestCompressedErrorResponseIsReadable(t *testing.T) {
	t.Parallel()
	message := strings.Repeat("invalid ", 1000)
	listener := startServer(t, config.Config{}, http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		http.Error(writer, message, http.StatusUnprocessableEntity)
	}))

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.True(t, response.Uncompressed)
	require.Equal(t, message+"\n", string(body))
}
