package apitest

import (
	"maps"

	"github.com/google/uuid"

	"toran/server/api"
)

// Fields holds a change's fields by their JSON names.
type Fields = map[string]any

// Hall names a venue with one slot, and a customer in the venue's state.
type Hall struct {
	VenueID    string
	SlotID     string
	CustomerID string
}

// BuildCreate returns the change that creates a record with a new id.
func BuildCreate(entity string, fields Fields) api.Change {
	return api.Change{Entity: entity, ID: uuid.NewString(), Operation: api.ChangeOperationCreate, Fields: &fields}
}

// BuildUpdate returns the change that sets fields of a record.
func BuildUpdate(entity, id string, fields Fields) api.Change {
	return api.Change{Entity: entity, ID: id, Operation: api.ChangeOperationUpdate, Fields: &fields}
}

// BuildPush returns a push of one mutation.
func BuildPush(changes ...api.Change) api.PushRequest {
	return api.PushRequest{Mutations: []api.Mutation{{ID: uuid.New(), UpdatedAt: StartTime, Changes: changes}}}
}

// Apply pushes changes as one mutation, requires success, and returns the account's new version.
func (c *Client) Apply(changes ...api.Change) int64 {
	c.t.Helper()
	return Decode[api.PushResult](c.Post("/sync/push", BuildPush(changes...)).RequireSuccess()).AccountVersion
}

// CreateHall creates a venue whose documents start with invoicePrefix, its slot and a customer.
func (c *Client) CreateHall(invoicePrefix string) Hall {
	c.t.Helper()
	venue := BuildCreate("venue", Fields{
		"name": "Lotus Hall", "type": "banquet_hall", "capacity": 500, "stateCode": "27", "invoicePrefix": invoicePrefix,
	})
	slot := BuildCreate("slot", Fields{
		"venueId": venue.ID, "label": "Evening", "start": "18:00", "end": "23:00", "baseRatePaise": 10_000_000,
	})
	customer := BuildCreate("customer", Fields{"name": "Meera Joshi", "phone": "9820012345", "stateCode": "27"})
	c.Apply(venue, slot, customer)
	return Hall{VenueID: venue.ID, SlotID: slot.ID, CustomerID: customer.ID}
}

// BuildBooking returns the changes that create a confirmed booking of ₹1,18,000: the booking, then its line.
func (h Hall) BuildBooking(date string, overrides Fields) []api.Change {
	fields := Fields{
		"venueId": h.VenueID, "customerId": h.CustomerID, "date": date, "slotIds": []string{h.SlotID},
		"eventType": "Wedding", "guests": 300, "status": "confirmed",
	}
	maps.Copy(fields, overrides)
	booking := BuildCreate("booking", fields)
	return []api.Change{booking, BuildCreate("lineItem", Fields{
		"bookingId": booking.ID, "kind": "hall", "description": "Hall rent",
		"qty": 1, "unitPaise": 10_000_000, "gstRatePct": 18, "hsnSac": "997212",
	})}
}

// CreateBooking applies BuildBooking and returns the booking's id.
func (c *Client) CreateBooking(hall Hall, date string, overrides Fields) string {
	c.t.Helper()
	changes := hall.BuildBooking(date, overrides)
	c.Apply(changes...)
	return changes[0].ID
}

// Invite creates an invitation to phone for venueIDs.
func (c *Client) Invite(phone string, role api.Role, venueIDs ...string) {
	c.t.Helper()
	c.Apply(BuildCreate("member", Fields{"phone": phone, "role": role, "venueIds": append([]string{}, venueIDs...)}))
}
