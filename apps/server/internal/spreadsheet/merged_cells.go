package spreadsheet

import (
	"archive/zip"
	"cmp"
	"encoding/xml"
	"errors"
	"path"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
)

// mergedCellBytes is the size of an element of Row.MergedColumnIndexes.
const mergedCellBytes = 8

type mergedRange struct {
	Reference string `xml:"ref,attr"`
}

// listMergedRanges returns the merged ranges of each worksheet, by name. excelize's GetMergeCells
// is no substitute: it allocates every cell up to the last one that has a format.
func listMergedRanges(archive *zip.Reader) (map[string][]mergedRange, error) {
	var workbook struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
	}
	var relationships struct {
		Items []struct {
			ID     string `xml:"Id,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	err := errors.Join(
		decodeEntry(archive, "xl/workbook.xml", &workbook),
		decodeEntry(archive, "xl/_rels/workbook.xml.rels", &relationships),
	)
	if err != nil {
		return nil, err
	}
	sheetNames := map[string]string{}
	for _, sheet := range workbook.Sheets {
		sheetNames[sheet.RelationshipID] = sheet.Name
	}
	sheetNamesByEntry := map[string]string{}
	for _, relationship := range relationships.Items {
		if sheetName, isSheet := sheetNames[relationship.ID]; isSheet {
			sheetNamesByEntry[path.Join("xl", strings.TrimPrefix(relationship.Target, "/xl/"))] = sheetName
		}
	}

	ranges := map[string][]mergedRange{}
	for entryName, sheetName := range sheetNamesByEntry {
		var worksheet struct {
			Ranges []mergedRange `xml:"mergeCells>mergeCell"`
		}
		if err := decodeEntry(archive, entryName, &worksheet); err != nil {
			return nil, err
		}
		ranges[sheetName] = worksheet.Ranges
	}
	return ranges, nil
}

func decodeEntry(archive *zip.Reader, name string, target any) error {
	entry, err := archive.Open(name)
	if err != nil {
		return err
	}
	return errors.Join(xml.NewDecoder(entry).Decode(target), entry.Close())
}

// fillMergedCells copies the value of each merged range into its other rows, in its first column.
func (t *Table) fillMergedCells(ranges []mergedRange, remaining *quota) error {
	for _, merged := range ranges {
		firstCell, lastCell, _ := strings.Cut(merged.Reference, ":")
		columnNumber, firstRowNumber, firstErr := excelize.CellNameToCoordinates(firstCell)
		_, lastRowNumber, lastErr := excelize.CellNameToCoordinates(cmp.Or(lastCell, firstCell))
		if err := errors.Join(firstErr, lastErr); err != nil {
			return err
		}
		if err := t.fillColumn(columnNumber-1, firstRowNumber, lastRowNumber, remaining); err != nil {
			return err
		}
	}
	return nil
}

func (t *Table) fillColumn(columnIndex, firstRowNumber, lastRowNumber int, remaining *quota) error {
	firstIndex, isFound := slices.BinarySearchFunc(t.Rows, firstRowNumber, func(row Row, number int) int {
		return cmp.Compare(row.Number, number)
	})
	if !isFound || t.Rows[firstIndex].GetCell(columnIndex) == "" {
		return nil
	}
	value := t.Rows[firstIndex].Cells[columnIndex]
	for index := firstIndex + 1; index < len(t.Rows) && t.Rows[index].Number <= lastRowNumber; index++ {
		row := &t.Rows[index]
		if remaining.byteCount -= len(value) + columnIndex + mergedCellBytes; remaining.byteCount < 0 {
			return errExpansionLimit
		}
		row.Cells = append(row.Cells, make([]string, max(columnIndex+1-len(row.Cells), 0))...)
		row.Cells[columnIndex] = value
		row.MergedColumnIndexes = append(row.MergedColumnIndexes, columnIndex)
	}
	return nil
}
