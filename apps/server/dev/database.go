package main

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"toran/server/internal/database"
)

// missingDatabaseCode is PostgreSQL's invalid_catalog_name.
const missingDatabaseCode = "3D000"

// prepareDatabase opens the database at databaseURL, creates it if it is missing, and migrates it.
func prepareDatabase(ctx context.Context, databaseURL string, maxConnections int) (*gorm.DB, error) {
	address, err := url.Parse(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	db, err := database.Open(databaseURL, maxConnections)
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == missingDatabaseCode {
		if err := createDatabase(ctx, *address); err != nil {
			return nil, fmt.Errorf("create database %s: %w", address.Redacted(), err)
		}
		db, err = database.Open(databaseURL, maxConnections)
	}
	if err != nil {
		return nil, fmt.Errorf("cannot connect to PostgreSQL at %s\n"+
			"Start PostgreSQL, or set another address, for example:\n"+
			"  DATABASE_URL=postgres://user:password@localhost:5432/toran_dev npm run dev\n\n%w", address.Redacted(), err)
	}
	return db, database.Migrate(ctx, db)
}

func createDatabase(ctx context.Context, address url.URL) error {
	name := strings.TrimPrefix(address.Path, "/")
	address.Path = "/postgres"
	connection, err := pgx.Connect(ctx, address.String())
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	return errors.Join(err, connection.Close(ctx))
}
