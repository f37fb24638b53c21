// Package config reads the production server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"

	"github.com/caarlos0/env/v11"

	"toran/server/internal/mail"
)

const minSessionSecretLength = 32

// Database holds the settings that the maintenance commands share with the server.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
	// MaxConnections is at least 2: a migration holds one connection for its lock.
	MaxConnections int `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Config holds every setting. docs/deployment.md describes each one.
type Config struct {
	Database Database
	Mail     mail.Settings

	Port           uint16 `env:"PORT" envDefault:"8080"`
	PublicURL      string `env:"PUBLIC_URL,notEmpty"`
	RedisURL       string `env:"REDIS_URL,notEmpty"`
	SessionSecret  string `env:"SESSION_SECRET,notEmpty"`
	FilesDirectory string `env:"FILES_DIRECTORY,notEmpty"`

	TLSCertificateFile string         `env:"TLS_CERTIFICATE_FILE"`
	TLSKeyFile         string         `env:"TLS_KEY_FILE"`
	IsBehindTLSProxy   bool           `env:"BEHIND_TLS_PROXY"`
	TrustedProxies     []netip.Prefix `env:"TRUSTED_PROXIES"`

	SMSGatewayURL   string `env:"SMS_GATEWAY_URL"`
	SMSGatewayToken string `env:"SMS_GATEWAY_TOKEN"`
	SupportURL      string `env:"SUPPORT_URL"`

	AuthRateLimitPerMinute int        `env:"AUTH_RATE_LIMIT_PER_MINUTE" envDefault:"30"`
	MaxConnections         int        `env:"MAX_CONNECTIONS" envDefault:"10000"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Load parses environment and reports every missing or unsafe setting.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	return config, errors.Join(config.validateTransport(), config.validateURLs(), config.validateLimits())
}

// LoadDatabase parses only the database settings of environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	settings, err := env.ParseAsWithOptions[Database](env.Options{Environment: environment})
	if err != nil {
		return Database{}, fmt.Errorf("read settings: %w", err)
	}
	return settings, nil
}

func (c Config) validateTransport() error {
	switch {
	case (c.TLSCertificateFile == "") != (c.TLSKeyFile == ""):
		return errors.New("TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set together")
	case c.TLSCertificateFile == "" && !c.IsBehindTLSProxy:
		return errors.New("set TLS_CERTIFICATE_FILE and TLS_KEY_FILE, or BEHIND_TLS_PROXY=true if a proxy terminates TLS")
	case c.IsBehindTLSProxy && len(c.TrustedProxies) == 0:
		return errors.New("BEHIND_TLS_PROXY needs TRUSTED_PROXIES, or all clients would share the proxy's rate limit")
	}
	for _, proxy := range c.TrustedProxies {
		if proxy.Bits() == 0 {
			return fmt.Errorf("TRUSTED_PROXIES must not hold %s, which lets any client choose its address", proxy)
		}
	}
	return nil
}

func (c Config) validateURLs() error {
	var problems []error
	if !hasScheme(c.PublicURL, "https") {
		problems = append(problems, errors.New("PUBLIC_URL must be an https URL"))
	}
	if c.SupportURL != "" && !hasScheme(c.SupportURL, "https") {
		problems = append(problems, errors.New("SUPPORT_URL must be an https URL"))
	}
	if c.SMSGatewayURL != "" && !hasScheme(c.SMSGatewayURL, "https") && !hasScheme(c.SMSGatewayURL, "http") {
		problems = append(problems, errors.New("SMS_GATEWAY_URL must be an https or http URL"))
	}
	return errors.Join(problems...)
}

func (c Config) validateLimits() error {
	return errors.Join(
		requireMinimum("the length of SESSION_SECRET", len(c.SessionSecret), minSessionSecretLength),
		requireMinimum("DATABASE_MAX_CONNECTIONS", c.Database.MaxConnections, 2),
		requireMinimum("AUTH_RATE_LIMIT_PER_MINUTE", c.AuthRateLimitPerMinute, 1),
		requireMinimum("MAX_CONNECTIONS", c.MaxConnections, 1),
	)
}

func requireMinimum(name string, value, minimum int) error {
	if value < minimum {
		return fmt.Errorf("%s (%d) must be at least %d", name, value, minimum)
	}
	return nil
}

func hasScheme(rawURL, scheme string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && parsed.Scheme == scheme && parsed.Host != ""
}
