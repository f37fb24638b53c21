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
				`(SELECT version, '%s' AS entity FROM %s WHERE account_id = $1 AND version > $2 ORDER BY version LIMIT %d)`,
				entity.name, entity.tableName, pageRowCount))
		}
	}
	return fmt.Sprintf(`
		SELECT coalesce((SELECT version FROM account_versions WHERE account_id = $1), 0),
			count(*), coalesce(max(version), 0), array_agg(DISTINCT entity)
		FROM (%s ORDER BY version LIMIT %d) changed`, strings.Join(branches, " UNION ALL "), pageRowCount)
}

// buildPullSQL returns the query for the rows that actor may see. Each row has either the JSON of a
// record or the id of a tombstone. A hidden field never leaves the database.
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
		SELECT CASE WHEN r.deleted_at IS NULL THEN row_to_json(fields) END,
			CASE WHEN r.deleted_at IS NOT NULL THEN to_json(r.id) END
		FROM %s r, LATERAL (SELECT %s) fields
		WHERE r.account_id = @account_id AND r.version > @since_version AND r.version <= @last_version
			AND (r.deleted_at IS NULL OR r.version > @start_version) AND (%s)`,
		e.tableName, strings.Join(fields, ", "), cmp.Or(e.getFilter(actor), "true"))
}
