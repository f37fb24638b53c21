// Package mail sends e-mail over SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// sendTimeout is below the app's 15-second timeout, so that the app receives the failure.
const sendTimeout = 10 * time.Second

// Security is the way in which the SMTP connection is encrypted.
type Security string

// The values of Security.
const (
	SecurityStartTLS Security = "starttls"
	SecurityTLS      Security = "tls"
	SecurityNone     Security = "none"
)

// Settings names an SMTP server and the sender's address.
type Settings struct {
	Host     string
	Port     int
	Security Security
	Username string
	Password string
	From     string
	// RootCAs verify the server's certificate. Nil selects the system's.
	RootCAs *x509.CertPool
}

// SMTPMailer sends each message over its own SMTP connection.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer checks settings and returns a mailer. It does not connect.
func NewSMTPMailer(settings Settings) (*SMTPMailer, error) {
	if err := gomail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an e-mail address: %w", err)
	}
	options := []gomail.Option{
		gomail.WithPort(settings.Port),
		gomail.WithTimeout(sendTimeout),
		gomail.WithTLSConfig(&tls.Config{ServerName: settings.Host, RootCAs: settings.RootCAs, MinVersion: tls.VersionTLS12}),
	}
	switch settings.Security {
	case SecurityStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case SecurityTLS:
		options = append(options, gomail.WithSSL())
	case SecurityNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY (%q) must be starttls, tls or none", settings.Security)
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPMailer{client: client, from: settings.From}, nil
}

// SendMail sends a plain-text message to recipient.
func (m *SMTPMailer) SendMail(ctx context.Context, recipient, subject, body string) error {
	message := gomail.NewMsg()
	if err := message.From(m.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(recipient); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)
	if err := m.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send e-mail: %w", err)
	}
	return nil
}
