package sync

import (
	"cmp"
	"fmt"
	"reflect"
	"strings"
	"time"

	"toran/server/internal/access"
)

// buildExtentSQL returns the query for an extent. It merges the tables' version indexes, so it reads
// at most pageRowCount index entries whatever the account's size.
func buildExtentSQL(entities []*Entity) string {
	var branches []string
	for _, entity := range entities {
		if entity.schema != nil {
			branches = append(branches, fmt.Sprintf(
				`(SELECT version, '%s' AS entity FROM %s
				WHERE account_id = since.account_id AND version > since.version ORDER BY version LIMIT %d)`,
				entity.name, entity.tableName, pageRowCount))
		}
	}
	return fmt.Sprintf(`
		SELECT count(*) AS row_count, coalesce(max(changed.version), 0) AS last_version,
			json_agg(DISTINCT entity) AS entity_names
		FROM (SELECT ?::uuid AS account_id, ?::bigint AS version) since,
			LATERAL (%s ORDER BY version LIMIT %d) changed`, strings.Join(branches, " UNION ALL "), pageRowCount)
}

// buildPullSQL returns the query for the rows that actor may see. It selects a JSON array of records
// and one of deleted ids, or null for an empty one. A hidden field never leaves the database.
func (e *Entity) buildPullSQL(actor access.Actor) string {
	var fields []string
	for _, column := range e.columns {
		if !e.schema.IsReadable(column.name, actor.CanSeeRestrictedFields()) {
			continue
		}
		value := "r." + column.column
		if column.valueType == reflect.TypeFor[time.Time]() || column.valueType == reflect.TypeFor[*time.Time]() {
			value = `to_char(` + value + ` AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
		}
		fields = append(fields, value+` AS "`+column.name+`"`)
	}
	return fmt.Sprintf(`
		SELECT json_agg(fields) FILTER (WHERE r.deleted_at IS NULL), json_agg(r.id) FILTER (WHERE r.deleted_at IS NOT NULL)
		FROM %s r, LATERAL (SELECT %s) fields
		WHERE r.account_id = @account_id AND r.version > @since_version AND r.version <= @last_version
			AND (r.deleted_at IS NULL OR r.version > @start_version) AND (%s)`,
		e.tableName, strings.Join(fields, ", "), cmp.Or(e.getFilter(actor), "true"))
}
