package sync

import (
	"context"
	"fmt"
	"math/bits"
	"slices"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5"
)

const (
	// Each row count is a prepared statement of its own, so above exactRowCount only powers of two are used.
	exactRowCount = 16
	maxRowCount   = 128

	recordMutationsSQL = `INSERT INTO applied_mutations (account_id, id) SELECT $1, unnest($2::uuid[])`
	resetMembersSQL    = `UPDATE members SET reset_version = $2
		WHERE account_id = $1 AND role <> 'owner' AND ($3 = ANY (venue_ids)) <> ($4 = ANY (venue_ids))`
)

// commit writes the finished mutations in one round trip. Without any write it leaves the version as it was.
func (tx *Tx) commit() error {
	batch, accountID := &pgx.Batch{}, toArgument(tx.Actor.AccountID)
	for _, cache := range tx.caches {
		if cache != nil {
			cache.queueWrites(batch)
		}
	}
	queueInserts(batch, "booking_history", historyColumns, "", tx.historyRows)
	if len(tx.appliedMutationIDs) > 0 {
		batch.Queue(recordMutationsSQL, accountID, toArguments(tx.appliedMutationIDs))
	}
	for _, move := range slices.Compact(tx.moves) {
		batch.Queue(resetMembersSQL, accountID, tx.version, toArgument(move.from), toArgument(move.to))
	}
	if batch.Len() == 0 {
		tx.version--
		return nil
	}
	batch.Queue("COMMIT")
	// A client that disconnects now must not leave a committed version unannounced.
	if err := tx.connection.send(context.WithoutCancel(tx.ctx), batch); err != nil {
		return fmt.Errorf("write records: %w", err)
	}
	tx.engine.notifier.PublishVersion(tx.Actor.AccountID, tx.version)
	return nil
}

// queueWrites queues the updates before the inserts, because an update may free a unique key.
func (c *cache) queueWrites(batch *pgx.Batch) {
	var updatedRows, insertedRows [][]any
	// The first revision of each record gives the order, so that a parent precedes its children.
	for _, revision := range c.revisions {
		written := c.entries[revision.GetSynced().ID]
		if written.record == written.stored {
			continue
		}
		row := make([]any, len(c.columns))
		for index, column := range c.columns {
			row[index] = column.getArgument(written.record)
		}
		if written.stored == nil {
			insertedRows = append(insertedRows, row)
		} else {
			updatedRows = append(updatedRows, row)
		}
		written.stored = written.record
	}
	if len(updatedRows) > 0 {
		queueInserts(batch, c.tableName, c.columnList, c.buildUpsertClause(), updatedRows)
	}
	queueInserts(batch, c.tableName, c.columnList, "", insertedRows)
}

func (t *table) buildUpsertClause() string {
	var assignments []string
	for _, column := range t.columns {
		if column.name != "accountId" && column.name != "id" {
			assignments = append(assignments, column.column+" = excluded."+column.column)
		}
	}
	return " ON CONFLICT (account_id, id) DO UPDATE SET " + strings.Join(assignments, ", ")
}

func queueInserts(batch *pgx.Batch, tableName, columnList, suffix string, rows [][]any) {
	for len(rows) > 0 {
		rowCount := min(len(rows), maxRowCount)
		if rowCount > exactRowCount {
			rowCount = 1 << (bits.Len(uint(rowCount)) - 1)
		}
		values := buildPlaceholders(rowCount, len(rows[0]))
		batch.Queue("INSERT INTO "+tableName+" ("+columnList+") VALUES "+values+suffix, slices.Concat(rows[:rowCount]...)...)
		rows = rows[rowCount:]
	}
}

// buildPlaceholders returns "($1,$2),($3,$4)" for two rows of two columns.
func buildPlaceholders(rowCount, columnCount int) string {
	text := []byte("(")
	for index := range rowCount * columnCount {
		if index > 0 && index%columnCount == 0 {
			text = append(text, "),("...)
		} else if index > 0 {
			text = append(text, ',')
		}
		text = strconv.AppendInt(append(text, '$'), int64(index+1), 10)
	}
	return string(append(text, ')'))
}
