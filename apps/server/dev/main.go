// Command dev runs the server for development, with a fake SMS sender and mailer, demo data and test logins.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"
	"golang.org/x/crypto/bcrypt"

	"toran/server/dev/demo"
	"toran/server/dev/outbox"
	"toran/server/internal/auth"
	"toran/server/internal/clock"
	"toran/server/internal/database"
	"toran/server/internal/httpapi"
	"toran/server/internal/server"
	"toran/server/internal/socket"
)

// sessionSecret is constant, so that phones stay signed in across restarts.
const sessionSecret = "toran-development-session-secret"

type settings struct {
	DatabaseURL            string     `env:"DATABASE_URL" envDefault:"postgres://postgres@127.0.0.1:5432/toran_dev"`
	DatabaseMaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"8"`
	Port                   uint16     `env:"PORT" envDefault:"8080"`
	RedisURL               string     `env:"REDIS_URL"`
	FilesDirectory         string     `env:"FILES_DIRECTORY" envDefault:"data/files"`
	SupportURL             string     `env:"SUPPORT_URL"`
	AuthRateLimitPerMinute int        `env:"AUTH_RATE_LIMIT_PER_MINUTE" envDefault:"600"`
	HasDemoData            bool       `env:"DEMO_DATA" envDefault:"true"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
}

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	config, err := env.ParseAs[settings]()
	if err != nil {
		return fmt.Errorf("read settings: %w", err)
	}
	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", config.Port))
	if err != nil {
		return fmt.Errorf("%w\nSet PORT to use another port", err)
	}
	publicURL, err := getLANURL(listener)
	if err != nil {
		return err
	}
	db, err := prepareDatabase(ctx, config.DatabaseURL, config.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	if config.HasDemoData {
		if err := demo.Load(ctx, db, clock.System{}.Now()); err != nil {
			return fmt.Errorf("load demo data: %w", err)
		}
	}
	redisOptions, err := prepareRedis(config.RedisURL)
	if err != nil {
		return err
	}

	messages := &outbox.Outbox{OnSend: printMessage}
	instance, err := server.New(server.Options{
		HTTP:              httpapi.Settings{SupportURL: config.SupportURL, AuthRateLimitPerMinute: config.AuthRateLimitPerMinute},
		Auth:              auth.Settings{PublicURL: publicURL, SessionSecret: []byte(sessionSecret), BcryptCost: bcrypt.MinCost},
		HeartbeatInterval: socket.DefaultHeartbeatInterval,
		FilesDirectory:    config.FilesDirectory,
		Logger:            slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel})),
		DB:                db,
		Clock:             clock.System{},
		Mailer:            messages,
		SMS:               messages,
	})
	if err != nil {
		return err
	}
	instance.Handler = addDevRoutes(instance, messages)
	printBanner(publicURL)
	return instance.Run(ctx, listener, *redisOptions)
}

// prepareRedis starts an in-process Redis, which lives as long as the process, unless redisURL is set.
func prepareRedis(redisURL string) (*redis.Options, error) {
	if redisURL != "" {
		return redis.ParseURL(redisURL)
	}
	inProcessRedis, err := miniredis.Run()
	if err != nil {
		return nil, fmt.Errorf("start in-process Redis: %w", err)
	}
	fmt.Printf("In-process Redis, for a second instance: REDIS_URL=redis://%s\n", inProcessRedis.Addr())
	return &redis.Options{Addr: inProcessRedis.Addr()}, nil
}

// getLANURL returns the address at which a phone on the same network reaches listener.
func getLANURL(listener net.Listener) (string, error) {
	_, port, err := net.SplitHostPort(listener.Addr().String())
	if err != nil {
		return "", fmt.Errorf("read listening port: %w", err)
	}
	addresses, err := net.InterfaceAddrs()
	if err != nil {
		return "", fmt.Errorf("list network addresses: %w", err)
	}
	for _, address := range addresses {
		if network, ok := address.(*net.IPNet); ok && network.IP.To4() != nil && network.IP.IsPrivate() {
			return "http://" + net.JoinHostPort(network.IP.String(), port), nil
		}
	}
	return "http://localhost:" + port, nil
}

func printMessage(message outbox.Message) {
	fmt.Printf("%s to %s: %s\n", message.Channel, message.Recipient, message.Body)
}

func printBanner(publicURL string) {
	fmt.Printf("Toran dev server: %s\n\nTest logins (codes and links are printed here):\n", publicURL)
	for _, login := range listTestLogins() {
		fmt.Printf("  %-10s %s  %s\n", login.Role, login.Phone, login.Name)
	}
}
