package spreadsheet

import (
	"errors"
	"fmt"
	"time"

	"github.com/xuri/excelize/v2"
)

const (
	minColumnWidth = 16
	columnPadding  = 3
	// twoDecimalsFormatID is Excel's built-in number format 0.00.
	twoDecimalsFormatID = 2
)

// Paise is a cell value that is written as rupees with two decimals.
type Paise int64

// Date is a YYYY-MM-DD cell value that is written as a date.
type Date string

// Sheet is one worksheet to write.
type Sheet struct {
	Name string
	// Preamble is written above the header, from row 1.
	Preamble [][]any
	Headings []string
	// Rows holds strings, numbers, booleans, Paise and Dates. A string is always stored
	// as text, never as a formula.
	Rows [][]any
}

type cellStyles struct {
	heading, money, date int
}

// Write returns an .xlsx workbook with one worksheet for each of sheets.
func Write(sheets []Sheet) (content []byte, err error) {
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()

	styles, err := createStyles(workbook)
	if err != nil {
		return nil, fmt.Errorf("create styles: %w", err)
	}
	if err := workbook.SetSheetName(workbook.GetSheetName(0), sheets[0].Name); err != nil {
		return nil, fmt.Errorf("rename the default sheet: %w", err)
	}
	for _, sheet := range sheets {
		if err := writeSheet(workbook, sheet, styles); err != nil {
			return nil, fmt.Errorf("write sheet %s: %w", sheet.Name, err)
		}
	}
	buffer, err := workbook.WriteToBuffer()
	if err != nil {
		return nil, fmt.Errorf("write workbook: %w", err)
	}
	return buffer.Bytes(), nil
}

func createStyles(workbook *excelize.File) (cellStyles, error) {
	heading, headingErr := workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	money, moneyErr := workbook.NewStyle(&excelize.Style{NumFmt: twoDecimalsFormatID})
	date, dateErr := workbook.NewStyle(&excelize.Style{CustomNumFmt: new("dd-mmm-yyyy")})
	return cellStyles{heading: heading, money: money, date: date}, errors.Join(headingErr, moneyErr, dateErr)
}

func writeSheet(workbook *excelize.File, sheet Sheet, styles cellStyles) error {
	if _, err := workbook.NewSheet(sheet.Name); err != nil {
		return err
	}
	stream, err := workbook.NewStreamWriter(sheet.Name)
	if err != nil {
		return err
	}
	header := make([]any, len(sheet.Headings))
	for index, heading := range sheet.Headings {
		header[index] = excelize.Cell{StyleID: styles.heading, Value: heading}
		if err := stream.SetColWidth(index+1, index+1, float64(max(len(heading)+columnPadding, minColumnWidth))); err != nil {
			return err
		}
	}

	rowNumber := 0
	for _, rows := range [][][]any{sheet.Preamble, {header}, sheet.Rows} {
		for _, row := range rows {
			rowNumber++
			cells, err := styles.convertRow(row)
			if err != nil {
				return err
			}
			if err := stream.SetRow(fmt.Sprintf("A%d", rowNumber), cells); err != nil {
				return err
			}
		}
	}
	return stream.Flush()
}

func (s cellStyles) convertRow(row []any) ([]any, error) {
	cells := make([]any, len(row))
	for index, value := range row {
		switch value := value.(type) {
		case Paise:
			cells[index] = excelize.Cell{StyleID: s.money, Value: float64(value) / 100}
		case Date:
			date, err := time.Parse(time.DateOnly, string(value))
			if err != nil {
				return nil, err
			}
			cells[index] = excelize.Cell{StyleID: s.date, Value: date}
		default:
			cells[index] = value
		}
	}
	return cells, nil
}
