package importer

import (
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
	slotSeparatorPattern = regexp.MustCompile(` ?([,+&/;]| and ) ?`)

	errUnknownSlot = &valueError{code: api.ImportProblemCodeUnknownSlot, reason: "is not a slot of the venue"}
)

// slotLabel is an active slot, with its label in the form that foldText returns.
type slotLabel struct {
	id    uuid.UUID
	label string
}

// matchSlots returns the ids of the slots that text names, in the order of slots.
func matchSlots(text string, slots []slotLabel) ([]uuid.UUID, error) {
	text = foldText(text)
	if text == "" && len(slots) > 1 {
		return nil, errMissingValue
	}
	names := slotSeparatorPattern.Split(text, -1)
	if slices.ContainsFunc(slots, func(slot slotLabel) bool { return slot.label == text }) {
		names = []string{text}
	} else if text == "" || slices.Contains(fullDayNames, strings.Join(splitWords(text), " ")) {
		names = nil
	}

	isNamed := map[uuid.UUID]bool{}
	for _, name := range names {
		id, err := matchSlot(name, slots)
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

// matchSlot accepts a label, or an abbreviation such as "Eve." that fits only one.
func matchSlot(name string, slots []slotLabel) (uuid.UUID, error) {
	abbreviation := strings.TrimSuffix(name, ".")
	var candidateIDs []uuid.UUID
	for _, slot := range slots {
		if slot.label == name || slot.label == slotAliases[name] {
			return slot.id, nil
		}
		if len(abbreviation) >= minAbbreviationLength && strings.HasPrefix(slot.label, abbreviation) {
			candidateIDs = append(candidateIDs, slot.id)
		}
	}
	switch len(candidateIDs) {
	case 0:
		return uuid.Nil, errUnknownSlot
	case 1:
		return candidateIDs[0], nil
	default:
		return uuid.Nil, newAmbiguousValue("fits more than one slot")
	}
}
