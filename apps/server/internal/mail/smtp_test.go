package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/internal/mail"
	"toran/server/internal/mail/mailtest"
)

func createMailer(t *testing.T, server *mailtest.Server, security mail.Security) *mail.SMTPMailer {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(mail.Settings{
		Host: "127.0.0.1", Port: server.Port, Security: security, From: "Toran <toran@example.com>",
	})
	require.NoError(t, err)
	return mailer
}

func TestSendMailDeliversANonASCIIMessage(t *testing.T) {
	server := mailtest.Start(t)

	err := createMailer(t, server, mail.SecurityNone).SendMail(t.Context(), "asha@example.com", "साइन इन", "लिंक ?token=A")

	require.NoError(t, err)
	expected := mailtest.Message{
		Sender: "toran@example.com", Recipient: "asha@example.com", Subject: "साइन इन", Body: "लिंक ?token=A\r\n",
	}
	assert.Equal(t, expected, <-server.Messages)
}

func TestSendMailRefusesAServerWithoutStartTLS(t *testing.T) {
	server := mailtest.Start(t)

	err := createMailer(t, server, mail.SecurityStartTLS).SendMail(t.Context(), "asha@example.com", "subject", "body")

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.Messages)
}

func TestNewSMTPMailerRefusesAnUnknownSecurity(t *testing.T) {
	_, err := mail.NewSMTPMailer(mail.Settings{Host: "127.0.0.1", Port: 25, Security: "ssl", From: "toran@example.com"})

	assert.ErrorContains(t, err, "SMTP_SECURITY")
}
