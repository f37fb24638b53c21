package export

// column is a heading of the GSTR-1 workbook.
type column string

const (
	columnRecipientGstin   column = "GSTIN/UIN of Recipient"
	columnReceiverName     column = "Receiver Name"
	columnInvoiceNumber    column = "Invoice Number"
	columnInvoiceDate      column = "Invoice date"
	columnInvoiceValue     column = "Invoice Value"
	columnInvoiceType      column = "Invoice Type"
	columnPlaceOfSupply    column = "Place Of Supply"
	columnReverseCharge    column = "Reverse Charge"
	columnApplicableRate   column = "Applicable % of Tax Rate"
	columnECommerceGstin   column = "E-Commerce GSTIN"
	columnRate             column = "Rate"
	columnTaxableValue     column = "Taxable Value"
	columnCess             column = "Cess Amount"
	columnType             column = "Type"
	columnUnregisteredType column = "UR Type"
	columnNoteNumber       column = "Note Number"
	columnNoteDate         column = "Note Date"
	columnNoteType         column = "Note Type"
	columnNoteSupplyType   column = "Note Supply Type"
	columnNoteValue        column = "Note Value"
	columnAdvanceReceived  column = "Gross Advance Received"
	columnAdvanceAdjusted  column = "Gross Advance Adjusted"
	columnHsn              column = "HSN"
	columnDescription      column = "Description"
	columnUqc              column = "UQC"
	columnTotalQuantity    column = "Total Quantity"
	columnTotalValue       column = "Total Value"
	columnIgst             column = "Integrated Tax Amount"
	columnCgst             column = "Central Tax Amount"
	columnSgst             column = "State/UT Tax Amount"
	columnDocumentNature   column = "Nature of Document"
	columnFirstNumber      column = "Sr. No. From"
	columnLastNumber       column = "Sr. No. To"
	columnDocumentCount    column = "Total Number"
	columnCancelledCount   column = "Cancelled"
)

const (
	sheetB2B             = "b2b,sez,de"
	sheetB2CLarge        = "b2cl"
	sheetB2CSmall        = "b2cs"
	sheetNotesB2B        = "cdnr"
	sheetNotesB2CLarge   = "cdnur"
	sheetAdvanceReceived = "at"
	sheetAdvanceAdjusted = "atadj"
	sheetHsnB2B          = "hsn(b2b)"
	sheetHsnB2C          = "hsn(b2c)"
	sheetDocuments       = "docs"
)

var hsnColumns = []column{
	columnHsn, columnDescription, columnUqc, columnTotalQuantity, columnTotalValue, columnRate, columnTaxableValue,
	columnIgst, columnCgst, columnSgst, columnCess,
}

// gstr1Layouts alone fixes the order of the sheets and of their columns.
var gstr1Layouts = []struct {
	sheetName string
	columns   []column
}{
	{sheetB2B, []column{
		columnRecipientGstin, columnReceiverName, columnInvoiceNumber, columnInvoiceDate, columnInvoiceValue,
		columnPlaceOfSupply, columnReverseCharge, columnApplicableRate, columnInvoiceType, columnECommerceGstin,
		columnRate, columnTaxableValue, columnCess,
	}},
	{sheetB2CLarge, []column{
		columnInvoiceNumber, columnInvoiceDate, columnInvoiceValue, columnPlaceOfSupply, columnApplicableRate,
		columnRate, columnTaxableValue, columnCess, columnECommerceGstin,
	}},
	{sheetB2CSmall, []column{
		columnType, columnPlaceOfSupply, columnApplicableRate, columnRate, columnTaxableValue, columnCess, columnECommerceGstin,
	}},
	{sheetNotesB2B, []column{
		columnRecipientGstin, columnReceiverName, columnNoteNumber, columnNoteDate, columnNoteType, columnPlaceOfSupply,
		columnReverseCharge, columnNoteSupplyType, columnNoteValue, columnApplicableRate, columnRate, columnTaxableValue, columnCess,
	}},
	{sheetNotesB2CLarge, []column{
		columnUnregisteredType, columnNoteNumber, columnNoteDate, columnNoteType, columnPlaceOfSupply, columnNoteValue,
		columnApplicableRate, columnRate, columnTaxableValue, columnCess,
	}},
	{sheetAdvanceReceived, []column{columnPlaceOfSupply, columnApplicableRate, columnRate, columnAdvanceReceived, columnCess}},
	{sheetAdvanceAdjusted, []column{columnPlaceOfSupply, columnApplicableRate, columnRate, columnAdvanceAdjusted, columnCess}},
	{sheetHsnB2B, hsnColumns},
	{sheetHsnB2C, hsnColumns},
	{sheetDocuments, []column{columnDocumentNature, columnFirstNumber, columnLastNumber, columnDocumentCount, columnCancelledCount}},
}

// constantCells holds the columns that have the same value in every row.
var constantCells = returnRow{
	columnReverseCharge: "N", columnInvoiceType: "Regular B2B", columnNoteSupplyType: "Regular B2B", columnType: "OE",
	columnNoteType: "C", columnUnregisteredType: "B2CL", columnUqc: "NA", columnTotalQuantity: 0, columnCess: 0,
}

var stateNames = map[string]string{
	"01": "Jammu & Kashmir", "02": "Himachal Pradesh", "03": "Punjab", "04": "Chandigarh", "05": "Uttarakhand",
	"06": "Haryana", "07": "Delhi", "08": "Rajasthan", "09": "Uttar Pradesh", "10": "Bihar", "11": "Sikkim",
	"12": "Arunachal Pradesh", "13": "Nagaland", "14": "Manipur", "15": "Mizoram", "16": "Tripura", "17": "Meghalaya",
	"18": "Assam", "19": "West Bengal", "20": "Jharkhand", "21": "Odisha", "22": "Chhattisgarh", "23": "Madhya Pradesh",
	"24": "Gujarat", "26": "Dadra & Nagar Haveli & Daman & Diu", "27": "Maharashtra", "29": "Karnataka", "30": "Goa",
	"31": "Lakshadweep", "32": "Kerala", "33": "Tamil Nadu", "34": "Puducherry", "35": "Andaman & Nicobar Islands",
	"36": "Telangana", "37": "Andhra Pradesh", "38": "Ladakh",
}

func formatPlaceOfSupply(stateCode string) string {
	return stateCode + "-" + stateNames[stateCode]
}
