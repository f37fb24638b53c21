// Package model defines the GORM models. JSON names equal those of the OpenAPI schemas.
package model

import (
	"database/sql/driver"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Synced holds the columns that every synced record has. Package sync maintains all but ID.
type Synced struct {
	AccountID uuid.UUID `json:"accountId" gorm:"primaryKey"`
	ID        uuid.UUID `json:"id" gorm:"primaryKey"`
	// Version is the account version of the transaction that last wrote the record.
	Version   int64     `json:"-"`
	UpdatedAt time.Time `json:"updatedAt" gorm:"autoUpdateTime:false"`
	// DeletedAt marks a tombstone, which GORM leaves out of queries.
	DeletedAt gorm.DeletedAt `json:"-"`
	// FieldTimes maps a field to the Unix milliseconds of its last write. It is nil until the first update.
	FieldTimes map[string]int64 `json:"-" gorm:"serializer:json"`
}

// Record is a pointer to a model that embeds Synced.
type Record interface {
	GetSynced() *Synced
}

// GetSynced implements Record.
func (s *Synced) GetSynced() *Synced { return s }

// IsDeleted reports whether the record is a tombstone.
func (s *Synced) IsDeleted() bool { return s.DeletedAt.Valid }

// IndexByID returns records keyed by their ids.
func IndexByID[T Record](records []T) map[uuid.UUID]T {
	index := make(map[uuid.UUID]T, len(records))
	for _, record := range records {
		index[record.GetSynced().ID] = record
	}
	return index
}

// DeriveID returns the UUIDv5 id of the record named name that exists once for sourceID.
func DeriveID(sourceID uuid.UUID, name string) uuid.UUID {
	return uuid.NewSHA1(sourceID, []byte(name))
}

// Date is a calendar date as YYYY-MM-DD, so that comparing two of them compares the days.
type Date string

// Scan implements sql.Scanner for a date column.
func (d *Date) Scan(source any) error {
	instant, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan date: unexpected source type %T", source)
	}
	*d = Date(instant.Format(time.DateOnly))
	return nil
}

// IDs is the value of a uuid[] column.
type IDs []uuid.UUID

// Scan implements sql.Scanner for the text form of a uuid[] column.
func (ids *IDs) Scan(source any) error {
	literal, ok := source.(string)
	if !ok {
		return fmt.Errorf("scan uuid array: unexpected source type %T", source)
	}
	*ids = IDs{}
	for element := range strings.FieldsFuncSeq(strings.Trim(literal, "{}"), func(r rune) bool { return r == ',' }) {
		id, err := uuid.Parse(element)
		if err != nil {
			return fmt.Errorf("scan uuid array: %w", err)
		}
		*ids = append(*ids, id)
	}
	return nil
}

// Value implements driver.Valuer.
func (ids IDs) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}", nil
}
