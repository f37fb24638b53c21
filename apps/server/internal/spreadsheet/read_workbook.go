package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"regexp"
	"strconv"

	"github.com/xuri/excelize/v2"

	"toran/server/api"
	"toran/server/internal/apperror"
)

var exponentPattern = regexp.MustCompile(`^-?\d(\.\d+)?E[+-]?\d{1,2}$`)

func readWorkbook(content []byte) ([]Table, error) {
	tables, err := readWorksheets(content)
	if _, isAppError := apperror.From(err); err != nil && !isAppError {
		return nil, apperror.New(api.ErrorCodeFileUnreadable, "the file is not a readable .xlsx workbook: %v", err)
	}
	return tables, err
}

func readWorksheets(content []byte) (tables []Table, err error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, err
	}
	if err := checkExpansion(archive); err != nil {
		return nil, err
	}
	mergedRanges, err := listMergedRanges(archive)
	if err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{RawCellValue: true})
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()

	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return nil, err
	}
	remaining := newQuota()
	for _, sheetName := range workbook.GetSheetList() {
		isVisible, err := workbook.GetSheetVisible(sheetName)
		if err != nil {
			return nil, err
		}
		if !isVisible {
			continue
		}
		table := Table{SheetName: sheetName, IsDate1904: properties.Date1904 != nil && *properties.Date1904}
		if err := readWorksheetRows(workbook, &table, remaining); err != nil {
			return nil, err
		}
		if err := table.fillMergedCells(mergedRanges[sheetName], remaining); err != nil {
			return nil, err
		}
		tables = append(tables, table)
	}
	return tables, nil
}

func readWorksheetRows(workbook *excelize.File, table *Table, remaining *quota) (err error) {
	rows, err := workbook.Rows(table.SheetName)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	for rowNumber := 1; rows.Next(); rowNumber++ {
		cells, err := rows.Columns()
		if err != nil {
			return err
		}
		for index, cell := range cells {
			cells[index] = expandExponent(cell)
		}
		if err := table.appendRow(Row{Number: rowNumber, Cells: cells}, remaining); err != nil {
			return err
		}
	}
	return rows.Error()
}

// expandExponent rewrites a stored number such as 1.18E+05 in decimal notation.
func expandExponent(cell string) string {
	if !exponentPattern.MatchString(cell) {
		return cell
	}
	number, err := strconv.ParseFloat(cell, 64)
	if err != nil {
		return cell
	}
	return strconv.FormatFloat(number, 'f', -1, 64)
}
