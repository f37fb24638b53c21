package main

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/redis/go-redis/v9"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/net/netutil"

	"toran/server/internal/auth"
	"toran/server/internal/clock"
	"toran/server/internal/config"
	"toran/server/internal/database"
	"toran/server/internal/httpapi"
	"toran/server/internal/mail"
	"toran/server/internal/server"
	"toran/server/internal/sms"
	"toran/server/internal/socket"
)

// runServer migrates the database and serves until ctx ends.
func runServer(ctx context.Context, environment map[string]string) (err error) {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	options, err := buildOptions(settings)
	if err != nil {
		return err
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}

	if err := os.MkdirAll(settings.FilesDirectory, 0o700); err != nil {
		return fmt.Errorf("create FILES_DIRECTORY: %w", err)
	}

	options.DB, err = database.Open(settings.Database.URL, settings.Database.MaxConnections)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(options.DB)) }()
	if err := database.Migrate(ctx, options.DB); err != nil {
		return err
	}
	instance, err := server.New(options)
	if err != nil {
		return err
	}

	listener, err := openListener(settings)
	if err != nil {
		return err
	}
	options.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return instance.Run(ctx, listener, *redisOptions)
}

func buildOptions(settings config.Config) (server.Options, error) {
	mailer, err := mail.NewSMTPMailer(settings.Mail)
	if err != nil {
		return server.Options{}, err
	}
	options := server.Options{
		HTTP: httpapi.Settings{
			SupportURL:             settings.SupportURL,
			AuthRateLimitPerMinute: settings.AuthRateLimitPerMinute,
			TrustedProxies:         settings.TrustedProxies,
		},
		Auth: auth.Settings{
			PublicURL:     settings.PublicURL,
			SessionSecret: []byte(settings.SessionSecret),
			BcryptCost:    bcrypt.DefaultCost,
		},
		HeartbeatInterval: socket.DefaultHeartbeatInterval,
		FilesDirectory:    settings.FilesDirectory,
		Logger:            slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Clock:             clock.System{},
		Mailer:            mailer,
	}
	if settings.SMSGatewayURL != "" {
		options.SMS = sms.NewGateway(settings.SMSGatewayURL, settings.SMSGatewayToken)
	}
	return options, nil
}

// openListener limits the open connections, and serves TLS if there is a certificate.
func openListener(settings config.Config) (net.Listener, error) {
	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return nil, err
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
