package sync

import (
	"reflect"

	"github.com/google/uuid"

	"toran/server/internal/model"
)

// cache holds what a transaction knows of one entity. A record in it is never modified, only replaced.
type cache struct {
	*Entity
	entries map[uuid.UUID]*entry
	// revisions lists every record that was loaded or saved, including those replaced since.
	revisions []model.Record
	lookups   []*lookup
}

// entry is one record of a cache.
type entry struct {
	cache *cache
	// record is the current state, and stored the database's, or nil if there is no row.
	record, stored model.Record
	// previous is the state before the current mutation, while isChanged.
	previous model.Record
	// isChanged and isQueued say that the entry is in the mutation's changedEntries and validationQueue.
	isChanged, isQueued bool
}

// Key is a value of an Index. Date is empty for an index on an id alone.
type Key struct {
	ID   uuid.UUID
	Date model.Date
}

// lookup finds records by a key, in the database once and then in memory.
type lookup struct {
	// condition is the SQL condition on row r and key(id, date). It identifies the lookup.
	condition string
	getKeys   func(record model.Record) []Key
	// isLoaded has an element for each requested key; it is false while the key is in requestedKeys.
	isLoaded      map[Key]bool
	requestedKeys []Key
	// revisionsByKey indexes the first indexedCount revisions of the cache.
	revisionsByKey map[Key][]model.Record
	indexedCount   int
}

func newCache(entity *Entity) *cache {
	return &cache{Entity: entity, entries: map[uuid.UUID]*entry{}}
}

func (c *cache) getLookup(condition string, getKeys func(record model.Record) []Key) *lookup {
	for _, existing := range c.lookups {
		if existing.condition == condition {
			return existing
		}
	}
	created := &lookup{
		condition: condition, getKeys: getKeys,
		isLoaded: map[Key]bool{}, revisionsByKey: map[Key][]model.Record{},
	}
	c.lookups = append(c.lookups, created)
	return created
}

func (c *cache) getIDLookup() *lookup {
	return c.getLookup("r.id = key.id", nil)
}

func (c *cache) getFieldLookup(fieldName string) *lookup {
	field := c.fields[fieldName]
	condition := "key.id = r." + field.column
	if field.valueType == reflect.TypeFor[model.IDs]() {
		condition = "key.id = ANY (r." + field.column + ")"
	}
	return c.getLookup(condition, func(record model.Record) []Key {
		var keys []Key
		for _, id := range field.getIDs(record) {
			keys = append(keys, Key{ID: id})
		}
		return keys
	})
}

// request adds key to the next load.
func (l *lookup) request(key Key) {
	if _, isRequested := l.isLoaded[key]; !isRequested {
		l.isLoaded[key] = false
		l.requestedKeys = append(l.requestedKeys, key)
	}
}

// requestID is request for the record whose id is id.
func (c *cache) requestID(id uuid.UUID) {
	if c.entries[id] == nil {
		c.getIDLookup().request(Key{ID: id})
	}
}

// list returns the live records of a loaded key.
func (c *cache) list(l *lookup, key Key) []model.Record {
	for _, revision := range c.revisions[l.indexedCount:] {
		for _, revisionKey := range l.getKeys(revision) {
			l.revisionsByKey[revisionKey] = append(l.revisionsByKey[revisionKey], revision)
		}
	}
	l.indexedCount = len(c.revisions)

	var records []model.Record
	for _, revision := range l.revisionsByKey[key] {
		if synced := revision.GetSynced(); !synced.IsDeleted() && c.entries[synced.ID].record == revision {
			records = append(records, revision)
		}
	}
	return records
}
