package config_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"

	"toran/server/internal/config"
)

type environment = map[string]string

func buildEnvironment(overrides environment) environment {
	settings := environment{
		"DATABASE_URL":         "postgres://toran@db.example/toran",
		"REDIS_URL":            "redis://redis.example",
		"PUBLIC_URL":           "https://toran.example",
		"SESSION_SECRET":       "0123456789abcdef0123456789abcdef",
		"FILES_DIRECTORY":      "/data",
		"SMTP_HOST":            "smtp.example",
		"MAIL_FROM":            "toran@example.com",
		"TLS_CERTIFICATE_FILE": "certificate.pem",
		"TLS_KEY_FILE":         "key.pem",
	}
	maps.Copy(settings, overrides)
	return settings
}

func TestLoadAcceptsACertificateWithoutAnSMSGateway(t *testing.T) {
	_, err := config.Load(buildEnvironment(nil))

	assert.NoError(t, err)
}

func TestLoadAcceptsADeclaredProxyInPlaceOfACertificate(t *testing.T) {
	_, err := config.Load(buildEnvironment(environment{
		"TLS_CERTIFICATE_FILE": "", "TLS_KEY_FILE": "", "BEHIND_TLS_PROXY": "true", "TRUSTED_PROXIES": "10.0.0.0/8,::1/128",
	}))

	assert.NoError(t, err)
}

func TestLoadNamesEveryMissingSetting(t *testing.T) {
	_, err := config.Load(environment{})

	for _, name := range []string{
		"DATABASE_URL", "REDIS_URL", "PUBLIC_URL", "SESSION_SECRET", "FILES_DIRECTORY", "SMTP_HOST", "MAIL_FROM",
	} {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadRefusesAnUnsafeSetting(t *testing.T) {
	for expected, overrides := range map[string]environment{
		"or BEHIND_TLS_PROXY=true":       {"TLS_CERTIFICATE_FILE": "", "TLS_KEY_FILE": ""},
		"must be set together":           {"TLS_KEY_FILE": ""},
		"needs TRUSTED_PROXIES":          {"BEHIND_TLS_PROXY": "true"},
		"must not hold 0.0.0.0/0":        {"TRUSTED_PROXIES": "0.0.0.0/0"},
		"PUBLIC_URL must be an https":    {"PUBLIC_URL": "http://toran.example"},
		"SUPPORT_URL must be an https":   {"SUPPORT_URL": "help.example"},
		"SMS_GATEWAY_URL must be":        {"SMS_GATEWAY_URL": "sms.example"},
		"REDIS_URL must be":              {"REDIS_URL": "redis://:p%wd@redis.example"},
		"SMTP_PASSWORD must be set":      {"SMTP_USERNAME": "toran"},
		"login would travel unencrypted": {"SMTP_USERNAME": "toran", "SMTP_PASSWORD": "secret", "SMTP_SECURITY": "none"},
		"SESSION_SECRET (6)":             {"SESSION_SECRET": "secret"},
		"AUTH_RATE_LIMIT_PER_MINUTE (0)": {"AUTH_RATE_LIMIT_PER_MINUTE": "0"},
		"DATABASE_MAX_CONNECTIONS (0)":   {"DATABASE_MAX_CONNECTIONS": "0"},
	} {
		_, err := config.Load(buildEnvironment(overrides))

		assert.ErrorContains(t, err, expected)
	}
}

func TestLoadNamesTheVariableOfAMalformedValue(t *testing.T) {
	for _, name := range []string{"PORT", "SMTP_PORT", "DATABASE_MAX_CONNECTIONS", "BEHIND_TLS_PROXY", "TRUSTED_PROXIES", "LOG_LEVEL"} {
		_, err := config.Load(buildEnvironment(environment{name: "yes"}))

		assert.Regexp(t, "^"+name+" is malformed", err)
	}
}

func TestLoadDatabaseRefusesAPoolInWhichAMigrationWouldDeadlock(t *testing.T) {
	_, err := config.LoadDatabase(buildEnvironment(environment{"DATABASE_MAX_CONNECTIONS": "1"}))

	assert.ErrorContains(t, err, "DATABASE_MAX_CONNECTIONS (1)")
}
