package spreadsheet

import (
	"encoding/csv"
	"errors"
	"io"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	textunicode "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"toran/server/api"
	"toran/server/internal/apperror"
)

const maxLineBytes = 64 << 10

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

func readDelimitedText(content []byte) ([]Table, error) {
	text, _, err := transform.String(textunicode.BOMOverride(textunicode.UTF8.NewDecoder()), string(content))
	// The decoder turns each invalid sequence into utf8.RuneError.
	if err != nil || strings.ContainsRune(text, utf8.RuneError) || strings.ContainsRune(text, 0) {
		return nil, apperror.New(api.ErrorCodeFileEncoding, "the file is not Unicode text; save it as CSV UTF-8 or .xlsx")
	}
	text = lineEndingReplacer.Replace(text)
	for line := range strings.Lines(text) {
		if len(line) > maxLineBytes {
			return nil, apperror.New(api.ErrorCodeFileTooLarge, "a line must not exceed %d bytes", maxLineBytes)
		}
	}

	delimiter := selectDelimiter(text)
	table, err := readRecords(newRecordReader(text, delimiter, false))
	// Lazy quoting is the second attempt, because it lets an unclosed quote consume the later rows.
	if errors.Is(err, csv.ErrBareQuote) {
		table, err = readRecords(newRecordReader(text, delimiter, true))
	}
	if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
		return nil, apperror.New(api.ErrorCodeFileUnreadable, "line %d: %v", parseError.StartLine, parseError.Err)
	}
	table.IsASCIIText = !slices.ContainsFunc(content, func(value byte) bool { return value > unicode.MaxASCII })
	return []Table{table}, err
}

func newRecordReader(text string, delimiter rune, hasLazyQuotes bool) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = hasLazyQuotes
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// selectDelimiter returns the delimiter that yields the most fields with letters at the start of
// text. Counting occurrences would not work, because amounts such as 1,00,000 hold commas.
func selectDelimiter(text string) rune {
	sample := text[:min(len(text), maxLineBytes)]
	bestDelimiter, bestCount := ',', 0
	for _, delimiter := range ",;\t|" {
		fieldCount := 0
		reader := newRecordReader(sample, delimiter, true)
		for record, err := reader.Read(); err == nil; record, err = reader.Read() {
			for _, field := range record {
				if strings.ContainsFunc(field, unicode.IsLetter) {
					fieldCount++
				}
			}
		}
		if fieldCount > bestCount {
			bestDelimiter, bestCount = delimiter, fieldCount
		}
	}
	return bestDelimiter
}

func readRecords(reader *csv.Reader) (Table, error) {
	var table Table
	remaining, quotedLineBreakCount := newQuota(), 0
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return table, nil
		}
		if err != nil {
			return Table{}, err
		}
		lineNumber, _ := reader.FieldPos(0)
		row := Row{Number: lineNumber - quotedLineBreakCount, Cells: record, FieldCount: len(record)}
		for _, field := range record {
			quotedLineBreakCount += strings.Count(field, "\n")
		}
		if err := table.appendRow(row, remaining); err != nil {
			return Table{}, err
		}
	}
}
