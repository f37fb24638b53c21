package main

import (
	"context"
	"errors"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"toran/server/internal/access"
	"toran/server/internal/billing"
	"toran/server/internal/clock"
	"toran/server/internal/config"
	"toran/server/internal/database"
	"toran/server/internal/entities"
	"toran/server/internal/live"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// maxSkippedCount guards against a typing error: a counter can never be lowered.
const maxSkippedCount = 1000

func renewEpoch(ctx context.Context, environment map[string]string) error {
	return useDatabase(ctx, environment, func(db *gorm.DB) error {
		if err := sync.RenewEpochs(ctx, db); err != nil {
			return err
		}
		fmt.Println("Every account has a new epoch.")
		return nil
	})
}

// raiseCounters takes the arguments COUNT [VENUE_ID].
func raiseCounters(ctx context.Context, args []string, environment map[string]string) error {
	count, err := strconv.Atoi(args[0])
	if err != nil || count < 1 || count > maxSkippedCount {
		return fmt.Errorf("COUNT (%q) must be an integer from 1 to %d", args[0], maxSkippedCount)
	}
	return useDatabase(ctx, environment, func(db *gorm.DB) error {
		venues, err := selectVenues(db.WithContext(ctx), args[1:])
		if err != nil {
			return err
		}
		engine := sync.NewEngine(db, clock.System{}, live.NewHub(), entities.List())
		for _, venue := range venues {
			err := engine.Write(ctx, access.NewSystemActor(venue.AccountID), func(tx *sync.Tx) error {
				return billing.SkipNumbers(tx, venue.ID, count)
			})
			if err != nil {
				return fmt.Errorf("raise the counters of venue %s: %w", venue.ID, err)
			}
			fmt.Printf("Skipped %d numbers of each series at venue %s (%q).\n", count, venue.ID, venue.Name)
		}
		return nil
	})
}

// selectVenues returns the venue that args names, or every venue if args is empty.
func selectVenues(db *gorm.DB, args []string) ([]model.Venue, error) {
	if len(args) > 0 {
		venueID, err := uuid.Parse(args[0])
		if err != nil {
			return nil, fmt.Errorf("VENUE_ID (%q) must be a UUID", args[0])
		}
		db = db.Where("id = ?", venueID)
	}
	var venues []model.Venue
	if err := db.Order("account_id, id").Find(&venues).Error; err != nil {
		return nil, fmt.Errorf("list venues: %w", err)
	}
	if len(venues) == 0 {
		return nil, errors.New("no venue matches")
	}
	return venues, nil
}

// useDatabase migrates first, because the backup may predate this binary.
func useDatabase(ctx context.Context, environment map[string]string, use func(*gorm.DB) error) (err error) {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	db, err := database.Open(settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	return use(db)
}
