//go:build faults

package faulttest

import (
	"net/http"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"syscall"
	"testing"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/clock"
	"toran/server/internal/mail"
	"toran/server/internal/mail/mailtest"
	"toran/server/internal/sync/synctest"
	"toran/server/internal/tlstest"
)

// deployment is two instances of the production binary, with their own PostgreSQL, Redis and SMTP server.
type deployment struct {
	t            *testing.T
	postgres     *postgresServer
	redis        *process
	redisAddress string
	smtp         *mailtest.Server
	instances    [2]*process
	urls         [2]string
	binaryPath   string
	environment  []string
}

func startDeployment(t *testing.T) *deployment {
	d := &deployment{
		t: t, postgres: startPostgres(t), smtp: mailtest.Start(t, mail.SecurityStartTLS), binaryPath: filepath.Join(t.TempDir(), "toran"),
	}
	d.postgres.runAdminTool("createdb", "--owner=toran", "toran")
	runCommand(t, exec.Command("go", "build", "-o", d.binaryPath, "../cmd/toran"))
	d.redis, d.redisAddress = startRedis(t)
	d.environment = []string{
		"DATABASE_URL=" + d.postgres.getURL(),
		"REDIS_URL=redis://" + d.redisAddress,
		"LISTEN_HOST=127.0.0.1",
		"PUBLIC_URL=https://toran.example",
		"SESSION_SECRET=0123456789abcdef0123456789abcdef",
		"FILES_DIRECTORY=" + t.TempDir(),
		"BEHIND_TLS_PROXY=true",
		"TRUSTED_PROXIES=127.0.0.1/32",
		"SMTP_HOST=127.0.0.1",
		"SMTP_PORT=" + strconv.Itoa(d.smtp.Port),
		"SMTP_USERNAME=" + mailtest.Username,
		"SMTP_PASSWORD=" + mailtest.Password,
		"SSL_CERT_FILE=" + tlstest.WriteCertificate(t),
		"MAIL_FROM=toran@example.com",
	}
	for index := range d.instances {
		d.startInstance(index)
	}
	return d
}

func (d *deployment) startInstance(index int) {
	port := strconv.Itoa(apitest.FindFreePort(d.t))
	d.urls[index] = "http://127.0.0.1:" + port
	d.instances[index] = startProcess(d.t, syscall.SIGKILL,
		func() *exec.Cmd {
			command := d.buildCommand()
			command.Env = append(command.Env, "PORT="+port)
			return command
		},
		func() bool {
			response, err := d.connect(index, api.Session{}).TrySend(http.MethodGet, "/ready", "", nil)
			return err == nil && response.Status == http.StatusNoContent
		},
	)
}

func (d *deployment) buildCommand(args ...string) *exec.Cmd {
	command := exec.Command(d.binaryPath, args...)
	command.Env = append([]string{}, d.environment...)
	return command
}

func (d *deployment) connect(instanceIndex int, session api.Session) *apitest.Client {
	return apitest.NewClient(d.t, d.urls[instanceIndex], session)
}

// createOwner signs in by e-mail link on the first instance and creates an account.
func (d *deployment) createOwner() *synctest.Device {
	anonymous := d.connect(0, api.Session{})
	anonymous.Post("/auth/link/request", api.LinkRequest{Email: "owner@example.com"}).RequireSuccess()
	token := regexp.MustCompile(`token=(\w+)`).FindStringSubmatch((<-d.smtp.Messages).Body)[1]
	signedIn := anonymous.Post("/auth/link/verify", api.LinkVerification{Token: token}).RequireSuccess()
	created := d.connect(0, apitest.Decode[api.Session](signedIn)).
		Post("/accounts", api.AccountCreation{ID: uuid.New(), Name: "Shubham Banquets"}).RequireSuccess()
	return synctest.NewDevice(d.t, clock.System{}, d.connect(0, apitest.Decode[api.Session](created)))
}
