// Package config reads the production server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"reflect"

	"github.com/caarlos0/env/v11"

	"toran/server/internal/mail"
)

// Database holds the settings that the maintenance commands share with the server.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	// DatabaseMaxConnections is at least 2: a migration holds one connection for its lock.
	DatabaseMaxConnections int `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Config holds every setting. docs/deployment.md describes each one.
type Config struct {
	Database

	// ListenHost is empty for every interface.
	ListenHost     string `env:"LISTEN_HOST"`
	Port           uint16 `env:"PORT" envDefault:"8080"`
	PublicURL      string `env:"PUBLIC_URL,notEmpty"`
	RedisURL       string `env:"REDIS_URL,notEmpty"`
	SessionSecret  string `env:"SESSION_SECRET,notEmpty"`
	FilesDirectory string `env:"FILES_DIRECTORY,notEmpty"`

	TLSCertificateFile string         `env:"TLS_CERTIFICATE_FILE"`
	TLSKeyFile         string         `env:"TLS_KEY_FILE"`
	IsBehindTLSProxy   bool           `env:"BEHIND_TLS_PROXY"`
	TrustedProxies     []netip.Prefix `env:"TRUSTED_PROXIES"`

	SMTPHost     string        `env:"SMTP_HOST,notEmpty"`
	SMTPPort     uint16        `env:"SMTP_PORT" envDefault:"587"`
	SMTPSecurity mail.Security `env:"SMTP_SECURITY" envDefault:"starttls"`
	SMTPUsername string        `env:"SMTP_USERNAME"`
	SMTPPassword string        `env:"SMTP_PASSWORD"`
	MailFrom     string        `env:"MAIL_FROM,notEmpty"`

	SMSGatewayURL   string `env:"SMS_GATEWAY_URL"`
	SMSGatewayToken string `env:"SMS_GATEWAY_TOKEN"`
	SupportURL      string `env:"SUPPORT_URL"`

	AuthRateLimitPerMinute int        `env:"AUTH_RATE_LIMIT_PER_MINUTE" envDefault:"30"`
	MaxConnections         int        `env:"MAX_CONNECTIONS" envDefault:"10000"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Load parses environment and reports every missing or unsafe setting.
func Load(environment map[string]string) (Config, error) {
	config, err := parseSettings[Config](environment)
	if err != nil {
		return Config{}, err
	}
	return config, errors.Join(config.validateTransport(), config.validateSMTPLogin(), config.validateURLs(), config.validateLimits())
}

// LoadDatabase parses only the database settings of environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	settings, err := parseSettings[Database](environment)
	if err != nil {
		return Database{}, err
	}
	return settings, settings.validatePoolSize()
}

// parseSettings reports one problem a line. It names a malformed value by its variable, not by its Go field.
func parseSettings[Settings any](environment map[string]string) (Settings, error) {
	settings, err := env.ParseAsWithOptions[Settings](env.Options{Environment: environment})
	aggregate, isAggregate := errors.AsType[env.AggregateError](err)
	if !isAggregate {
		return settings, err
	}
	for index, problem := range aggregate.Errors {
		if parseError, ok := errors.AsType[env.ParseError](problem); ok {
			field, _ := reflect.TypeFor[Settings]().FieldByName(parseError.Name)
			aggregate.Errors[index] = fmt.Errorf("%s is malformed: %w", field.Tag.Get("env"), parseError.Err)
		}
	}
	return settings, errors.Join(aggregate.Errors...)
}
