// Package outbox is the fake SMS sender and mailer.
package outbox

import (
	"context"
	"sync"
)

// Message is an SMS or e-mail that would have been sent.
type Message struct {
	Channel   string `json:"channel"`
	Recipient string `json:"recipient"`
	Body      string `json:"body"`
}

// Outbox keeps messages in memory. Its zero value is ready to use.
type Outbox struct {
	// OnSend, if set, receives each message.
	OnSend   func(Message)
	mutex    sync.Mutex
	messages []Message
}

// SendSMS implements auth.SMSSender.
func (o *Outbox) SendSMS(_ context.Context, phone, text string) error {
	o.addMessage(Message{Channel: "sms", Recipient: phone, Body: text})
	return nil
}

// SendMail implements auth.Mailer.
func (o *Outbox) SendMail(_ context.Context, recipient, _, body string) error {
	o.addMessage(Message{Channel: "email", Recipient: recipient, Body: body})
	return nil
}

// ListMessages returns the messages, oldest first.
func (o *Outbox) ListMessages() []Message {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return append([]Message{}, o.messages...)
}

func (o *Outbox) addMessage(message Message) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.messages = append(o.messages, message)
	if o.OnSend != nil {
		o.OnSend(message)
	}
}
