package spreadsheet

import (
	"archive/zip"
	"encoding/xml"
	"errors"
	"io"
	"slices"
	"strconv"
	"strings"
)

// sharedStringUse holds the length and the number of referring cells of each shared string, by index.
type sharedStringUse struct {
	byteCounts, cellCounts map[int]int
}

// checkExpansion refuses a workbook that would not fit MaxExpandedBytes, before excelize loads it.
// excelize copies a shared string for each cell that refers to it, so a small file can fill the
// memory within a single row.
func checkExpansion(archive *zip.Reader) error {
	// archive/zip enforces the sizes in the archive's directory on read.
	remainingBytes := uint64(MaxExpandedBytes)
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingBytes {
			return errExpansionLimit
		}
		remainingBytes -= entry.UncompressedSize64
	}

	use := sharedStringUse{byteCounts: map[int]int{}, cellCounts: map[int]int{}}
	for _, entry := range archive.File {
		if err := use.scanEntry(entry); err != nil {
			return err
		}
	}
	textByteCount := 0
	for index, cellCount := range use.cellCounts {
		textByteCount += cellCount * use.byteCounts[index]
	}
	if textByteCount > MaxExpandedBytes {
		return errExpansionLimit
	}
	return nil
}

// scanEntry reads up to the entry's first XML error, which is as far as excelize can read it. An
// entry that is not XML, such as a logo, ends at once.
func (u sharedStringUse) scanEntry(entry *zip.File) (err error) {
	reader, err := entry.Open()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, reader.Close()) }()

	decoder := xml.NewDecoder(reader)
	decoder.CharsetReader = func(_ string, input io.Reader) (io.Reader, error) { return input, nil }
	stringIndex, isSharedCell, elementName := -1, false, ""
	for token, tokenErr := decoder.RawToken(); tokenErr == nil; token, tokenErr = decoder.RawToken() {
		switch token := token.(type) {
		case xml.StartElement:
			elementName = token.Name.Local
			switch elementName {
			case "si":
				stringIndex++
			case "c":
				isSharedCell = slices.ContainsFunc(token.Attr, func(attribute xml.Attr) bool {
					return attribute.Name.Local == "t" && attribute.Value == "s"
				})
			}
		case xml.EndElement:
			elementName = ""
		case xml.CharData:
			if elementName == "t" && stringIndex >= 0 {
				u.byteCounts[stringIndex] += len(token)
			} else if elementName == "v" && isSharedCell {
				index, err := strconv.Atoi(strings.TrimSpace(string(token)))
				if err != nil {
					return err
				}
				u.cellCounts[index]++
			}
		}
	}
	return nil
}
