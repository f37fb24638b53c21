package importer

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"toran/server/api"
	"toran/server/internal/spreadsheet"
)

const (
	maxHeaderRowIndex = 50
	minHeadingCount   = 3
)

// headingsByField lists normalized headings, the most specific first: of "Booking date" and
// "Function date" in one file, the second is the event's date.
var headingsByField = map[api.ImportField][]string{
	api.ImportFieldDate: {
		"event date", "function date", "wedding date", "marriage date", "programme date", "program date",
		"party date", "date", "dates", "dt", "booking date", "booked for", "तारीख", "दिनांक", "तिथि",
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
		"grand total", "total amount", "total amt", "total", "bill amount", "total bill", "final amount", "amount",
		"amt", "hall rent", "rent", "कुल", "कुल राशि", "एकूण", "रक्कम", "राशि",
	},
	api.ImportFieldAdvance: {
		"total paid", "total received", "advance", "advance amount", "advance amt", "advance paid",
		"advance received", "adv", "amount paid", "paid amount", "amount received", "paid", "received", "token",
		"token amount", "एडवांस", "अग्रिम", "जमा", "आगाऊ",
	},
	api.ImportFieldNote: {"note", "notes", "remark", "remarks", "comment", "comments", "टिप्पणी", "शेरा"},
}

var (
	parenthesesPattern = regexp.MustCompile(`\([^)]*\)`)
	headingStopWords   = []string{"no", "number", "num", "of", "in", "rs", "inr", "st", "nd", "rd", "th", "नंबर"}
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

// normalizeHeading drops case, spacing, punctuation, digits, units and word order, so that
// "Date of Event" equals "event_date" and "EventDate".
func normalizeHeading(heading string) string {
	words := splitWords(parenthesesPattern.ReplaceAllString(heading, " "))
	if index := slices.Index(words, "of"); index > 0 {
		words = slices.Concat(words[index+1:], words[:index])
	}
	words = slices.DeleteFunc(words, func(word string) bool { return slices.Contains(headingStopWords, word) })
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

func countKnownHeadings(row spreadsheet.Row) int {
	count := 0
	for _, field := range matchColumns(row.Cells) {
		if field != api.ImportFieldIgnore {
			count++
		}
	}
	return count
}

// findKnownHeader returns the index of the row with the most known headings, or -1.
func findKnownHeader(rows []spreadsheet.Row) int {
	bestIndex, bestCount := -1, minHeadingCount-1
	for index, row := range rows[:min(len(rows), maxHeaderRowIndex)] {
		if count := countKnownHeadings(row); count > bestCount && !hasDate(row) {
			bestIndex, bestCount = index, count
		}
	}
	return bestIndex
}

// findUnknownHeader returns the index of the row before the first one with a date, or -1. The user
// can then assign columns whose headings are in any language.
func findUnknownHeader(rows []spreadsheet.Row) int {
	index := slices.IndexFunc(rows, func(row spreadsheet.Row) bool {
		return len(row.Cells) >= minHeadingCount && hasDate(row)
	})
	if index < 1 || len(rows[index-1].Cells) < minHeadingCount {
		return -1
	}
	return index - 1
}

func hasDate(row spreadsheet.Row) bool {
	return slices.ContainsFunc(row.Cells, func(cell string) bool {
		_, err := dateParser{}.parse(cell)
		return err == nil
	})
}
