// Package server wires the subject packages together, for both entry points and for tests.
package server

import (
	"log/slog"
	"net/http"
	"time"

	"gorm.io/gorm"

	"toran/server/internal/auth"
	"toran/server/internal/clock"
	"toran/server/internal/entities"
	"toran/server/internal/filestore"
	"toran/server/internal/httpapi"
	"toran/server/internal/live"
	"toran/server/internal/reminder"
	"toran/server/internal/socket"
	"toran/server/internal/sync"
)

// Options is what an entry point hands in.
type Options struct {
	HTTP              httpapi.Settings
	Auth              auth.Settings
	HeartbeatInterval time.Duration
	FilesDirectory    string
	Logger            *slog.Logger
	DB                *gorm.DB
	Clock             clock.Clock
	Mailer            auth.Mailer
	// SMS is nil when the operator has no gateway.
	SMS auth.SMSSender
}

// Server is one instance of the service.
type Server struct {
	httpapi.Dependencies
	// Handler serves the API. An entry point may wrap it before Run.
	Handler http.Handler
}

// New builds a Server. It starts nothing.
func New(options Options) (*Server, error) {
	events := live.NewHub()
	engine := sync.NewEngine(options.DB, options.Clock, events, entities.List())
	authService := &auth.Service{
		Settings: options.Auth,
		DB:       options.DB,
		Clock:    options.Clock,
		Engine:   engine,
		Events:   events,
		Mailer:   options.Mailer,
		SMS:      options.SMS,
	}
	reminders := &reminder.Service{DB: options.DB, Clock: options.Clock}
	dependencies := httpapi.Dependencies{
		Engine:    engine,
		Files:     filestore.Disk{Directory: options.FilesDirectory},
		Settings:  options.HTTP,
		Logger:    options.Logger,
		DB:        options.DB,
		Clock:     options.Clock,
		Events:    events,
		Auth:      authService,
		Reminders: reminders,
		Sockets: socket.NewServer(socket.Dependencies{
			Logger:            options.Logger,
			Auth:              authService,
			Events:            events,
			Reminders:         reminders,
			HeartbeatInterval: options.HeartbeatInterval,
		}),
	}
	handler, err := httpapi.NewHandler(dependencies)
	if err != nil {
		return nil, err
	}
	return &Server{Dependencies: dependencies, Handler: handler}, nil
}
