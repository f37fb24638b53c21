package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/importer"
)

const byteOrderMark = "\ufeff"

// parseRow parses a file with one booking. A prefix outside ASCII marks the file as Unicode.
func parseRow(t *testing.T, prefix, advance, note string) importer.Entry {
	t.Helper()
	entries := parseEntries(t, prefix+"Date,Name,Phone,Advance,Notes\n12/02/2027,Asha,9000000011,"+advance+","+note+"\n")
	require.Len(t, entries, 1)
	return entries[0]
}

func TestParseReadsLostRupeeSignInASCIIText(t *testing.T) {
	for text, expectedPaise := range map[string]int64{`"? 1,00,000.00"`: 1_00_000_00, "?5000": 5_000_00, "? -": 0} {
		actual := parseRow(t, "", text, "")

		assert.Nil(t, actual.Problem, text)
		assert.Equal(t, expectedPaise, actual.AdvancePaise, text)
	}
}

func TestParseRefusesQuestionMarkBeforeAmountInUnicodeText(t *testing.T) {
	actual := parseRow(t, byteOrderMark, "? 5000", "")

	require.NotNil(t, actual.Problem)
	assert.Equal(t, new(api.ImportFieldAdvance), actual.Problem.Field)
}

func TestParseRefusesLostWordInASCIINote(t *testing.T) {
	actual := parseRow(t, "", "", "40 ??? ????")

	require.NotNil(t, actual.Problem)
	assert.Equal(t, new(api.ImportFieldNote), actual.Problem.Field)
}

func TestParseKeepsQuestionInASCIINote(t *testing.T) {
	assert.Equal(t, "DJ confirmed???", parseRow(t, "", "", "DJ confirmed???").Note)
}

func TestParseKeepsQuestionMarksInUnicodeNote(t *testing.T) {
	assert.Equal(t, "DJ ???", parseRow(t, byteOrderMark, "", "DJ ???").Note)
}
