package mail_test

import (
	"crypto/x509"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/internal/mail"
	"toran/server/internal/mail/mailtest"
	"toran/server/internal/tlstest"
)

var encryptedSecurities = []mail.Security{mail.SecurityStartTLS, mail.SecurityTLS}

// buildSettings trusts the certificate of server, and has its login unless security is none.
func buildSettings(server *mailtest.Server, security mail.Security) mail.Settings {
	settings := mail.Settings{
		Host: "127.0.0.1", Port: server.Port, Security: security, From: "Toran <toran@example.com>", RootCAs: tlstest.GetRoots(),
	}
	if security != mail.SecurityNone {
		settings.Username, settings.Password = mailtest.Username, mailtest.Password
	}
	return settings
}

func sendMessage(t *testing.T, settings mail.Settings) error {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(settings)
	require.NoError(t, err)
	return mailer.SendMail(t.Context(), "asha@example.com", "साइन इन", "लिंक ?token=A")
}

func TestSendMailDeliversANonASCIIMessage(t *testing.T) {
	for _, security := range append(encryptedSecurities, mail.SecurityNone) {
		t.Run(string(security), func(t *testing.T) {
			server := mailtest.Start(t, security)

			require.NoError(t, sendMessage(t, buildSettings(server, security)))

			expected := mailtest.Message{
				Sender: "toran@example.com", Recipient: "asha@example.com", Subject: "साइन इन", Body: "लिंक ?token=A\r\n",
			}
			assert.Equal(t, expected, <-server.Messages)
		})
	}
}

func TestSendMailRefusesAnUntrustedCertificate(t *testing.T) {
	for _, security := range encryptedSecurities {
		t.Run(string(security), func(t *testing.T) {
			settings := buildSettings(mailtest.Start(t, security), security)
			settings.RootCAs = x509.NewCertPool()

			assert.ErrorContains(t, sendMessage(t, settings), "certificate signed by unknown authority")
		})
	}
}

func TestSendMailReportsAWrongPassword(t *testing.T) {
	settings := buildSettings(mailtest.Start(t, mail.SecurityStartTLS), mail.SecurityStartTLS)
	settings.Password = "wrong"

	assert.ErrorContains(t, sendMessage(t, settings), "Authentication failed")
}

func TestSendMailRefusesAServerWithoutStartTLS(t *testing.T) {
	server := mailtest.Start(t, mail.SecurityNone)

	err := sendMessage(t, buildSettings(server, mail.SecurityStartTLS))

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.Messages)
}

func TestNewSMTPMailerRefusesAnUnknownSecurity(t *testing.T) {
	_, err := mail.NewSMTPMailer(mail.Settings{Host: "127.0.0.1", Port: 25, Security: "ssl", From: "toran@example.com"})

	assert.ErrorContains(t, err, "SMTP_SECURITY")
}
