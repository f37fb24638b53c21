// Package live carries events to the open WebSockets of every server instance.
package live

import (
	"sync"

	"github.com/google/uuid"

	"toran/server/api"
)

const (
	subscriptionBufferSize = 16
	outboxSize             = 4096
)

// EveryAccount is the topic to which all sockets subscribe.
var EveryAccount = uuid.Nil

// Event tells a topic's sockets to check their access, and what to send if they still have it.
type Event struct {
	// Topic is an account id, a session id or EveryAccount.
	Topic uuid.UUID `json:"topic"`
	// AccountVersion is the account's new version, or zero.
	AccountVersion int64 `json:"accountVersion,omitempty"`
	// ReminderKinds are the kinds of reminder to dispatch.
	ReminderKinds []api.ReminderKind `json:"reminderKinds,omitempty"`
}

// Hub delivers events to this instance's subscribers at once, and queues them for Relay.
type Hub struct {
	mutex       sync.Mutex
	subscribers map[uuid.UUID]map[chan Event]struct{}
	outbox      chan Event
}

// NewHub returns a Hub without subscribers.
func NewHub() *Hub {
	return &Hub{subscribers: map[uuid.UUID]map[chan Event]struct{}{}, outbox: make(chan Event, outboxSize)}
}

// PublishVersion announces a committed account version.
func (h *Hub) PublishVersion(accountID uuid.UUID, version int64) {
	h.Publish(Event{Topic: accountID, AccountVersion: version})
}

// Publish never blocks. A socket that misses an event catches up at its next heartbeat.
func (h *Hub) Publish(event Event) {
	h.deliverLocally(event)
	sendDroppingOldest(h.outbox, event)
}

// Subscribe returns the events of topics, and a function that ends the subscription.
func (h *Hub) Subscribe(topics ...uuid.UUID) (events <-chan Event, unsubscribe func()) {
	subscriber := make(chan Event, subscriptionBufferSize)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, topic := range topics {
		if h.subscribers[topic] == nil {
			h.subscribers[topic] = map[chan Event]struct{}{}
		}
		h.subscribers[topic][subscriber] = struct{}{}
	}
	return subscriber, func() { h.removeSubscriber(subscriber, topics) }
}

func (h *Hub) removeSubscriber(subscriber chan Event, topics []uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, topic := range topics {
		delete(h.subscribers[topic], subscriber)
		if len(h.subscribers[topic]) == 0 {
			delete(h.subscribers, topic)
		}
	}
}

func (h *Hub) deliverLocally(event Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscribers[event.Topic] {
		sendDroppingOldest(subscriber, event)
	}
}

// sendDroppingOldest makes room in a full queue, since a newer version supersedes an older one.
func sendDroppingOldest(queue chan Event, event Event) {
	for {
		select {
		case queue <- event:
			return
		default:
		}
		select {
		case <-queue:
		default:
		}
	}
}
