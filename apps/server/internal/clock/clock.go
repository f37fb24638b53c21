// Package clock provides the injected time source and calendar arithmetic in Indian time.
package clock

import (
	"fmt"
	"time"
)

// India is Indian Standard Time, which has no daylight saving.
var India = time.FixedZone("IST", 5*60*60+30*60)

// Clock is a source of the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the current time in UTC, at PostgreSQL's microsecond precision.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// GetToday returns the current date in India as YYYY-MM-DD.
func GetToday(source Clock) string {
	return FormatDate(source.Now())
}

// FormatDate returns the date in India at instant as YYYY-MM-DD.
func FormatDate(instant time.Time) string {
	return instant.In(India).Format(time.DateOnly)
}

// ParseDate returns the instant at which a YYYY-MM-DD date starts in India.
func ParseDate(date string) (time.Time, error) {
	instant, err := time.ParseInLocation(time.DateOnly, date, India)
	if err != nil {
		return time.Time{}, fmt.Errorf("parse date: %w", err)
	}
	return instant, nil
}

// GetFinancialYear returns the calendar year in which the financial year (April to March) of instant starts.
func GetFinancialYear(instant time.Time) int {
	local := instant.In(India)
	if local.Month() < time.April {
		return local.Year() - 1
	}
	return local.Year()
}

// FormatFinancialYear returns "26-27" for a startYear of 2026.
func FormatFinancialYear(startYear int) string {
	return fmt.Sprintf("%02d-%02d", startYear%100, (startYear+1)%100)
}
