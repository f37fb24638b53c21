package account_test

import (
	"testing"

	"toran/server/internal/sync/synctest"
	"toran/server/internal/testdb"
)

type fields = synctest.Fields

func TestMain(m *testing.M) { testdb.Main(m) }
