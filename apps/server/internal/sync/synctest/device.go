// Package synctest pushes to and pulls from the real server, as a phone does.
package synctest

import (
	"cmp"
	"fmt"
	"maps"
	"net/url"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/clock"
)

// Fields holds JSON fields by name.
type Fields = map[string]any

// Change is one element of a mutation's changes.
type Change struct {
	Entity    string    `json:"entity"`
	ID        uuid.UUID `json:"id"`
	Operation string    `json:"operation"`
	Fields    Fields    `json:"fields,omitempty"`
}

// Create returns the change that creates a record with a new id.
func Create(entity string, fields Fields) Change {
	return Change{entity, uuid.New(), "create", fields}
}

// With returns a copy of the change in which overrides replace fields.
func (c Change) With(overrides Fields) Change {
	c.Fields = maps.Clone(c.Fields)
	maps.Copy(c.Fields, overrides)
	return c
}

// Update returns the change that sets fields on the same record.
func (c Change) Update(fields Fields) Change {
	return Change{c.Entity, c.ID, "update", fields}
}

// Delete returns the change that deletes the same record.
func (c Change) Delete() Change {
	return Change{c.Entity, c.ID, "delete", nil}
}

// Mutation is one user action.
type Mutation struct {
	ID        uuid.UUID `json:"id"`
	UpdatedAt time.Time `json:"updatedAt"`
	Changes   []Change  `json:"changes"`
}

// NewMutation returns a mutation with a new id.
func NewMutation(updatedAt time.Time, changes ...Change) Mutation {
	return Mutation{uuid.New(), updatedAt, changes}
}

// BuildPush returns the body of a push of mutations.
func BuildPush(mutations ...Mutation) Fields {
	return Fields{"mutations": mutations}
}

// Result is the reply to a push.
type Result struct {
	api.PushResult
	Status int `json:"-"`
}

// GetOutcome returns "200", or the status, code and field of the rejection, such as "422 invalid_field guests".
func (r Result) GetOutcome() string {
	if r.Error == nil {
		return strconv.Itoa(r.Status)
	}
	return strings.TrimSpace(fmt.Sprintf("%d %s %s", r.Status, r.Error.Code, *cmp.Or(r.Error.Field, new(""))))
}

// Page is a PullPage with untyped records, so that a test can tell an absent field from a zero one.
type Page struct {
	api.PullPage
	Records map[string][]Fields `json:"records"`
}

// Device is a signed-in phone with the records that it has pulled.
type Device struct {
	*apitest.Client
	Cursor string

	t       testing.TB
	clock   clock.Clock
	records map[string]map[string]Fields
}

// NewDevice returns a device that has pulled nothing, and stamps its mutations with timeSource.
func NewDevice(t testing.TB, timeSource clock.Clock, client *apitest.Client) *Device {
	return &Device{Client: client, t: t, clock: timeSource, records: map[string]map[string]Fields{}}
}

// Reinstall returns a device with the same session and no records.
func (d *Device) Reinstall() *Device {
	return NewDevice(d.t, d.clock, d.Client)
}

// PushMutations sends mutations in one request.
func (d *Device) PushMutations(mutations ...Mutation) Result {
	d.t.Helper()
	response := d.Post("/sync/push", BuildPush(mutations...))
	result := apitest.Decode[Result](response)
	result.Status = response.Status
	return result
}

// Push sends changes as one mutation made now.
func (d *Device) Push(changes ...Change) Result {
	d.t.Helper()
	return d.PushMutations(NewMutation(d.clock.Now(), changes...))
}

// Save is Push that fails the test on a rejection. It returns the first change.
func (d *Device) Save(changes ...Change) Change {
	d.t.Helper()
	require.Nil(d.t, d.Push(changes...).Error)
	return changes[0]
}

// PullPage pulls one page and stores its records.
func (d *Device) PullPage() Page {
	d.t.Helper()
	page := apitest.Decode[Page](d.Get("/sync?since=" + url.QueryEscape(d.Cursor)).RequireSuccess())
	if page.IsReset {
		clear(d.records)
	}
	for entity, records := range page.Records {
		if d.records[entity] == nil {
			d.records[entity] = map[string]Fields{}
		}
		for _, record := range records {
			d.records[entity][record["id"].(string)] = record
		}
	}
	for entity, ids := range page.DeletedIds {
		for _, id := range ids {
			delete(d.records[entity], id.String())
		}
	}
	d.Cursor = page.Cursor
	return page
}

// Pull pulls every remaining page, and returns the device's records by entity and id.
func (d *Device) Pull() map[string]map[string]Fields {
	d.t.Helper()
	for hasMore := true; hasMore; {
		hasMore = d.PullPage().HasMore
	}
	maps.DeleteFunc(d.records, func(_ string, records map[string]Fields) bool { return len(records) == 0 })
	return d.records
}

// Find pulls, and returns the record that change names, or nil if the device does not have it.
func (d *Device) Find(change Change) Fields {
	d.t.Helper()
	return d.Pull()[change.Entity][change.ID.String()]
}
