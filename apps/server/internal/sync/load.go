package sync

import (
	"fmt"
	"strings"

	"toran/server/internal/model"
)

// lookupSQL selects the rows of a lookup's keys as one JSON array, or null. OFFSET 0 keeps the plan an
// index scan for each key. Ids are passed as text because the driver would otherwise parse them.
const lookupSQL = `(SELECT json_agg(found)
	FROM unnest(?::text::uuid[], string_to_array(?, ',')::date[]) AS key(id, date),
		LATERAL (SELECT %s FROM %s r WHERE r.account_id = ? AND %s OFFSET 0) found)`

// loadQuery has one column for each lookup that has requested keys.
type loadQuery struct {
	columns   []string
	arguments []any
	// caches holds the cache that receives each column's rows.
	caches []*cache
}

// load reads the records of key unless they are cached. The same query reads every requested key of
// every entity.
func (tx *Tx) load(needed *lookup, key Key) error {
	if needed.isLoaded[key] {
		return nil
	}
	needed.request(key)

	query := tx.buildLoadQuery()
	encodedRows, destinations := make([][]byte, len(query.columns)), make([]any, len(query.columns))
	for index := range encodedRows {
		destinations[index] = &encodedRows[index]
	}
	if err := tx.db.Raw("SELECT "+strings.Join(query.columns, ", "), query.arguments...).Row().Scan(destinations...); err != nil {
		return fmt.Errorf("load records: %w", err)
	}
	for index, cache := range query.caches {
		if err := cache.addRows(encodedRows[index]); err != nil {
			return err
		}
	}
	return nil
}

func (tx *Tx) buildLoadQuery() (query loadQuery) {
	for _, cache := range tx.listUsedCaches() {
		for _, lookup := range cache.lookups {
			if ids, dates := lookup.takeRequestedKeys(); len(ids) > 0 {
				query.columns = append(query.columns, fmt.Sprintf(lookupSQL, cache.columnList, cache.tableName, lookup.condition))
				query.arguments = append(query.arguments, ids, strings.Join(dates, ","), tx.Actor.AccountID.String())
				query.caches = append(query.caches, cache)
			}
		}
	}
	return query
}

// takeRequestedKeys marks the requested keys as loaded. dates is empty for a lookup by id alone.
func (l *lookup) takeRequestedKeys() (ids model.IDs, dates []string) {
	for _, key := range l.requestedKeys {
		l.isLoaded[key] = true
		ids = append(ids, key.ID)
		if key.Date != "" {
			dates = append(dates, string(key.Date))
		}
	}
	l.requestedKeys = nil
	return ids, dates
}

// addRows keeps the cache's own state of a record that it already has.
func (c *cache) addRows(encoded []byte) error {
	if encoded == nil {
		return nil
	}
	records, err := c.decodeRows(encoded)
	for _, record := range records {
		if id := record.GetSynced().ID; c.entries[id] == nil {
			c.entries[id] = &entry{cache: c, record: record, stored: record}
			c.revisions = append(c.revisions, record)
		}
	}
	return err
}
