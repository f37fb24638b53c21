package importer

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"toran/server/api"
)

const minAbbreviationLength = 3

var (
	fullDayNames = []string{"full day", "fullday", "full", "whole day", "all day", "both", "पूरा दिन", "पूर्ण दिवस"}
	slotAliases  = map[string]string{
		"सुबह": "morning", "सकाळ": "morning", "शाम": "evening", "संध्याकाळ": "evening",
	}
	// slotSuffixPattern matches what follows the name in "Evening (7-11)" or "Evening slot".
	slotSuffixPattern    = regexp.MustCompile(`( slot| session| shift)?( ?\([^)]*\))?$`)
	slotSeparatorPattern = regexp.MustCompile(` ?([,+&/;]| and ) ?`)

	errUnknownSlot = &valueError{code: api.ImportProblemCodeUnknownSlot, reason: "is not a slot of the venue"}
)

// labelledID is a slot or venue, with its label in the form that foldText returns.
type labelledID struct {
	id    uuid.UUID
	label string
}

// matchSlots returns the ids of the slots that text names, in the order of slots.
func matchSlots(text string, slots []labelledID) ([]uuid.UUID, error) {
	text = foldText(text)
	if text == "" && len(slots) > 1 {
		return nil, errMissingValue
	}
	names := slotSeparatorPattern.Split(text, -1)
	if slices.ContainsFunc(slots, func(slot labelledID) bool { return slot.label == text }) {
		names = []string{text}
	} else if text == "" || slices.Contains(fullDayNames, strings.Join(splitWords(text), " ")) {
		names = nil
	}

	isNamed := map[uuid.UUID]bool{}
	for _, name := range names {
		id, err := matchLabel(name, slots, errUnknownSlot)
		if err != nil {
			baseName := slotSuffixPattern.ReplaceAllString(name, "")
			id, err = matchLabel(cmp.Or(slotAliases[baseName], baseName), slots, errUnknownSlot)
		}
		if err != nil {
			return nil, err
		}
		isNamed[id] = true
	}
	var ids []uuid.UUID
	for _, slot := range slots {
		if names == nil || isNamed[slot.id] {
			ids = append(ids, slot.id)
		}
	}
	if len(ids) == 0 {
		return nil, errUnknownSlot
	}
	return ids, nil
}

// matchLabel accepts a label, or an abbreviation such as "Eve." that fits only one candidate.
func matchLabel(name string, candidates []labelledID, errUnknown error) (uuid.UUID, error) {
	abbreviation := strings.TrimSuffix(name, ".")
	var exactIDs, abbreviatedIDs []uuid.UUID
	for _, candidate := range candidates {
		if candidate.label == name {
			exactIDs = append(exactIDs, candidate.id)
		} else if len(abbreviation) >= minAbbreviationLength && strings.HasPrefix(candidate.label, abbreviation) {
			abbreviatedIDs = append(abbreviatedIDs, candidate.id)
		}
	}
	ids := exactIDs
	if len(ids) == 0 {
		ids = abbreviatedIDs
	}
	switch len(ids) {
	case 0:
		return uuid.Nil, errUnknown
	case 1:
		return ids[0], nil
	default:
		return uuid.Nil, newAmbiguousValue("fits more than one name")
	}
}
