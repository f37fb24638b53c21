package importer

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
)

type problemCodes = map[string]api.ImportProblemCode

const (
	ambiguousValue = api.ImportProblemCodeAmbiguousValue
	invalidValue   = api.ImportProblemCodeInvalidValue
)

func assertParsed[Value any](t *testing.T, parse func(string) (Value, error), cases map[string]Value) {
	t.Helper()
	for text, expected := range cases {
		t.Run(text, func(t *testing.T) {
			actual, err := parse(text)

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func assertRefused[Value any](t *testing.T, parse func(string) (Value, error), cases problemCodes) {
	t.Helper()
	for text, expected := range cases {
		t.Run(text, func(t *testing.T) {
			_, err := parse(text)

			require.Error(t, err)
			assert.Equal(t, expected, newProblem(api.ImportFieldIgnore, text, err).Code)
		})
	}
}

func TestParseDateReadsCommonForms(t *testing.T) {
	cases := map[string]string{}
	for _, text := range []string{
		"12/02/2027", "12.2.27", "12-Feb-27", "12 FEBRUARY 2027", "Fri, 12th Feb '27", "Feb 12, 2027", "2027-02-12",
		"2027-02-12T00:00:00", "12/02/2027 7:30 PM", "46430", "46430.75", "१२/०२/२०२७", "12Feb2027",
		"12 फरवरी 2027", "१२ फेब्रुवारी २०२७",
	} {
		cases[text] = "2027-02-12"
	}
	assertParsed(t, dateParser{}.parse, cases)
}

func TestParseDateRefusesUnclearForms(t *testing.T) {
	assertRefused(t, dateParser{}.parse, problemCodes{
		"12-Feb": ambiguousValue, "02/25/2027": ambiguousValue, "30/02/2027": invalidValue,
		"12-13 Feb 2027": invalidValue, "12/02/1927": invalidValue, "Feb 2027": invalidValue, "450": invalidValue,
	})
}

func TestParseDateReportsAmbiguityWhenOtherRowsPutMonthFirst(t *testing.T) {
	parser := newDateParser([]string{"02/25/2027", "02/12/2027"}, false)

	assertRefused(t, parser.parse, problemCodes{"02/12/2027": ambiguousValue})
}

func TestParseDateCountsSerialFrom1904(t *testing.T) {
	assertParsed(t, dateParser{isDate1904: true}.parse, map[string]string{"44968": "2027-02-12"})
}

func TestParseAmountReadsCommonForms(t *testing.T) {
	assertParsed(t, parseAmount, map[string]int64{
		"₹1,00,000/-": 1_00_000_00, "Rs. 100,000.50": 1_00_000_50, "INR 5000 only": 5_000_00, "1 00 000": 1_00_000_00,
		"1.5 Lakh": 1_50_000_00, "50k": 50_000_00, "118000.00000000001": 1_18_000_00, "84745.762711": 84_745_76,
		"५००००": 50_000_00, "₹ -": 0, "0": 0, "0500": 500_00, "1.1800050E+05": 1_18_000_50,
		"45,000/–": 45_000_00, "Rs.45000=00": 45_000_00,
	})
}

func TestParseAmountRefusesUnclearForms(t *testing.T) {
	assertRefused(t, parseAmount, problemCodes{
		"25.000": ambiguousValue, "1.00.000": ambiguousValue, "1000,50": ambiguousValue, "5000 3000": ambiguousValue,
		"-500": invalidValue, "5000+3000": invalidValue, "paid": invalidValue, "101 crore": invalidValue, "#REF!": invalidValue,
		"1.18E+05": ambiguousValue, "?": invalidValue, "5000?": invalidValue,
	})
}

func TestParsePhoneReadsCommonForms(t *testing.T) {
	assertParsed(t, parsePhone, map[string]string{
		"+91 90000 00001": "9000000001", "090000-00001": "9000000001", "919000000001": "9000000001",
		"9000000001.0": "9000000001", "9.000000001E9": "9000000001", "9100000001": "9100000001",
	})
}

func TestParsePhoneRefusesUnclearForms(t *testing.T) {
	assertRefused(t, parsePhone, problemCodes{
		"9.19E+11": ambiguousValue, "9000000001 / 9000000002": ambiguousValue,
		"90000 0001": invalidValue, "+65 9000 0001": invalidValue,
	})
}

func TestParseGuestCountReadsCommonForms(t *testing.T) {
	assertParsed(t, parseGuestCount, map[string]int{"450": 450, "1,200 pax": 1200, "300+": 300, "approx 80": 80})
}

func TestParseGuestCountRefusesUnclearForms(t *testing.T) {
	assertRefused(t, parseGuestCount, problemCodes{"300-350": ambiguousValue, "0": invalidValue, "1.200": invalidValue})
}

func TestParseStatusRefusesWordThatMayDescribePayment(t *testing.T) {
	assertRefused(t, parseStatus, problemCodes{"Pending": ambiguousValue})
}

func TestParseNameRefusesCharactersLostInLegacyEncoding(t *testing.T) {
	assertRefused(t, parseName, problemCodes{"?????? ????": invalidValue})
}

func TestMatchSlots(t *testing.T) {
	morningID, eveningID := uuid.New(), uuid.New()
	parse := func(text string) ([]uuid.UUID, error) {
		return matchSlots(text, []labelledID{{morningID, "morning"}, {eveningID, "evening"}})
	}

	assertParsed(t, parse, map[string][]uuid.UUID{
		"EVENING": {eveningID}, "Eve.": {eveningID}, "सुबह": {morningID},
		"Evening (7-11)": {eveningID}, "Morning session": {morningID},
		"Full-day": {morningID, eveningID}, "Evening & morning": {morningID, eveningID},
	})
	assertRefused(t, parse, problemCodes{
		"Lunch": api.ImportProblemCodeUnknownSlot, "": api.ImportProblemCodeMissingValue,
	})
}
