package config

import (
	"errors"
	"fmt"
	"net/url"

	"toran/server/internal/mail"
)

const minSessionSecretLength = 32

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

func (c Config) validateSMTPLogin() error {
	switch {
	case (c.SMTPUsername == "") != (c.SMTPPassword == ""):
		return errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	case c.SMTPUsername != "" && c.SMTPSecurity == mail.SecurityNone:
		return errors.New("SMTP_USERNAME needs SMTP_SECURITY starttls or tls, or the login would travel unencrypted")
	default:
		return nil
	}
}

func (c Config) validateURLs() error {
	var problems []error
	if !hasScheme(c.PublicURL, "https") {
		problems = append(problems, errors.New("PUBLIC_URL must be an https URL"))
	}
	// Checked here because the Redis client's own error quotes the URL, with its password.
	if !hasScheme(c.RedisURL, "redis") && !hasScheme(c.RedisURL, "rediss") {
		problems = append(problems, errors.New("REDIS_URL must be a redis or rediss URL"))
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
		c.validatePoolSize(),
		requireMinimum("SMTP_PORT", int(c.SMTPPort), 1),
		requireMinimum("AUTH_RATE_LIMIT_PER_MINUTE", c.AuthRateLimitPerMinute, 1),
		requireMinimum("MAX_CONNECTIONS", c.MaxConnections, 1),
	)
}

func (d Database) validatePoolSize() error {
	return requireMinimum("DATABASE_MAX_CONNECTIONS", d.DatabaseMaxConnections, 2)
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
