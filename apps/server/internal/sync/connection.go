package sync

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// idleStatus is PostgreSQL's status for a connection outside a transaction.
const idleStatus = 'I'

// connection is one connection of GORM's pool. It sends statements as pgx batches, which GORM cannot,
// so that a transaction takes two round trips instead of one for each statement.
type connection struct {
	db   *gorm.DB
	conn *sql.Conn
}

// withConnection calls use, and rolls back the transaction that it leaves open.
func (e *Engine) withConnection(ctx context.Context, use func(connection *connection) error) (err error) {
	pool, err := e.db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	conn, err := pool.Conn(ctx)
	if err != nil {
		return fmt.Errorf("acquire connection: %w", err)
	}
	connection := &connection{e.db, conn}
	defer func() {
		if releaseErr := errors.Join(connection.rollBack(ctx), conn.Close()); err == nil {
			err = releaseErr
		}
	}()
	return use(connection)
}

func (c *connection) withDriver(use func(conn *pgx.Conn) error) error {
	return c.conn.Raw(func(driverConn any) error { return use(driverConn.(*stdlib.Conn).Conn()) })
}

func (c *connection) send(ctx context.Context, batch *pgx.Batch) error {
	return c.withDriver(func(conn *pgx.Conn) error { return conn.SendBatch(ctx, batch).Close() })
}

func (c *connection) rollBack(ctx context.Context) error {
	return c.withDriver(func(conn *pgx.Conn) error {
		if conn.PgConn().TxStatus() == idleStatus {
			return nil
		}
		_, err := conn.Exec(context.WithoutCancel(ctx), "ROLLBACK")
		return err
	})
}

// getSession returns a GORM session whose queries run on the connection, inside its transaction.
func (c *connection) getSession(ctx context.Context) *gorm.DB {
	session := c.db.Session(&gorm.Session{NewDB: true, Context: ctx})
	session.Statement.ConnPool = c.conn
	return session
}
