package importer

import "regexp"

var (
	lostRupeeSignPattern = regexp.MustCompile(`^\? *([\d-])`)
	lostWordPattern      = regexp.MustCompile(`(^|\s)\?{3,}(\s|$)`)

	// errLostCharacters reports text from a legacy code page, which has "?" for each character of an Indian script.
	errLostCharacters = newInvalidValue("has lost characters; save the file as CSV UTF-8 or .xlsx")
)

// trimLostRupeeSign removes the "?" of "? 5,000", which Excel's plain CSV writes in place of ₹.
func trimLostRupeeSign(text string) string {
	return lostRupeeSignPattern.ReplaceAllString(text, "$1")
}

// parseASCIINote accepts "confirmed??", and refuses a whole word of question marks.
func parseASCIINote(text string) (string, error) {
	if lostWordPattern.MatchString(text) {
		return "", errLostCharacters
	}
	return parseNote(text)
}
