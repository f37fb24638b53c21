package importer

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"toran/server/api"
)

// headingsByField lists normalized headings, the most specific first: of "Booking date" and
// "Function date" in one file, the second is the event's date.
var headingsByField = map[api.ImportField][]string{
	api.ImportFieldDate: {
		"event date", "function date", "wedding date", "marriage date", "programme date", "program date",
		"party date", "date", "dates", "booking date", "booked for", "तारीख", "दिनांक", "तिथि",
	},
	api.ImportFieldSlot: {
		"slot", "slots", "time slot", "session", "shift", "timing", "timings", "morning evening", "time", "समय", "वेळ",
	},
	api.ImportFieldCustomerName: {
		"customer name", "client name", "party name", "customer", "client", "guest name", "host name", "name",
		"party", "host", "contact name", "contact person", "नाम", "नाव", "ग्राहक", "ग्राहक का नाम",
	},
	api.ImportFieldPhone: {
		"mobile", "phone", "customer phone", "customer mobile", "mob", "ph", "cell", "contact", "whatsapp",
		"telephone", "tel", "मोबाइल", "मोबाईल", "फोन",
	},
	api.ImportFieldVenue: {"venue", "venue name", "hall", "hall name", "banquet", "lawn", "हॉल"},
	api.ImportFieldEventType: {
		"event type", "function type", "event", "function", "occasion", "event name", "programme", "program",
		"purpose", "type", "कार्यक्रम",
	},
	api.ImportFieldGuests: {"guests", "guest count", "pax", "persons", "people", "guest", "plates", "मेहमान", "पाहुणे"},
	api.ImportFieldStatus: {"booking status", "status", "स्थिति"},
	api.ImportFieldTotal: {
		"grand total", "total amount", "total", "bill amount", "total bill", "final amount", "net amount",
		"deal amount", "agreed amount", "package amount", "total rent", "amount", "hall rent", "rent",
		"कुल", "कुल राशि", "एकूण", "रक्कम", "राशि",
	},
	api.ImportFieldAdvance: {
		"total paid", "total received", "advance", "advance amount", "advance paid",
		"advance received", "amount paid", "paid amount", "amount received", "paid", "received", "token",
		"token amount", "एडवांस", "अग्रिम", "जमा", "आगाऊ",
	},
	api.ImportFieldBalance: {
		"balance", "balance amount", "balance due", "amount due", "due amount", "pending amount", "outstanding",
		"बाकी", "बकाया", "शेष", "शिल्लक",
	},
	api.ImportFieldNote: {"note", "notes", "remark", "remarks", "comment", "comments", "टिप्पणी", "शेरा"},
}

var (
	parenthesesPattern   = regexp.MustCompile(`\([^)]*\)`)
	headingStopWords     = []string{"no", "number", "num", "of", "in", "rs", "inr", "st", "nd", "rd", "th", "नंबर"}
	headingAbbreviations = map[string]string{
		"dt": "date", "amt": "amount", "adv": "advance", "bal": "balance", "recd": "received", "rcvd": "received",
		"cust": "customer", "func": "function",
	}
	// headingMatches is keyed by the result of normalizeHeading.
	headingMatches = indexHeadings()
)

type headingMatch struct {
	field api.ImportField
	rank  int
}

func indexHeadings() map[string]headingMatch {
	matches := map[string]headingMatch{}
	for field, headings := range headingsByField {
		for rank, heading := range headings {
			matches[normalizeHeading(heading)] = headingMatch{field: field, rank: rank}
		}
	}
	return matches
}

// normalizeHeading drops case, spacing, punctuation, digits, units and word order, and expands
// abbreviations, so that "Date of Event" equals "event_dt" and "EventDate".
func normalizeHeading(heading string) string {
	words := splitWords(parenthesesPattern.ReplaceAllString(heading, " "))
	if index := slices.Index(words, "of"); index > 0 {
		words = slices.Concat(words[index+1:], words[:index])
	}
	words = slices.DeleteFunc(words, func(word string) bool { return slices.Contains(headingStopWords, word) })
	for index, word := range words {
		words[index] = cmp.Or(headingAbbreviations[word], word)
	}
	return strings.Join(words, "")
}

// splitWords returns the lower-case runs of letters in text.
func splitWords(text string) []string {
	return strings.FieldsFunc(foldText(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsMark(character)
	})
}

// foldText returns the form in which names and labels are compared.
func foldText(text string) string {
	return strings.ToLower(strings.Join(strings.Fields(norm.NFKC.String(text)), " "))
}

// matchColumns returns the field of each heading. A field goes to its best-ranked heading only;
// an additive field also goes to repeats of that heading, such as "Advance 1" and "Advance 2".
func matchColumns(headings []string) []api.ImportField {
	bestRanks := map[api.ImportField]int{}
	for _, heading := range headings {
		match, isKnown := headingMatches[normalizeHeading(heading)]
		if bestRank, isRanked := bestRanks[match.field]; isKnown && (!isRanked || match.rank < bestRank) {
			bestRanks[match.field] = match.rank
		}
	}

	fields := slices.Repeat([]api.ImportField{api.ImportFieldIgnore}, len(headings))
	for index, heading := range headings {
		match, isKnown := headingMatches[normalizeHeading(heading)]
		if isKnown && match.rank == bestRanks[match.field] && (isAdditive(match.field) || !slices.Contains(fields, match.field)) {
			fields[index] = match.field
		}
	}
	return fields
}

// isAdditive reports whether several columns may hold the field.
func isAdditive(field api.ImportField) bool {
	return field == api.ImportFieldAdvance || field == api.ImportFieldNote || field == api.ImportFieldIgnore
}
