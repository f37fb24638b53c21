// Package auth signs users in by SMS code or e-mail link, and keeps their sessions.
package auth

import (
	"context"

	"gorm.io/gorm"

	"toran/server/internal/clock"
	"toran/server/internal/live"
	"toran/server/internal/sync"
)

// SMSSender sends a text message to a ten-digit Indian phone number.
type SMSSender interface {
	SendSMS(ctx context.Context, phone, text string) error
}

// Mailer sends a plain-text e-mail.
type Mailer interface {
	SendMail(ctx context.Context, recipient, subject, body string) error
}

// Settings are the values that sign-in takes from the entry point.
type Settings struct {
	// PublicURL is the server's address in e-mail links.
	PublicURL     string
	SessionSecret []byte
	BcryptCost    int
}

// Service implements sign-in and sessions.
type Service struct {
	Settings
	DB     *gorm.DB
	Clock  clock.Clock
	Engine *sync.Engine
	Events *live.Hub
	Mailer Mailer
	// SMS is nil when the operator has no gateway.
	SMS SMSSender
}
