package live

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// RedisChannel is the pub/sub channel that all instances share.
const RedisChannel = "toran:events"

type batch struct {
	InstanceID uuid.UUID `json:"instanceId"`
	Events     []Event   `json:"events"`
}

// Relay exchanges events with the other instances until ctx ends. It reconnects after a Redis outage.
func (h *Hub) Relay(ctx context.Context, redisOptions redis.Options, logger *slog.Logger) error {
	instanceID := uuid.New()
	client := redis.NewClient(&redisOptions)
	subscription := client.Subscribe(ctx, RedisChannel)
	messages := subscription.Channel()
	for {
		var err error
		select {
		case <-ctx.Done():
			return errors.Join(subscription.Close(), client.Close())
		case event := <-h.outbox:
			err = sendBatch(ctx, client, batch{InstanceID: instanceID, Events: h.drainOutbox(event)})
		case message := <-messages:
			err = h.receiveBatch(instanceID, message.Payload)
		}
		if err != nil && ctx.Err() == nil {
			logger.WarnContext(ctx, "live events were not relayed", "error", err)
		}
	}
}

func (h *Hub) drainOutbox(first Event) []Event {
	events := []Event{first}
	for len(events) < outboxSize {
		select {
		case event := <-h.outbox:
			events = append(events, event)
		default:
			return events
		}
	}
	return events
}

func sendBatch(ctx context.Context, client *redis.Client, outgoing batch) error {
	payload, err := json.Marshal(outgoing)
	if err != nil {
		return fmt.Errorf("encode events: %w", err)
	}
	if err := client.Publish(ctx, RedisChannel, payload).Err(); err != nil {
		return fmt.Errorf("publish events to Redis: %w", err)
	}
	return nil
}

func (h *Hub) receiveBatch(instanceID uuid.UUID, payload string) error {
	var incoming batch
	if err := json.Unmarshal([]byte(payload), &incoming); err != nil {
		return fmt.Errorf("decode events: %w", err)
	}
	if incoming.InstanceID == instanceID {
		return nil
	}
	for _, event := range incoming.Events {
		h.deliverLocally(event)
	}
	return nil
}
