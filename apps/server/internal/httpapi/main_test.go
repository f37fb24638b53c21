package httpapi_test

import (
	"testing"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
	"toran/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.Main(m) }

type fields = synctest.Fields

const (
	accountOwnerPhone = "9811111111"
	userPhone         = "9876543210"
)

func buildPush(changes ...synctest.Change) fields {
	return synctest.BuildPush(synctest.NewMutation(apitest.StartTime, changes...))
}

// saveChange pushes change, and returns the account's new version.
func saveChange(owner *apitest.Client, change synctest.Change) (version int64) {
	return apitest.Decode[api.PushResult](owner.Post("/sync/push", buildPush(change)).RequireSuccess()).AccountVersion
}

func inviteUser(owner *apitest.Client, role api.Role) {
	saveChange(owner, synctest.Create("member", fields{"phone": userPhone, "role": role}))
}

func revokeMembership(owner, member *apitest.Client) {
	saveChange(owner, synctest.Change{Entity: "member", ID: member.MemberID()}.Update(fields{"active": false}))
}
