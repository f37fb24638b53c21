package importer

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
)

const (
	minYear       = 2000
	maxYear       = 2099
	monthsPerYear = 12
)

var (
	serialPattern      = regexp.MustCompile(`^\d{5}(\.\d+)?$`)
	timeSuffixPattern  = regexp.MustCompile(`[ t]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?(am|pm|z|\+05:?30)?$`)
	weekdayPattern     = regexp.MustCompile(`\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b`)
	ordinalPattern     = regexp.MustCompile(`(\d)(st|nd|rd|th)\b`)
	dateTokenPattern   = regexp.MustCompile(`\d+|[\pL\pM]+`)
	numericDatePattern = regexp.MustCompile(`^(\d{1,2}) (\d{1,2}) (\d{2}|\d{4})$`)

	// monthReplacer rewrites the month names that time.Parse lacks: "Sept", Hindi and Marathi.
	monthReplacer = strings.NewReplacer(
		"sept ", "sep ",
		"जनवरी", "jan", "फरवरी", "feb", "मार्च", "mar", "अप्रैल", "apr", "मई", "may", "जून", "jun", "जुलाई", "jul",
		"अगस्त", "aug", "सितंबर", "sep", "अक्टूबर", "oct", "नवंबर", "nov", "दिसंबर", "dec",
		"जानेवारी", "jan", "फेब्रुवारी", "feb", "एप्रिल", "apr", "मे", "may", "जुलै", "jul", "ऑगस्ट", "aug",
		"सप्टेंबर", "sep", "ऑक्टोबर", "oct", "नोव्हेंबर", "nov", "डिसेंबर", "dec",
	)

	// Layouts of a date whose tokens are joined by single spaces.
	dateLayouts = []string{
		"2 1 2006", "2 1 06", "2006 1 2", "20060102", "2 Jan 2006", "2 Jan 06", "2 January 2006", "2 January 06",
		"Jan 2 2006", "January 2 2006", "2006 Jan 2",
	}
	incompleteDateLayouts = []string{"2 1", "2 Jan", "2 January", "Jan 2", "January 2"}
)

// dateParser reads the dates of one column.
type dateParser struct {
	isDate1904 bool
	// isOrderUncertain makes 02/03/2027 ambiguous, because other rows put the month first.
	isOrderUncertain bool
}

func newDateParser(values []string, isDate1904 bool) dateParser {
	dayFirstCount, monthFirstCount := 0, 0
	for _, value := range values {
		first, second := getNumericDateParts(normalizeDate(value))
		if first > monthsPerYear {
			dayFirstCount++
		} else if second > monthsPerYear {
			monthFirstCount++
		}
	}
	return dateParser{isDate1904: isDate1904, isOrderUncertain: monthFirstCount > 0 && monthFirstCount >= dayFirstCount}
}

// parse returns text as YYYY-MM-DD. Numeric dates are read day first.
func (p dateParser) parse(text string) (string, error) {
	if serial, err := strconv.ParseFloat(text, 64); err == nil && serialPattern.MatchString(text) {
		date, err := excelize.ExcelDateToTime(serial, p.isDate1904)
		if err != nil {
			return "", newInvalidValue("is not a date serial number")
		}
		return formatDateInRange(date)
	}

	normalized := normalizeDate(text)
	first, second := getNumericDateParts(normalized)
	if first <= monthsPerYear && first != second && (second > monthsPerYear || p.isOrderUncertain) {
		return "", newAmbiguousValue("may have the month first; write it like 12-Feb-2027")
	}
	if date, isParsed := parseWithLayouts(normalized, dateLayouts); isParsed {
		return formatDateInRange(date)
	}
	if _, isParsed := parseWithLayouts(normalized, incompleteDateLayouts); isParsed {
		return "", newAmbiguousValue("has no year; write it like 12-Feb-2027")
	}
	return "", newInvalidValue("is not one date like 12/02/2027 or 12-Feb-27")
}

func normalizeDate(text string) string {
	text = timeSuffixPattern.ReplaceAllString(foldNumber(text), "")
	text = weekdayPattern.ReplaceAllString(text, "")
	text = ordinalPattern.ReplaceAllString(text, "$1")
	tokens := strings.Join(dateTokenPattern.FindAllString(text, -1), " ")
	return monthReplacer.Replace(tokens)
}

// getNumericDateParts returns the two numbers before the year, or zeros for any other form.
func getNumericDateParts(normalized string) (first, second int) {
	match := numericDatePattern.FindStringSubmatch(normalized)
	if match == nil {
		return 0, 0
	}
	// The pattern admits only one or two digits, so Atoi cannot fail.
	first, _ = strconv.Atoi(match[1])
	second, _ = strconv.Atoi(match[2])
	return first, second
}

func parseWithLayouts(text string, layouts []string) (time.Time, bool) {
	for _, layout := range layouts {
		if date, err := time.Parse(layout, text); err == nil {
			return date, true
		}
	}
	return time.Time{}, false
}

func formatDateInRange(date time.Time) (string, error) {
	if date.Year() < minYear || date.Year() > maxYear {
		return "", newInvalidValue("is not between the years %d and %d", minYear, maxYear)
	}
	return date.Format(time.DateOnly), nil
}
