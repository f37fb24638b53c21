// Package tlstest provides httptest's self-signed certificate, which is valid for 127.0.0.1.
package tlstest

import (
	"crypto/tls"
	"crypto/x509"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// GetCertificate returns the certificate with its key.
func GetCertificate() tls.Certificate {
	source := httptest.NewTLSServer(http.NotFoundHandler())
	defer source.Close()
	return source.TLS.Certificates[0]
}

// GetRoots returns a pool that trusts only the certificate.
func GetRoots() *x509.CertPool {
	roots := x509.NewCertPool()
	roots.AddCert(GetCertificate().Leaf)
	return roots
}

// WriteCertificate writes the certificate and its key to one PEM file, and returns the file's path.
func WriteCertificate(t testing.TB) string {
	t.Helper()
	certificate := GetCertificate()
	key, err := x509.MarshalPKCS8PrivateKey(certificate.PrivateKey)
	require.NoError(t, err)
	content := append(
		pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificate.Leaf.Raw}),
		pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: key})...,
	)
	path := filepath.Join(t.TempDir(), "certificate.pem")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}
