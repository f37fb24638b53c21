package live_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"toran/server/internal/live"
)

func TestSubscriberReceivesOnlyItsTopics(t *testing.T) {
	hub, accountID := live.NewHub(), uuid.New()
	events, unsubscribe := hub.Subscribe(accountID)
	defer unsubscribe()

	hub.PublishVersion(uuid.New(), 6)
	hub.PublishVersion(accountID, 7)

	assert.Equal(t, live.Event{Topic: accountID, AccountVersion: 7}, <-events)
}

func TestSlowSubscriberKeepsTheLatestVersionWithoutBlockingThePublisher(t *testing.T) {
	hub, accountID := live.NewHub(), uuid.New()
	events, unsubscribe := hub.Subscribe(accountID)
	defer unsubscribe()

	for version := range int64(10_001) {
		hub.PublishVersion(accountID, version)
	}

	var latest live.Event
	for len(events) > 0 {
		latest = <-events
	}
	assert.Equal(t, int64(10_000), latest.AccountVersion)
}

func TestUnsubscribeStopsDelivery(t *testing.T) {
	hub, accountID := live.NewHub(), uuid.New()
	events, unsubscribe := hub.Subscribe(accountID)

	unsubscribe()
	hub.PublishVersion(accountID, 1)

	assert.Empty(t, events)
}
