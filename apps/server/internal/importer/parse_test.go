package importer_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/importer"
	"toran/server/internal/tax"
)

const (
	header        = "Date,Name,Phone,Total\n"
	balanceHeader = "Date,Name,Phone,Total,Advance,Balance,Status\n"
	validLine     = "12/02/2027,सुनीता,9000000011,5000\n"
)

func TestParseReadsRegisterWithTitleBlankRowsAndTotals(t *testing.T) {
	content, err := os.ReadFile("testdata/register.csv")
	require.NoError(t, err)

	actual := parseEntries(t, string(content))

	expected := []importer.Entry{
		{
			RowNumber: 5, Date: "2027-02-12", SlotNames: "Evening", CustomerName: "Kulkarni family", Phone: "9000000011",
			EventType: "Wedding", GuestCount: 450, Status: api.BookingStatusConfirmed,
			TotalPaise: 1_00_000_00, AdvancePaise: 35_000_00, Note: "Jain food",
		},
		{
			RowNumber: 7, Date: "2027-02-14", SlotNames: "Full day", CustomerName: "सुनीता देशपांडे", Phone: "9000000012",
			EventType: "साखरपुडा", GuestCount: 300, Status: api.BookingStatusConfirmed, TotalPaise: 1_50_000_00,
		},
	}
	assert.Equal(t, expected, actual)
}

func TestParseChecksBalanceAgainstTotalLessAdvance(t *testing.T) {
	cases := map[string]api.ImportProblemCode{
		"5000,2000,3000": "", "5000.40,2000,3000": "", "5000,2000,": "", "5000,5500,-500": "", "5000,5000,Paid": "",
		"5000,2000,0,Cancelled": "",
		"5000,2000,1000":        api.ImportProblemCodeBalanceMismatch,
		"5000,2000,Nil":         api.ImportProblemCodeBalanceMismatch,
		"5000,2000,soon":        api.ImportProblemCodeInvalidValue,
	}
	for amounts, expected := range cases {
		t.Run(amounts, func(t *testing.T) {
			var actual api.ImportProblemCode
			if problem := parseEntries(t, balanceHeader+"12/02/2027,Rao,9000000011,"+amounts)[0].Problem; problem != nil {
				actual = problem.Code
			}

			assert.Equal(t, expected, actual)
		})
	}
}

func TestParseDerivesMissingTotalFromBalance(t *testing.T) {
	actual := parseEntries(t, balanceHeader+"12/02/2027,Rao,9000000011,,2000,3000\n")[0]

	assert.EqualValues(t, 5_000_00, actual.TotalPaise)
}

func TestParseNamesFieldAndValueOfProblem(t *testing.T) {
	actual := parseEntries(t, header+"12/02/2027,Rao,9000000011,25.000\n")[0].Problem

	expected := &api.ImportProblem{
		Code: api.ImportProblemCodeAmbiguousValue, Field: new(api.ImportFieldTotal), Value: new("25.000"),
		Message: `total ("25.000") has an unclear separator; write it like 1,00,000.50`,
	}
	assert.Equal(t, expected, actual)
}

func TestParseReportsUnquotedCommasInAmount(t *testing.T) {
	actual := parseEntries(t, header+"12/02/2027,Rao,9000000011,1,00,000\n")[0].Problem

	require.NotNil(t, actual)
	assert.Equal(t, api.ImportProblemCodeTooManyValues, actual.Code)
}

func TestParseKeepsCustomerWhoseNameContainsTotal(t *testing.T) {
	actual := parseEntries(t, header+"12/02/2027,Total Gas,,5000\n")

	assert.Len(t, actual, 1)
}

// FuzzParse checks that any input gives either a client error or entries that are valid or marked.
func FuzzParse(f *testing.F) {
	register, err := os.ReadFile("testdata/register.csv")
	require.NoError(f, err)
	f.Add(register)
	f.Add([]byte(header + validLine))
	f.Add([]byte(balanceHeader + "12/02/2027,Rao,9000000011,,2000,3000\n"))
	f.Add([]byte(buildWorkbook(f, "Bookings")))

	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := importer.Parse(content, nil)

		require.NotEqual(t, api.ErrorCodeInternal, apperror.GetCode(err))
		for _, entry := range file.Entries {
			if entry.Problem == nil {
				require.Regexp(t, `^20\d\d-\d\d-\d\d \d{10}$`, entry.Date+" "+entry.Phone)
				require.NotEmpty(t, entry.CustomerName)
				require.GreaterOrEqual(t, min(entry.TotalPaise, entry.AdvancePaise), int64(0))
				require.LessOrEqual(t, max(entry.TotalPaise, entry.AdvancePaise), int64(tax.MaxTotalPaise))
			}
		}
	})
}
