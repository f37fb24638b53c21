package sync

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"toran/server/internal/access"
)

// pageRowCount is the row count at which a page ends. It ends later if that would split a version.
const pageRowCount = 5000

// Pull returns the JSON PullPage that follows the cursor since, with what actor may see.
func (e *Engine) Pull(ctx context.Context, actor access.Actor, since string) ([]byte, error) {
	page := newPage(actor, since)
	if page.cursor.version == actor.AccountVersion {
		return page.encode(e.clock.Now()), nil
	}
	err := e.withConnection(ctx, func(connection *connection) error {
		extent, err := e.beginSnapshot(ctx, connection, page)
		if err != nil {
			return err
		}
		if extent.accountVersion != actor.AccountVersion {
			// A write since authentication may have changed what the member may see.
			if actor, err = access.Load(ctx, connection.getSession(ctx), actor.AccountID, actor.UserID); err != nil {
				return err
			}
			page = newPage(actor, since)
			if extent, err = e.findExtent(ctx, connection, &pgx.Batch{}, page); err != nil {
				return err
			}
		}
		return e.readPage(ctx, connection, page, extent)
	})
	if err != nil {
		return nil, fmt.Errorf("read page: %w", err)
	}
	return page.encode(e.clock.Now()), nil
}

// extent describes the first pageRowCount rows after a cursor.
type extent struct {
	accountVersion int64
	rowCount       int
	lastVersion    int64
	entityNames    []string
}

func (e *Engine) beginSnapshot(ctx context.Context, connection *connection, page *page) (extent, error) {
	batch := &pgx.Batch{}
	batch.Queue("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
	batch.Queue(planSettingsSQL)
	return e.findExtent(ctx, connection, batch, page)
}

func (e *Engine) findExtent(ctx context.Context, connection *connection, batch *pgx.Batch, page *page) (extent, error) {
	var result extent
	batch.Queue(e.extentSQL, toArgument(page.actor.AccountID), page.cursor.version).QueryRow(func(row pgx.Row) error {
		return row.Scan(&result.accountVersion, &result.rowCount, &result.lastVersion, &result.entityNames)
	})
	err := connection.send(ctx, batch)
	return result, err
}

func (e *Engine) readPage(ctx context.Context, connection *connection, page *page, extent extent) error {
	isFull, lastVersion := extent.rowCount == pageRowCount, extent.accountVersion
	if isFull {
		lastVersion = extent.lastVersion
	}
	arguments := pgx.NamedArgs{
		"account_id":    toArgument(page.actor.AccountID),
		"member_id":     toArgument(page.actor.MemberID),
		"venue_ids":     toArguments(page.actor.VenueIDs),
		"since_version": page.cursor.version,
		"last_version":  lastVersion,
		"start_version": page.cursor.startVersion,
	}
	batch := &pgx.Batch{}
	for _, entity := range e.entities {
		// A full page's last version may have further rows in any table.
		if entity.IsReadableBy(page.actor) && (isFull || slices.Contains(extent.entityNames, entity.name)) {
			batch.Queue(entity.buildPullSQL(page.actor), arguments).Query(func(rows pgx.Rows) error {
				return page.addRows(entity.name, rows)
			})
		}
	}
	batch.Queue("COMMIT")
	page.cursor.version = lastVersion
	return connection.send(ctx, batch)
}
