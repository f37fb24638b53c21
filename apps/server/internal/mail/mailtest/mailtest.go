// Package mailtest runs an SMTP server on a free loopback port.
package mailtest

import (
	"crypto/tls"
	"io"
	"log"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"net/netip"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/internal/mail"
	"toran/server/internal/tlstest"
)

// Message is a received message, decoded.
type Message struct {
	Sender    string
	Recipient string
	Subject   string
	Body      string
}

// The only login that a Server accepts.
const (
	Username = "toran"
	Password = "smtp password"
)

// Server is a running SMTP server.
type Server struct {
	Port     int
	Messages chan Message
}

// Start returns a Server that stops when the test ends. Unless security is none, it requires TLS and a login.
func Start(t testing.TB, security mail.Security) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	messages := make(chan Message, 100)
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{messages: messages, isAuthorized: security == mail.SecurityNone}, nil
	}))
	smtpServer.ErrorLog = log.New(io.Discard, "", 0)
	tlsConfig := &tls.Config{Certificates: []tls.Certificate{tlstest.GetCertificate()}}
	switch security {
	case mail.SecurityStartTLS:
		smtpServer.TLSConfig = tlsConfig
	case mail.SecurityTLS:
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { assert.NoError(t, smtpServer.Serve(listener)) }()
	t.Cleanup(func() { assert.NoError(t, smtpServer.Close()) })
	return &Server{Port: int(netip.MustParseAddrPort(listener.Addr().String()).Port()), Messages: messages}
}

type session struct {
	messages     chan<- Message
	current      Message
	isAuthorized bool
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }

// Auth is called only on an encrypted connection.
func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != Username || password != Password {
			return smtp.ErrAuthFailed
		}
		s.isAuthorized = true
		return nil
	}), nil
}

func (s *session) Mail(sender string, _ *smtp.MailOptions) error {
	if !s.isAuthorized {
		return smtp.ErrAuthRequired
	}
	s.current.Sender = sender
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.current.Recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.current.Subject, s.current.Body = subject, string(body)
	s.messages <- s.current
	return nil
}

func (s *session) Reset() { s.current = Message{} }

func (s *session) Logout() error { return nil }
