// Package testdb gives each test its own migrated PostgreSQL database.
//
// A package that uses it declares:
//
//	func TestMain(m *testing.M) { testdb.Main(m) }
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toran/server/internal/database"
)

const (
	defaultServerURL = "postgres://postgres@127.0.0.1:5432/postgres"
	// maxConnections, with the test script's -p 4 and -parallel 3, keeps a run below PostgreSQL's default of 100.
	maxConnections = 5
)

// templateName is unique to the process, so that packages and checkouts can be tested concurrently.
var (
	templateName       = generateName()
	hasTemplate        bool
	createTemplateOnce = sync.OnceValue(createTemplate)
)

// Main runs the package's tests and then drops the template database.
func Main(m *testing.M) {
	exitCode := m.Run()
	if hasTemplate {
		if err := dropDatabase(templateName); err != nil {
			log.Fatalf("drop template database: %v", err)
		}
	}
	os.Exit(exitCode)
}

// Open returns a connection to a new migrated database, which is dropped when the test ends.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	return Connect(t, Create(t))
}

// Connect returns a small connection pool for databaseURL, which is closed when the test ends.
func Connect(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(databaseURL, maxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// Create returns the URL of a new migrated database, which is dropped when the test ends.
func Create(t testing.TB) string {
	t.Helper()
	require.NoError(t, createTemplateOnce(), "set DATABASE_URL to a PostgreSQL user that may create databases")
	return copyDatabase(t, templateName)
}

// CreateEmpty returns the URL of a new database without tables, which is dropped when the test ends.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	return copyDatabase(t, "template0")
}

func copyDatabase(t testing.TB, sourceName string) string {
	t.Helper()
	name := generateName()
	require.NoError(t, createDatabase(name, sourceName))
	t.Cleanup(func() { require.NoError(t, dropDatabase(name)) })
	databaseURL, err := buildURL(name)
	require.NoError(t, err)
	return databaseURL
}

func createTemplate() error {
	if err := createDatabase(templateName, "template0"); err != nil {
		return err
	}
	hasTemplate = true
	templateURL, err := buildURL(templateName)
	if err != nil {
		return err
	}
	db, err := database.Open(templateURL, maxConnections)
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(context.Background(), db), database.Close(db))
}

func createDatabase(name, sourceName string) error {
	return executeOnServer("CREATE DATABASE " + name + " TEMPLATE " + sourceName)
}

func dropDatabase(name string) error {
	return executeOnServer("DROP DATABASE " + name + " WITH (FORCE)")
}

func executeOnServer(statement string) error {
	ctx := context.Background()
	maintenanceURL, err := buildURL("postgres")
	if err != nil {
		return err
	}
	connection, err := pgx.Connect(ctx, maintenanceURL)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}

func buildURL(name string) (string, error) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	serverURL.Path = "/" + name
	return serverURL.String(), nil
}

func generateName() string {
	return "toran_test_" + strings.ToLower(rand.Text())
}
