package team

import (
	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// RolePermissionEntity lets the owner change a role's flags.
var RolePermissionEntity = sync.Define(sync.Rules[model.RolePermission]{
	Name:      "rolePermission",
	Immutable: []string{"role"},
	Apply: func(_ *sync.Tx, change sync.Change[model.RolePermission]) error {
		if !change.IsUpdate() {
			return apperror.New(api.ErrorCodeForbidden, "a push cannot create or delete a rolePermission")
		}
		return nil
	},
})
