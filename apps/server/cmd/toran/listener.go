package main

import (
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"strconv"

	"golang.org/x/net/netutil"

	"toran/server/internal/config"
)

// openListener limits the open connections, and serves TLS if there is a certificate.
func openListener(settings config.Config) (net.Listener, error) {
	listener, err := net.Listen("tcp", net.JoinHostPort(settings.ListenHost, strconv.Itoa(int(settings.Port))))
	if err != nil {
		return nil, fmt.Errorf("open LISTEN_HOST and PORT: %w", err)
	}
	listener = netutil.LimitListener(listener, settings.MaxConnections)
	if settings.TLSCertificateFile == "" {
		return listener, nil
	}
	certificate, err := tls.LoadX509KeyPair(settings.TLSCertificateFile, settings.TLSKeyFile)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("load TLS_CERTIFICATE_FILE and TLS_KEY_FILE: %w", err), listener.Close())
	}
	return tls.NewListener(listener, &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12}), nil
}
