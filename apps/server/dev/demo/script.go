package demo

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/clock"
)

const (
	// setupDay precedes every other step. Days are counted from today.
	setupDay           = -240
	paisePerRupee      = 100
	firstCustomerPhone = 9000000011
	homeState          = "27"
)

type fields = map[string]any

// step is one member's action: a mutation, an invoice or a credit note.
type step struct {
	day        int
	role       api.Role
	changes    []api.Change
	invoice    *api.InvoiceRequest
	creditNote *api.CreditNoteRequest
}

type slotKey struct {
	day    int
	slotID uuid.UUID
}

// script collects the steps, in any order of days.
type script struct {
	now                time.Time
	steps              []*step
	lotus, lawn, pearl *venue
	customerCount      int
	paymentCount       int
	isSlotTaken        map[slotKey]bool
}

func buildScript(now time.Time, ownerMemberID uuid.UUID) []*step {
	s := &script{now: now, isSlotTaken: map[slotKey]bool{}}
	s.addVenues()
	s.addTeam(ownerMemberID)
	s.addRecentEvents()
	s.addUpcomingEvents()
	s.addWedding()
	s.addHolds()
	s.addCancellationAndBlock()
	s.addEnquiries()
	s.addRoutineEvents()
	return s.steps
}

func (s *script) addStep(day int, role api.Role) *step {
	s.steps = append(s.steps, &step{day: day, role: role})
	return s.steps[len(s.steps)-1]
}

func (s *script) formatDay(day int) string {
	return clock.FormatDate(s.now.AddDate(0, 0, day))
}

func (s *step) createRecord(entity string, values fields) uuid.UUID {
	id := uuid.New()
	s.createRecordWithID(entity, id, values)
	return id
}

func (s *step) createRecordWithID(entity string, id uuid.UUID, values fields) {
	s.changes = append(s.changes, api.Change{Entity: entity, ID: id.String(), Operation: api.ChangeOperationCreate, Fields: &values})
}

func (s *step) updateRecord(entity string, id uuid.UUID, values fields) {
	s.changes = append(s.changes, api.Change{Entity: entity, ID: id.String(), Operation: api.ChangeOperationUpdate, Fields: &values})
}

// companies holds the customers that are registered for GST, one of them in another state.
var companies = map[string]fields{
	"Rao Textiles":    {"gstin": "29ZZZCZ9901Z1Z5", "stateCode": "29", "address": "8 Mill Road, Belagavi 590001"},
	"Sahyadri Motors": {"gstin": "27ZZZCZ9902Z1Z8", "address": "Plot 41, Bhosari, Pune 411026"},
}

var localities = []string{"Kothrud", "Aundh", "Baner", "Viman Nagar", "Hadapsar", "Shivajinagar", "Wakad"}

func (s *script) createCustomer(step *step, name string) uuid.UUID {
	values := fields{
		"name": name, "phone": fmt.Sprint(firstCustomerPhone + s.customerCount), "stateCode": homeState,
		"address": fmt.Sprintf("%d Shanti Society, %s, Pune", s.customerCount+3, localities[s.customerCount%len(localities)]),
	}
	s.customerCount++
	for field, value := range companies[name] {
		values[field] = value
	}
	return step.createRecord("customer", values)
}
