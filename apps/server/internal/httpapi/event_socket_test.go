package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/live"
	"toran/server/internal/server"
	"toran/server/internal/socket"
	"toran/server/internal/sync/synctest"
)

func buildVersionEvent(version int64) api.SyncEvent {
	return api.SyncEvent{Type: api.SyncEventTypeVersion, AccountVersion: &version}
}

// openReadySocket returns a socket whose first event has been read, so that it is subscribed.
func openReadySocket(client *apitest.Client) *apitest.Socket {
	events := client.OpenSocket()
	events.ReadEvent()
	return events
}

func renameAccount(owner *apitest.Client) (version int64) {
	return saveChange(owner, synctest.Change{Entity: "account", ID: owner.AccountID()}.Update(fields{"name": "Lotus Group"}))
}

// startRelays connects instances through one in-process Redis.
func startRelays(t *testing.T, instances ...*apitest.Server) *miniredis.Miniredis {
	redisServer := miniredis.RunT(t)
	options := redis.Options{Addr: redisServer.Addr()}
	var relays errgroup.Group
	for _, instance := range instances {
		relays.Go(func() error { return instance.Events.Relay(t.Context(), options, instance.Logger) })
	}
	t.Cleanup(func() { assert.NoError(t, relays.Wait()) })
	require.Eventually(t, func() bool {
		return redisServer.PubSubNumSub(live.RedisChannel)[live.RedisChannel] == len(instances)
	}, apitest.EventTimeout, time.Millisecond)
	return redisServer
}

func TestSocketStartsWithTheCurrentVersion(t *testing.T) {
	owner := apitest.NewServer(t).CreateOwner(accountOwnerPhone)
	version := renameAccount(owner)

	assert.Equal(t, buildVersionEvent(version), owner.OpenSocket().ReadEvent())
}

func TestSocketAnnouncesOnlyItsOwnAccountsVersions(t *testing.T) {
	s := apitest.NewServer(t)
	owner, otherUser := s.CreateOwner(accountOwnerPhone), s.CreateOwner(userPhone)
	renameAccount(otherUser)
	events := openReadySocket(owner)

	renameAccount(otherUser)
	version := renameAccount(owner)

	assert.Equal(t, buildVersionEvent(version), events.ReadEvent())
}

func TestSocketAnnouncesAWriteOnAnotherInstance(t *testing.T) {
	first := apitest.NewServer(t)
	second := first.AddInstance()
	startRelays(t, first, second)
	owner := first.CreateOwner(accountOwnerPhone)
	events := openReadySocket(second.Connect(owner.Session))

	version := renameAccount(owner)

	assert.Equal(t, buildVersionEvent(version), events.ReadEvent())
}

func TestSocketAnnouncesALocalWriteWhileRedisFails(t *testing.T) {
	s := apitest.NewServer(t)
	startRelays(t, s).SetError("ERR out of service")
	owner := s.CreateOwner(accountOwnerPhone)
	events := openReadySocket(owner)

	version := renameAccount(owner)

	assert.Equal(t, buildVersionEvent(version), events.ReadEvent())
}

func TestHeartbeatAnnouncesAVersionThatWasNotRelayed(t *testing.T) {
	first := apitest.NewServer(t, func(options *server.Options) { options.HeartbeatInterval = 20 * time.Millisecond })
	owner := first.CreateOwner(accountOwnerPhone)
	events := openReadySocket(first.AddInstance().Connect(owner.Session))
	require.Equal(t, api.SyncEvent{Type: api.SyncEventTypeHeartbeat}, events.ReadEvent())

	version := renameAccount(owner)

	actual := events.ReadEvent()
	for deadline := time.Now().Add(apitest.EventTimeout); actual.Type == api.SyncEventTypeHeartbeat && time.Now().Before(deadline); {
		actual = events.ReadEvent()
	}
	assert.Equal(t, buildVersionEvent(version), actual)
}

func TestSocketRefusesAnInvalidToken(t *testing.T) {
	client := apitest.NewServer(t).Connect(api.Session{Token: "invalid"})

	assert.Equal(t, socket.CloseUnauthenticated, client.OpenSocket().ReadCloseCode())
}

func TestSocketClosesWhenTheMemberIsRevokedOnAnotherInstance(t *testing.T) {
	first := apitest.NewServer(t)
	second := first.AddInstance()
	startRelays(t, first, second)
	owner := first.CreateOwner(accountOwnerPhone)
	inviteUser(owner, api.RoleManager)
	member := second.SignIn(userPhone)
	events := openReadySocket(member)

	revokeMembership(owner, member)

	assert.Equal(t, socket.CloseUnauthenticated, events.ReadCloseCode())
}

func TestSocketClosesAtLogout(t *testing.T) {
	owner := apitest.NewServer(t).CreateOwner(accountOwnerPhone)
	events := openReadySocket(owner)

	owner.Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, socket.CloseUnauthenticated, events.ReadCloseCode())
}

func TestShutdownClosesASocketWithoutSigningItOut(t *testing.T) {
	s := apitest.NewServer(t)
	events := openReadySocket(s.CreateOwner(accountOwnerPhone))

	s.Sockets.Close()

	assert.Equal(t, websocket.CloseGoingAway, events.ReadCloseCode())
}

func TestSocketRouteRefusesAPlainRequest(t *testing.T) {
	response := apitest.NewServer(t).Anonymous().Get("/sync/events")

	assert.Equal(t, http.StatusBadRequest, response.Status)
	assert.Equal(t, api.ErrorCodeInvalidRequest, response.GetError().Code)
}
