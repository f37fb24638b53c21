package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"

	"github.com/redis/go-redis/v9"
	"golang.org/x/crypto/bcrypt"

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
	if err := prepareFilesDirectory(settings.FilesDirectory); err != nil {
		return fmt.Errorf("FILES_DIRECTORY must be a writable directory: %w", err)
	}
	redis.SetLogger(redisLogger{options.Logger})

	options.DB, err = database.Open(settings.DatabaseURL, settings.DatabaseMaxConnections)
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
	mailer, err := mail.NewSMTPMailer(mail.Settings{
		Host: settings.SMTPHost, Port: int(settings.SMTPPort), Security: settings.SMTPSecurity,
		Username: settings.SMTPUsername, Password: settings.SMTPPassword, From: settings.MailFrom,
	})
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

// prepareFilesDirectory creates directory and writes a file to it, so that a wrong owner fails at
// start and not at the first upload.
func prepareFilesDirectory(directory string) error {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return err
	}
	file, err := os.CreateTemp(directory, ".write-check-")
	if err != nil {
		return err
	}
	return errors.Join(file.Close(), os.Remove(file.Name()))
}

// redisLogger keeps the Redis client's messages in the JSON log. By default they are text on standard error.
type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, args...))
}
