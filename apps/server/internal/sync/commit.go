package sync

import (
	"fmt"
	"reflect"
	"slices"
	"strings"

	"toran/server/internal/model"
)

var historyTable = newTable(reflect.TypeFor[model.BookingHistory]())

// writeStatement writes the rows of several tables in one round trip. Each table's rows are one JSON
// parameter, so the statement's text, and so its plan, does not depend on their number.
type writeStatement struct {
	inserts   []string
	arguments []any
}

// writeRows stores the finished mutations.
func (tx *Tx) writeRows() error {
	var statement writeStatement
	for _, cache := range tx.listUsedCaches() {
		// The updates go first, because one may free a unique key that an insert takes.
		updated, inserted := cache.takeChangedRecords()
		if err := statement.add(cache.table, append(updated, inserted...), len(updated) > 0); err != nil {
			return err
		}
	}
	if err := statement.add(historyTable, tx.historyRows, false); err != nil {
		return err
	}
	if err := tx.db.Exec("WITH "+strings.Join(statement.inserts, ", ")+" SELECT", statement.arguments...).Error; err != nil {
		return fmt.Errorf("write records: %w", err)
	}
	return tx.resetMembers()
}

func (tx *Tx) resetMembers() error {
	for _, move := range slices.Compact(tx.moves) {
		err := tx.db.Exec(`UPDATE members SET reset_version = ?
			WHERE account_id = ? AND role <> 'owner' AND (? = ANY (venue_ids)) <> (? = ANY (venue_ids))`,
			tx.version, tx.Actor.AccountID, move.from, move.to).Error
		if err != nil {
			return fmt.Errorf("reset members: %w", err)
		}
	}
	return nil
}

// takeChangedRecords returns each changed record once, and marks it as stored.
func (c *cache) takeChangedRecords() (updated, inserted []any) {
	for _, revision := range c.revisions {
		changed := c.entries[revision.GetSynced().ID]
		switch changed.stored {
		case changed.record:
		case nil:
			inserted = append(inserted, changed.record)
		default:
			updated = append(updated, changed.record)
		}
		changed.stored = changed.record
	}
	return updated, inserted
}

func (s *writeStatement) add(target *table, records []any, hasUpdates bool) error {
	if len(records) == 0 {
		return nil
	}
	rows, err := target.encodeRows(records)
	if err != nil {
		return fmt.Errorf("encode %s: %w", target.tableName, err)
	}
	insert := fmt.Sprintf("INSERT INTO %[1]s (%[2]s) SELECT %[2]s FROM json_populate_recordset(NULL::%[1]s, ?)",
		target.tableName, target.columnList)
	if hasUpdates {
		insert += " ON CONFLICT (account_id, id) DO UPDATE SET " + target.buildAssignments()
	}
	s.inserts = append(s.inserts, "written_"+target.tableName+" AS ("+insert+")")
	s.arguments = append(s.arguments, rows)
	return nil
}

func (t *table) buildAssignments() string {
	var assignments []string
	for _, column := range t.columns {
		if column.name != "accountId" && column.name != "id" {
			assignments = append(assignments, column.column+" = excluded."+column.column)
		}
	}
	return strings.Join(assignments, ", ")
}
