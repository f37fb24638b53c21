package demo

import (
	"math/rand/v2"

	"github.com/google/uuid"

	"toran/server/api"
)

const (
	guest = api.RoomAssignmentGuestTypeGuest
	host  = api.RoomAssignmentGuestTypeHost
	vip   = api.RoomAssignmentGuestTypeVip
)

// addRecentEvents adds a credited invoice, an overdue balance, an unbilled event and today's events.
func (s *script) addRecentEvents() {
	rao := s.addEvent(event{customer: "Rao Textiles", eventType: "Conference", venue: s.lotus, day: -12, bookedDay: -50, slotIndex: morning, guests: 220, plateRupees: 600})
	s.addAdvance(rao, 50_000)
	invoiceID := s.issueInvoice(rao, -12)
	s.addStep(-9, api.RoleAccountant).creditNote = &api.CreditNoteRequest{
		ID: uuid.New(), InvoiceID: invoiceID, AmountPaise: 10_000 * paisePerRupee, Reason: "Projector did not work",
	}
	s.settleBalance(rao, -8, 10_000)

	nair := s.addEvent(event{customer: "Nair family", eventType: "Anniversary", venue: s.lotus, day: -5, bookedDay: -40, slotIndex: evening, guests: 150, plateRupees: 800})
	s.settleBalance(nair, nair.bookedDay, 1_20_000)
	s.issueInvoice(nair, -5)

	bose := s.addEvent(event{customer: "Bose family", eventType: "Birthday", venue: s.pearl, day: -1, bookedDay: -20, slotIndex: evening, guests: 90, plateRupees: 550, decorRupees: 12_000})
	s.addAdvance(bose, 60_000)
	s.addPayment(bose, -2, api.PaymentKindDeposit, 10_000)

	joshi := s.addEvent(event{customer: "Joshi family", eventType: "Engagement", venue: s.lotus, day: 0, bookedDay: -45, slotIndex: morning, guests: 180, plateRupees: 700, decorRupees: 25_000})
	s.addAdvance(joshi, 75_000)
	s.settleBalance(joshi, 0, 0)
	s.issueInvoice(joshi, 0)

	shaikh := s.addEvent(event{customer: "Shaikh family", eventType: "Reception", venue: s.lawn, day: 0, bookedDay: -70, slotIndex: evening, guests: 650, nonVegPlates: 400, plateRupees: 900, decorRupees: 80_000})
	s.assignRooms(shaikh, []stay{
		{"101", "Imran and Sana", host, 0, 2, 0},
		{"103", "Shaikh family", guest, -1, 1, 4_500},
		{"201", "Khan family", guest, 0, 3, 3_000},
		{"202", "Sayyed family", guest, 1, 3, 3_000},
	})
	s.addAdvance(shaikh, 3_00_000)
	s.settleBalance(shaikh, 0, 86_000)
}

func (s *script) addUpcomingEvents() {
	sahyadri := s.addEvent(event{customer: "Sahyadri Motors", eventType: "Conference", venue: s.lotus, day: 3, bookedDay: -15, slotIndex: morning, guests: 160, plateRupees: 600})
	s.assignRooms(sahyadri, []stay{{"102", "Chief guest", vip, 2, 4, 8_500}, {"104", "Sahyadri Motors", guest, 2, 4, 4_500}})
	s.addAdvance(sahyadri, 1_00_000)

	kulkarni := s.addEvent(event{customer: "Kulkarni family", eventType: "Wedding", venue: s.lotus, day: 10, bookedDay: -38, slotIndex: evening, guests: 450, nonVegPlates: 70, plateRupees: 850, decorRupees: 60_000})
	s.assignRooms(kulkarni, []stay{{"101", "Kulkarni family", host, 9, 11, 0}, {"102", "Dr Sathe", vip, 9, 11, 0}})
	s.addAdvance(kulkarni, 2_00_000)
	s.addPayment(kulkarni, -3, api.PaymentKindDeposit, 25_000)

	deshpande := s.addEvent(event{customer: "सुनीता देशपांडे", eventType: "Haldi", venue: s.lotus, day: 3, bookedDay: -25, slotIndex: evening, guests: 140, decorRupees: 20_000})
	s.settleBalance(deshpande, deshpande.bookedDay, 0)
}

// addWedding adds one bill of three functions at three venues, with rooms and instalments.
func (s *script) addWedding() {
	gill := s.addEvent(event{
		customer: "Gill family", eventType: "Wedding", venue: s.lawn, day: 15, bookedDay: -60, slotIndex: evening,
		guests: 600, nonVegPlates: 220, plateRupees: 1_100, decorRupees: 1_50_000,
		overrides: fields{
			"discountPaise": 50_000 * paisePerRupee,
			"note":          "The baraat arrives at 6.30 pm by the north gate.",
			"instalments": []api.Instalment{
				{DueOn: s.formatDay(-60), AmountPaise: 4_00_000 * paisePerRupee},
				{DueOn: s.formatDay(4), AmountPaise: 7_00_000 * paisePerRupee},
				{DueOn: s.formatDay(15), AmountPaise: 4_00_000 * paisePerRupee},
			},
		},
	})
	s.addEvent(event{parent: gill, eventType: "Mehndi", venue: s.pearl, day: 13, slotIndex: evening, guests: 150, plateRupees: 600})
	s.addEvent(event{parent: gill, eventType: "Sangeet", venue: s.lotus, day: 14, slotIndex: evening, guests: 300, plateRupees: 900})
	s.assignRooms(gill, []stay{
		{"101", "Harpreet Gill", host, 13, 16, 0},
		{"201", "Gill family", guest, 13, 16, 3_000},
		{"202", "Sandhu family", guest, 14, 16, 3_000},
	})
	s.addAdvance(gill, 4_00_000)
}

// addHolds adds a hold that ends tomorrow, one that has days to run and one that has expired.
func (s *script) addHolds() {
	holdUntil := func(day int) fields {
		return fields{"status": api.BookingStatusTentative, "holdUntil": s.formatDay(day)}
	}
	s.addEvent(event{customer: "Iyer family", eventType: "Sangeet", venue: s.lotus, day: 16, bookedDay: -2, slotIndex: evening, guests: 250, overrides: holdUntil(1)})
	s.addEvent(event{customer: "Agarwal family", eventType: "Engagement", venue: s.lotus, day: 7, bookedDay: 0, slotIndex: morning, guests: 200, overrides: holdUntil(3)})
	s.addEvent(event{customer: "Fernandes family", eventType: "Reception", venue: s.lawn, day: 20, bookedDay: -6, slotIndex: evening, guests: 500, overrides: holdUntil(-3)})
}

func (s *script) addCancellationAndBlock() {
	verma := s.addEvent(event{customer: "Verma family", eventType: "Reception", venue: s.lotus, day: 24, bookedDay: -30, slotIndex: evening, guests: 400})
	s.addAdvance(verma, 60_000)
	s.addStep(-4, api.RoleManager).updateRecord("booking", verma.id, fields{
		"status": api.BookingStatusCancelled, "cancellationChargePaise": 15_000 * paisePerRupee,
	})

	const blockedDay = 18
	var slotIDs []uuid.UUID
	for _, slot := range s.pearl.slots {
		slotIDs = append(slotIDs, slot.id)
		s.isSlotTaken[slotKey{day: blockedDay, slotID: slot.id}] = true
	}
	s.addStep(-7, api.RoleManager).createRecord("booking", fields{
		"venueId": s.pearl.id, "date": s.formatDay(blockedDay), "slotIds": slotIDs, "eventType": "Painting",
		"guests": 1, "isBlock": true, "status": api.BookingStatusConfirmed,
	})
}

var (
	surnames = []string{
		"Apte", "Banerjee", "Bhosale", "Chavan", "Chopra", "D'Souza", "Gaikwad", "Gokhale", "Gupta", "Hegde", "Jadhav",
		"Jain", "Kale", "Kapoor", "Khanna", "Lele", "Malhotra", "Mane", "Mishra", "Naik", "Oswal", "Pandit", "Parekh",
		"Pillai", "Ranade", "Reddy", "Salvi", "Sathe", "Shah", "Shetty", "Shinde", "Singh", "Thakkar", "Trivedi",
	}
	givenNames = []string{"Rohan", "Meera", "Vikram", "Anjali", "Suresh"}
)

// addRoutineEvents fills six past months, more densely towards today, and the next six weeks.
func (s *script) addRoutineEvents() {
	random := rand.New(rand.NewPCG(1, 2))
	venues := []*venue{s.lotus, s.lotus, s.lotus, s.lawn, s.pearl}
	eventCount := 0
	for day := -180; day <= 45; day += 1 + random.IntN(3) + max(-day/45, 0) {
		venue := venues[random.IntN(len(venues))]
		slotIndexes := [][]int{{evening}, {evening}, {morning}, {morning, evening}}[random.IntN(4)]
		for _, slotIndex := range slotIndexes {
			if day == 0 || s.isSlotTaken[slotKey{day: day, slotID: venue.slots[slotIndex].id}] {
				continue
			}
			name := surnames[eventCount%len(surnames)] + " family"
			if eventCount >= len(surnames) {
				name = givenNames[eventCount%len(givenNames)] + " " + surnames[eventCount%len(surnames)]
			}
			eventCount++
			s.addRoutineEvent(random, event{customer: name, venue: venue, day: day, slotIndex: slotIndex})
		}
	}
}

func (s *script) addRoutineEvent(random *rand.Rand, e event) {
	eventTypes := []string{"Wedding", "Wedding", "Reception", "Engagement", "Sangeet"}
	if e.venue == s.pearl {
		eventTypes = []string{"Birthday", "Anniversary", "Mehndi"}
	}
	e.eventType = eventTypes[random.IntN(len(eventTypes))]
	e.bookedDay = min(e.day-20, 0) - random.IntN(25)
	e.guests = e.venue.capacity / 20 * (5 + random.IntN(8))
	e.decorRupees = 10_000 * random.Int64N(5)
	if random.IntN(3) == 0 {
		e.plateRupees = 600 + 50*random.Int64N(7)
	}
	added := s.addEvent(e)
	s.addAdvance(added, added.calculateBalanceRupees()/2/5_000*5_000)
	if e.day < 0 {
		s.issueInvoice(added, e.day)
		s.settleBalance(added, e.day, 0)
	}
	if random.IntN(6) == 0 {
		s.addWonEnquiry(added, enquirySources[random.IntN(len(enquirySources))])
	}
}
