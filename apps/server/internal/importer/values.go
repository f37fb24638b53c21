package importer

import (
	"math/big"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"toran/server/api"
	"toran/server/internal/tax"
)

const (
	maxGuestCount = 100_000
	maxNameLength = 200
	maxNoteLength = 5_000
	maxNumberSize = 40
)

var (
	currencyPattern = regexp.MustCompile(`^(₹|rs\.?|inr|रु\.?) ?| ?(/[-–=]|=00|only|₹|rs\.?|inr|rupees)$`)
	amountPattern   = regexp.MustCompile(`^([\d,. ]*\d) ?([a-z]*)$`)
	// groupedPattern admits Indian and international digit grouping.
	groupedPattern    = regexp.MustCompile(`^(\d+|[1-9]\d{0,2}([, ]\d{2,3})*[, ]\d{3})(\.\d+)?$`)
	dotGroupedPattern = regexp.MustCompile(`^[1-9]\d{0,2}\.\d{3}$`)
	guestsPattern     = regexp.MustCompile(`^(?:approx\.? ?|~)?(\d+|\d{1,3}(?:,\d{2})*,\d{3})(?:\.00?)? ?(?:\+|pax|guests?|persons?|people|plates)?$`)
	rangePattern      = regexp.MustCompile(`^\d+ ?(-|–|/|to) ?\d+`)
	phonePattern      = regexp.MustCompile(`^(?:0091|091|91|0)?(\d{10})$`)
	exponentPattern   = regexp.MustCompile(`^(\d)\.?(\d*)e\+?(\d+)$`)
	nonDigitPattern   = regexp.MustCompile(`\D`)

	blankValues     = []string{"", "-", "--", "–", "—", "nil", "na", "n/a", "none"}
	settledLabels   = []string{"paid", "full paid", "fully paid", "clear", "cleared", "settled"}
	paiseByUnitName = map[string]int64{
		"": 100, "k": 1_000_00, "l": 1_00_000_00, "lac": 1_00_000_00, "lacs": 1_00_000_00, "lakh": 1_00_000_00,
		"lakhs": 1_00_000_00, "cr": 1_00_00_000_00, "crore": 1_00_00_000_00,
	}
	statusNames = map[api.BookingStatus][]string{
		api.BookingStatusConfirmed: {"confirmed", "confirm", "booked", "final", "completed", "complete", "done", "paid", "पक्का"},
		api.BookingStatusTentative: {"tentative", "hold", "on hold", "provisional", "not confirmed", "unconfirmed"},
		api.BookingStatusCancelled: {"cancelled", "canceled", "cancel", "रद्द"},
	}
	// zeroDigits holds the digit zero of each Indian script.
	zeroDigits = []rune("०০੦૦୦௦౦೦൦")
)

func isBlank(text string) bool {
	return slices.Contains(blankValues, strings.ToLower(text))
}

// foldNumber is foldText with the digits of Indian scripts converted to ASCII.
func foldNumber(text string) string {
	return strings.Map(func(character rune) rune {
		for _, zero := range zeroDigits {
			if character >= zero && character <= zero+9 {
				return '0' + character - zero
			}
		}
		return character
	}, foldText(text))
}

// expandExponent rewrites 9.000000001e9 in decimal notation. A spreadsheet saves a number that is
// too wide for its column as 9.19e+11, which no longer has all of its digits.
func expandExponent(text string) (string, error) {
	match := exponentPattern.FindStringSubmatch(text)
	if match == nil {
		return text, nil
	}
	fraction := match[2]
	exponent, err := strconv.Atoi(match[3])
	if err != nil || exponent > len(fraction) {
		return "", newAmbiguousValue("may have lost digits; widen the column and save again")
	}
	return strings.TrimSuffix(match[1]+fraction[:exponent]+"."+fraction[exponent:], "."), nil
}

// parseAmount returns the paise of an amount in rupees, such as "₹1,00,000/-" or "1.5 lakh".
func parseAmount(text string) (int64, error) {
	text = currencyPattern.ReplaceAllString(strings.TrimSuffix(foldNumber(text), " only"), "")
	if isBlank(text) {
		return 0, nil
	}
	text, err := expandExponent(text)
	if err != nil {
		return 0, err
	}
	match := amountPattern.FindStringSubmatch(text)
	if match == nil || len(text) > maxNumberSize || paiseByUnitName[match[2]] == 0 {
		return 0, newInvalidValue("is not an amount in rupees like 1,00,000")
	}
	digits, unitName := match[1], match[2]
	value, isNumber := new(big.Rat).SetString(strings.NewReplacer(",", "", " ", "").Replace(digits))
	if !isNumber || !groupedPattern.MatchString(digits) || (unitName == "" && dotGroupedPattern.MatchString(digits)) {
		return 0, newAmbiguousValue("has an unclear separator; write it like 1,00,000.50")
	}

	// A formula's result can have many decimals, so round it to the paisa.
	rounded := value.Mul(value, big.NewRat(paiseByUnitName[unitName], 1)).FloatString(0)
	paise, err := strconv.ParseInt(rounded, 10, 64)
	if err != nil || paise > tax.MaxTotalPaise {
		return 0, newInvalidValue("exceeds %d paise", tax.MaxTotalPaise)
	}
	return paise, nil
}

// parseBalance is parseAmount for a value that may also be negative, or a word such as "Paid".
func parseBalance(text string) (int64, error) {
	if slices.Contains(settledLabels, foldText(text)) {
		return 0, nil
	}
	magnitude, isNegative := strings.CutPrefix(text, "-")
	paise, err := parseAmount(magnitude)
	if isNegative {
		paise = -paise
	}
	return paise, err
}

// parsePhone returns the 10 digits of an Indian number.
func parsePhone(text string) (string, error) {
	text, err := expandExponent(strings.TrimSuffix(strings.TrimSuffix(foldNumber(text), ".00"), ".0"))
	if err != nil {
		return "", err
	}
	digits := nonDigitPattern.ReplaceAllString(text, "")
	match := phonePattern.FindStringSubmatch(digits)
	isForeign := strings.HasPrefix(text, "+") && !strings.HasPrefix(digits, "91")
	switch {
	case len(digits) >= 20:
		return "", newAmbiguousValue("holds more than one number")
	case match == nil || isForeign:
		return "", newInvalidValue("is not a 10-digit Indian number")
	}
	return match[1], nil
}

func parseGuestCount(text string) (int, error) {
	text = foldNumber(text)
	if rangePattern.MatchString(text) {
		return 0, newAmbiguousValue("is a range; write one number")
	}
	if match := guestsPattern.FindStringSubmatch(text); match != nil {
		count, err := strconv.Atoi(strings.ReplaceAll(match[1], ",", ""))
		if err == nil && count >= 1 && count <= maxGuestCount {
			return count, nil
		}
	}
	return 0, newInvalidValue("is not a whole number from 1 to %d", maxGuestCount)
}

func parseStatus(text string) (api.BookingStatus, error) {
	name := strings.Join(splitWords(text), " ")
	for status, names := range statusNames {
		if slices.Contains(names, name) {
			return status, nil
		}
	}
	return "", newAmbiguousValue("is not confirmed, tentative or cancelled")
}

func parseName(text string) (string, error) {
	if strings.Contains(text, "??") {
		return "", errLostCharacters
	}
	return parseText(strings.Join(strings.Fields(text), " "), maxNameLength)
}

func parseNote(text string) (string, error) {
	return parseText(text, maxNoteLength)
}

func parseText(text string, maxLength int) (string, error) {
	if utf8.RuneCountInString(text) > maxLength {
		return "", newInvalidValue("exceeds %d characters", maxLength)
	}
	if strings.ContainsFunc(text, func(character rune) bool { return unicode.IsControl(character) && !unicode.IsSpace(character) }) {
		return "", newInvalidValue("holds a control character")
	}
	return text, nil
}
