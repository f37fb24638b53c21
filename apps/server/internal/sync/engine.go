package sync

import (
	"context"
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"toran/server/internal/access"
	"toran/server/internal/clock"
)

// Notifier announces a committed version to the account's devices.
type Notifier interface {
	PublishVersion(accountID uuid.UUID, version int64)
}

// Engine reads and writes the entities that it was given.
type Engine struct {
	db       *gorm.DB
	clock    clock.Clock
	notifier Notifier

	entities       []*Entity
	entitiesByName map[string]*Entity
	// positions holds each model's index in entities.
	positions map[reflect.Type]int
	extentSQL string
}

// NewEngine returns an engine for entities, each of which must follow those that it refers to.
func NewEngine(db *gorm.DB, timeSource clock.Clock, notifier Notifier, entities []*Entity) *Engine {
	entities = slices.Concat(entities, []*Entity{appliedMutationEntity})
	engine := &Engine{
		db: db, clock: timeSource, notifier: notifier,
		entities: entities, entitiesByName: map[string]*Entity{}, positions: map[reflect.Type]int{},
		extentSQL: buildExtentSQL(entities),
	}
	for position, entity := range entities {
		engine.entitiesByName[entity.name] = entity
		engine.positions[entity.recordType] = position
	}
	return engine
}

// DB returns the database, for reads outside a transaction.
func (e *Engine) DB() *gorm.DB { return e.db }

// Clock returns the engine's time source.
func (e *Engine) Clock() clock.Clock { return e.clock }

// Write runs write as one mutation of actor. If it saves nothing, the account's version stays.
func (e *Engine) Write(ctx context.Context, actor access.Actor, write func(tx *Tx) error) error {
	return e.write(ctx, actor, lockAccountSQL, write)
}

// WriteNewAccount is Write for an account that may not exist yet. write must save its Account record.
func (e *Engine) WriteNewAccount(ctx context.Context, actor access.Actor, write func(tx *Tx) error) error {
	return e.write(ctx, actor, createAccountSQL, write)
}

func (e *Engine) write(ctx context.Context, actor access.Actor, lockSQL string, write func(tx *Tx) error) error {
	_, err := e.transact(ctx, actor, lockSQL, func(tx *Tx) error {
		if err := write(tx); err != nil {
			return err
		}
		return tx.finishMutation()
	})
	return err
}

// DeleteAccount deletes every row of actor's account, and notifies its devices so that they sign out.
func (e *Engine) DeleteAccount(ctx context.Context, actor access.Actor) error {
	err := e.db.WithContext(ctx).Exec("DELETE FROM account_versions WHERE account_id = ?", actor.AccountID).Error
	if err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	e.notifier.PublishVersion(actor.AccountID, actor.AccountVersion+1)
	return nil
}

// RenewEpochs invalidates every cursor, so that after a restore each device resets and replays its log.
func RenewEpochs(ctx context.Context, db *gorm.DB) error {
	if err := db.WithContext(ctx).Exec("UPDATE account_versions SET epoch = gen_random_uuid()").Error; err != nil {
		return fmt.Errorf("renew epochs: %w", err)
	}
	return nil
}
