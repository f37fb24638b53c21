package sync_test

import (
	"testing"

	"toran/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.Main(m) }
