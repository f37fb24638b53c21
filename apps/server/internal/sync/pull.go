package sync

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/goccy/go-json"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"toran/server/internal/access"
	"toran/server/internal/database"
)

// pageRowCount is the row count at which a page ends. It ends later if that would split a version.
const pageRowCount = 5000

// page is api.PullPage with the lists as PostgreSQL encoded them.
type page struct {
	Cursor         string                     `json:"cursor"`
	Epoch          uuid.UUID                  `json:"epoch"`
	AccountVersion int64                      `json:"accountVersion"`
	LatestVersion  int64                      `json:"latestVersion"`
	HasMore        bool                       `json:"hasMore"`
	IsReset        bool                       `json:"isReset"`
	ServerTime     time.Time                  `json:"serverTime"`
	Records        map[string]json.RawMessage `json:"records"`
	DeletedIDs     map[string]json.RawMessage `json:"deletedIds"`
}

// pageReader reads the page that follows position.
type pageReader struct {
	page
	actor    access.Actor
	position cursor
}

func newPageReader(actor access.Actor, since string) *pageReader {
	position, isReset := resumeCursor(since, actor)
	empty := page{IsReset: isReset, Records: map[string]json.RawMessage{}, DeletedIDs: map[string]json.RawMessage{}}
	return &pageReader{empty, actor, position}
}

// Pull returns the JSON PullPage that follows the cursor since, with what actor may see.
func (e *Engine) Pull(ctx context.Context, actor access.Actor, since string) ([]byte, error) {
	reader := newPageReader(actor, since)
	if reader.position.version == actor.AccountVersion {
		return reader.encode(e.clock.Now())
	}
	err := e.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		var latestVersion int64
		query := "SELECT coalesce((SELECT version FROM account_versions WHERE account_id = ?), 0), " + planSettings
		if err := db.Raw(query, actor.AccountID).Row().Scan(&latestVersion, new(string)); err != nil {
			return err
		}
		// A write since authentication may have changed what the member may see.
		if latestVersion != actor.AccountVersion {
			currentActor, err := access.Load(ctx, db, actor.AccountID, actor.UserID)
			if err != nil {
				return err
			}
			reader = newPageReader(currentActor, since)
		}
		return e.readPage(db, reader)
	}, database.SnapshotOptions)
	if err != nil {
		return nil, fmt.Errorf("read page: %w", err)
	}
	return reader.encode(e.clock.Now())
}

// extent describes the first pageRowCount rows after a cursor.
type extent struct {
	RowCount    int
	LastVersion int64
	EntityNames []string `gorm:"serializer:json"`
}

func (e *Engine) readPage(db *gorm.DB, reader *pageReader) error {
	actor, position := reader.actor, reader.position
	var changed extent
	if err := db.Raw(e.extentSQL, actor.AccountID, position.version).Scan(&changed).Error; err != nil {
		return fmt.Errorf("find the page's end: %w", err)
	}
	isFull := changed.RowCount == pageRowCount
	reader.position.version = actor.AccountVersion
	if isFull {
		reader.position.version = changed.LastVersion
	}
	arguments := map[string]any{
		"account_id": actor.AccountID, "member_id": actor.MemberID, "venue_ids": actor.VenueIDs,
		"since_version": position.version, "last_version": reader.position.version, "start_version": position.startVersion,
	}
	for _, entity := range e.entities {
		// A full page's last version may have further rows in any table.
		if entity.IsReadableBy(actor) && (isFull || slices.Contains(changed.EntityNames, entity.name)) {
			if err := reader.readEntity(db, entity, arguments); err != nil {
				return err
			}
		}
	}
	return nil
}

func (r *pageReader) readEntity(db *gorm.DB, entity *Entity, arguments map[string]any) error {
	var records, deletedIDs []byte
	if err := db.Raw(entity.buildPullSQL(r.actor), arguments).Row().Scan(&records, &deletedIDs); err != nil {
		return fmt.Errorf("read %s: %w", entity.tableName, err)
	}
	if records != nil {
		r.Records[entity.name] = records
	}
	if deletedIDs != nil {
		r.DeletedIDs[entity.name] = deletedIDs
	}
	return nil
}

func (r *pageReader) encode(serverTime time.Time) ([]byte, error) {
	r.Cursor, r.Epoch, r.ServerTime = r.position.encode(), r.actor.Epoch, serverTime.UTC().Truncate(time.Millisecond)
	r.AccountVersion, r.LatestVersion = r.position.version, r.actor.AccountVersion
	r.HasMore = r.AccountVersion < r.LatestVersion
	return json.MarshalWithOption(r.page, json.DisableHTMLEscape())
}
