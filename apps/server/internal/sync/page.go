package sync

import (
	"bytes"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"toran/server/internal/access"
)

const timestampLayout = "2006-01-02T15:04:05.000Z07:00"

// page builds a PullPage from the JSON that PostgreSQL returns, without decoding it.
type page struct {
	actor      access.Actor
	cursor     cursor
	isReset    bool
	records    listsByEntity
	deletedIDs listsByEntity
}

func newPage(actor access.Actor, since string) *page {
	position, isReset := resumeCursor(since, actor)
	return &page{actor: actor, cursor: position, isReset: isReset}
}

func (p *page) addRows(entityName string, rows pgx.Rows) error {
	for rows.Next() {
		if values := rows.RawValues(); values[0] != nil {
			p.records.add(entityName, values[0])
		} else {
			p.deletedIDs.add(entityName, values[1])
		}
	}
	return rows.Err()
}

func (p *page) encode(serverTime time.Time) []byte {
	header := fmt.Appendf(nil,
		`{"cursor":%q,"epoch":%q,"accountVersion":%d,"latestVersion":%d,"hasMore":%t,"isReset":%t,"serverTime":%q,`,
		p.cursor.encode(), p.actor.Epoch, p.cursor.version, p.actor.AccountVersion,
		p.cursor.version < p.actor.AccountVersion, p.isReset, serverTime.UTC().Format(timestampLayout))
	return slices.Concat(header,
		[]byte(`"records":{`), p.records.finish(), []byte(`},"deletedIds":{`), p.deletedIDs.finish(), []byte(`}}`))
}

// listsByEntity builds the members of a JSON object of arrays, from elements that arrive grouped by entity.
type listsByEntity struct {
	buffer     bytes.Buffer
	entityName string
}

func (l *listsByEntity) add(entityName string, element []byte) {
	switch l.entityName {
	case entityName:
		l.buffer.WriteByte(',')
	case "":
		fmt.Fprintf(&l.buffer, `%q:[`, entityName)
	default:
		fmt.Fprintf(&l.buffer, `],%q:[`, entityName)
	}
	l.entityName = entityName
	l.buffer.Write(element)
}

func (l *listsByEntity) finish() []byte {
	if l.entityName != "" {
		l.buffer.WriteByte(']')
	}
	return l.buffer.Bytes()
}
