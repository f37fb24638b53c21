package demo

import (
	"strings"

	"github.com/google/uuid"

	"toran/server/api"
)

const (
	morning = iota
	evening

	terms = "The advance confirms the date. The balance is due on the day of the event.\n" +
		"Cancellation within 30 days of the event forfeits 25% of the hall rent.\n" +
		"Music must stop by 10 pm outdoors. Damage is charged at cost."
)

type slot struct {
	id                uuid.UUID
	label, start, end string
	rateRupees        int64
}

type venue struct {
	id          uuid.UUID
	capacity    int
	slots       []slot
	menuItemIDs []uuid.UUID
	roomIDs     map[string]uuid.UUID
}

type dish struct {
	name, category string
	isVeg          bool
	priceRupees    int64
	// portionsPerPlate is 0 for a dish that is not on the standard order.
	portionsPerPlate float64
}

var menu = []dish{
	{"Kokum sherbet", "Drinks", true, 40, 0},
	{"Masala chaas", "Drinks", true, 35, 0},
	{"Paneer tikka", "Starters", true, 160, 1},
	{"Hara bhara kebab", "Starters", true, 110, 0},
	{"Chicken kebab", "Starters", false, 190, 1},
	{"Dal makhani", "Main course", true, 130, 1},
	{"Veg Kolhapuri", "Main course", true, 140, 1},
	{"Butter chicken", "Main course", false, 240, 0},
	{"Mutton biryani", "Main course", false, 320, 1},
	{"Veg pulao", "Rice and breads", true, 110, 1},
	{"Butter naan", "Rice and breads", true, 45, 2},
	{"Gulab jamun", "Desserts", true, 45, 2},
	{"Shrikhand", "Desserts", true, 80, 0},
}

var roomTypes = []struct {
	name       string
	rateRupees int64
	numbers    []string
}{
	{"Suite", 8_500, []string{"101", "102"}},
	{"Deluxe", 4_500, []string{"103", "104", "105"}},
	{"Standard", 3_000, []string{"201", "202", "203"}},
}

func (s *script) addVenues() {
	s.lotus = s.addVenue("Lotus Hall", api.VenueTypeBanquetHall, 600, 75_000, 1_00_000)
	s.lawn = s.addVenue("Garden Lawn", api.VenueTypeMarriageLawn, 1200, 90_000, 1_50_000)
	s.pearl = s.addVenue("Pearl Room", api.VenueTypeFunctionHall, 200, 25_000, 40_000)

	step := s.addStep(setupDay, api.RoleOwner)
	s.lotus.roomIDs = map[string]uuid.UUID{}
	for _, roomType := range roomTypes {
		for _, number := range roomType.numbers {
			s.lotus.roomIDs[number] = step.createRecord("room", fields{
				"venueId": s.lotus.id, "number": number, "type": roomType.name, "ratePaise": roomType.rateRupees * paisePerRupee,
			})
		}
	}
	addPackage(step, s.lotus, "Silver wedding", 700, 40_000)
	addPackage(step, s.lotus, "Gold wedding", 950, 90_000)
	addPackage(step, s.lawn, "Royal reception", 1_100, 1_50_000)
	addPackage(step, s.pearl, "Birthday party", 550, 12_000)
}

func (s *script) addVenue(name string, venueType api.VenueType, capacity int, morningRupees, eveningRupees int64) *venue {
	step := s.addStep(setupDay, api.RoleOwner)
	created := &venue{capacity: capacity, slots: []slot{
		morning: {id: uuid.New(), label: "Morning", start: "07:00", end: "15:00", rateRupees: morningRupees},
		evening: {id: uuid.New(), label: "Evening", start: "18:00", end: "01:00", rateRupees: eveningRupees},
	}}
	prefix := strings.ToUpper(strings.Fields(strings.TrimPrefix(name, "Garden "))[0])
	created.id = step.createRecord("venue", fields{
		"name": name, "type": venueType, "capacity": capacity, "stateCode": homeState, "gstin": "27ZZZCZ9901Z1Z9",
		"invoicePrefix": prefix, "legalName": "Lotus Celebrations Pvt Ltd", "address": "12 Riverside Road, Pune 411004",
		"phone": Logins[0].Phone, "upiId": "lotus@example", "termsAndConditions": terms,
		"extraPresets": []api.ExtraPreset{
			{Description: "Overtime, per hour", UnitPaise: 5_000 * paisePerRupee},
			{Description: "Generator", UnitPaise: 8_000 * paisePerRupee},
			{Description: "Damages", UnitPaise: 2_000 * paisePerRupee},
		},
	})
	for _, slot := range created.slots {
		step.createRecordWithID("slot", slot.id, fields{
			"venueId": created.id, "label": slot.label, "start": slot.start, "end": slot.end,
			"baseRatePaise": slot.rateRupees * paisePerRupee,
		})
	}
	for _, dish := range menu {
		created.menuItemIDs = append(created.menuItemIDs, step.createRecord("menuItem", fields{
			"venueId": created.id, "name": dish.name, "category": dish.category, "veg": dish.isVeg,
			"pricePerPlatePaise": dish.priceRupees * paisePerRupee,
		}))
	}
	return created
}

func addPackage(step *step, venue *venue, name string, plateRupees, decorRupees int64) {
	buffet := buildComponent(api.ItemKindFood, "Dinner buffet", 1, plateRupees)
	buffet.PerGuest = new(true)
	step.createRecord("package", fields{"venueId": venue.id, "name": name, "components": []api.Component{
		buildComponent(api.ItemKindHall, "Hall rental", 1, venue.slots[evening].rateRupees),
		buffet,
		buildComponent(api.ItemKindDecoration, "Stage and floral décor", 1, decorRupees),
		buildComponent(api.ItemKindSound, "Sound and lights", 1, 15_000),
	}})
}

var sacByKind = map[api.ItemKind]string{
	api.ItemKindHall: "997212", api.ItemKindRoom: "996311", api.ItemKindFood: "996334",
	api.ItemKindDecoration: "998596", api.ItemKindSound: "997321",
}

func buildComponent(kind api.ItemKind, description string, qty int, unitRupees int64) api.Component {
	ratePct := 18.0
	if kind == api.ItemKindFood || (kind == api.ItemKindRoom && unitRupees <= 7_500) {
		ratePct = 5
	}
	return api.Component{
		Kind: kind, Description: description, Qty: float64(qty), UnitPaise: unitRupees * paisePerRupee,
		GstRatePct: ratePct, HsnSac: new(sacByKind[kind]),
	}
}

func (s *script) addTeam(ownerMemberID uuid.UUID) {
	step := s.addStep(setupDay, api.RoleOwner)
	step.updateRecord("member", ownerMemberID, fields{"name": Logins[0].Name})
	for _, login := range Logins[1:] {
		step.createRecord("member", fields{
			"role": login.Role, "name": login.Name, "phone": login.Phone,
			"venueIds": []uuid.UUID{s.lotus.id, s.lawn.id, s.pearl.id},
		})
	}
}
