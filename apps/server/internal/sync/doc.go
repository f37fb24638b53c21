// Package sync is the only writer of synced records. It applies pushes, serves pulls, and runs the
// server's own writes, each in one transaction that holds the account's version row.
//
// A subject's package declares an entity with [Rules], and its rules use a [Tx] through [Get], [Find],
// [ListBy], [Save] and [Delete]. A Tx is a unit of work: it reads each row once, keeps saved records in
// memory, and writes them all when it commits.
//
// A push passes through these files in order:
//
//   - decode.go and decode_change.go check each change against the OpenAPI schema, before any lock.
//   - tx.go locks the account, and push.go runs the mutations up to the first rejection.
//   - change.go merges one change under last-write-wins, and references.go checks what it refers to.
//   - mutation.go validates a mutation's final state or undoes it, and history.go describes it.
//   - commit.go writes the changed rows.
//
// Beneath them, cache.go holds the rows of a Tx, load.go reads the missing ones, and table.go maps a
// model to its columns. A pull uses only pull.go, pull_sql.go and cursor.go.
package sync
