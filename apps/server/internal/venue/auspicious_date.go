package venue

import (
	"toran/server/api"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// AuspiciousDateEntity lets settings.write add and hide dates for the whole account.
var AuspiciousDateEntity = sync.Define(sync.Rules[model.AuspiciousDate]{
	Name:    "auspiciousDate",
	Writers: []api.Permission{api.PermissionSettingsWrite},
	Apply:   func(*sync.Tx, sync.Change[model.AuspiciousDate]) error { return nil },
})
