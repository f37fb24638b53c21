package sync

import (
	"fmt"
	"strings"

	"toran/server/internal/model"
)

// lookupSQL selects the rows of a lookup's keys as one JSON array, or null. OFFSET 0 keeps the plan an
// index scan for each key. The ids are cast from text because the driver would otherwise parse them.
const lookupSQL = `(SELECT json_agg(found)
	FROM unnest(?::text::uuid[], string_to_array(?, ',')::date[]) AS key(id, date),
		LATERAL (SELECT %s FROM %s r WHERE r.account_id = ? AND %s OFFSET 0) found)`

// load reads the records of key unless it has. The same query reads every requested key of every entity.
func (tx *Tx) load(needed *lookup, key Key) error {
	if needed.isLoaded[key] {
		return nil
	}
	needed.request(key)

	var caches []*cache
	var subqueries []string
	var arguments, results []any
	for _, cache := range tx.caches {
		if cache == nil {
			continue
		}
		for _, l := range cache.lookups {
			if ids, dates := l.takeRequestedKeys(); len(ids) > 0 {
				caches, results = append(caches, cache), append(results, new([]byte))
				subqueries = append(subqueries, fmt.Sprintf(lookupSQL, cache.columnList, cache.tableName, l.condition))
				arguments = append(arguments, ids, strings.Join(dates, ","), tx.Actor.AccountID.String())
			}
		}
	}
	if err := tx.db.Raw("SELECT "+strings.Join(subqueries, ", "), arguments...).Row().Scan(results...); err != nil {
		return fmt.Errorf("load records: %w", err)
	}
	for index, cache := range caches {
		if err := cache.addRows(*results[index].(*[]byte)); err != nil {
			return err
		}
	}
	return nil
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
