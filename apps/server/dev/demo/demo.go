// Package demo loads a banquet business in season, dated relative to today. It replays six months
// of mutations and invoices through the production write path, on a clock that it moves forward.
package demo

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/account"
	"toran/server/internal/billing"
	"toran/server/internal/booking"
	"toran/server/internal/clock/clocktest"
	"toran/server/internal/entities"
	"toran/server/internal/model"
	"toran/server/internal/sync"
	"toran/server/internal/team"
)

// Login is a member of the demo account.
type Login struct {
	Role  api.Role
	Name  string
	Phone string
}

// Logins holds one member for each role, the owner first.
var Logins = []Login{
	{Role: api.RoleOwner, Name: "Anil Deshmukh", Phone: "9000000001"},
	{Role: api.RoleManager, Name: "Priya Menon", Phone: "9000000002"},
	{Role: api.RoleAccountant, Name: "Farhan Qureshi", Phone: "9000000003"},
	{Role: api.RoleFrontdesk, Name: "Sneha Pawar", Phone: "9000000004"},
	{Role: api.RoleStaff, Name: "Ramesh Yadav", Phone: "9000000005"},
}

// AccountID identifies the demo account.
var AccountID = uuid.MustParse("d0000000-0000-4000-8000-000000000001")

// silentNotifier stands in for the WebSocket hub: no phone is connected while the data loads.
type silentNotifier struct{}

func (silentNotifier) PublishVersion(uuid.UUID, int64) {}

type loader struct {
	db     *gorm.DB
	clock  *clocktest.Fake
	engine *sync.Engine
	actors map[api.Role]access.Actor
}

// Load creates the demo account, unless it exists.
func Load(ctx context.Context, db *gorm.DB, now time.Time) error {
	var accountCount int64
	err := db.WithContext(ctx).Model(&model.Account{}).Where("id = ?", AccountID).Count(&accountCount).Error
	if err != nil || accountCount > 0 {
		return err
	}

	fakeClock := clocktest.New(now.AddDate(0, 0, setupDay))
	engine := sync.NewEngine(db, fakeClock, silentNotifier{}, entities.List())
	loader := &loader{db: db, clock: fakeClock, engine: engine, actors: map[api.Role]access.Actor{}}
	if err := loader.runScript(ctx, now); err != nil {
		// Remove the partial account, or the next start would take it for a complete one.
		cleanup := db.WithContext(context.WithoutCancel(ctx)).Exec("DELETE FROM account_versions WHERE account_id = ?", AccountID)
		return errors.Join(fmt.Errorf("load demo data: %w", err), cleanup.Error)
	}
	return nil
}

func (l *loader) runScript(ctx context.Context, now time.Time) error {
	owner, err := l.findOrCreateUser(ctx, Logins[0])
	if err != nil {
		return err
	}
	if err := account.Create(ctx, l.engine, owner.ID, AccountID, "Lotus Celebrations"); err != nil {
		return err
	}
	ownerActor, err := l.getActor(ctx, api.RoleOwner)
	if err != nil {
		return err
	}

	steps := buildScript(now, ownerActor.MemberID)
	slices.SortStableFunc(steps, func(left, right *step) int { return cmp.Compare(left.day, right.day) })
	for _, step := range steps {
		l.clock.Set(now.AddDate(0, 0, step.day))
		if err := l.runStep(ctx, step); err != nil {
			return fmt.Errorf("day %d: %w", step.day, err)
		}
	}
	l.clock.Set(now)
	return booking.CompletePast(ctx, l.engine)
}

func (l *loader) runStep(ctx context.Context, step *step) error {
	actor, err := l.getActor(ctx, step.role)
	if err != nil {
		return err
	}
	switch {
	case step.invoice != nil:
		_, err = billing.IssueInvoice(ctx, l.engine, actor, *step.invoice)
	case step.creditNote != nil:
		_, err = billing.IssueCreditNote(ctx, l.engine, actor, *step.creditNote)
	default:
		err = l.pushChanges(ctx, actor, step.changes)
	}
	return err
}

func (l *loader) pushChanges(ctx context.Context, actor access.Actor, changes []api.Change) error {
	mutation := api.Mutation{ID: uuid.New(), UpdatedAt: l.clock.Now(), Changes: changes}
	body, err := json.Marshal(api.PushRequest{Mutations: []api.Mutation{mutation}})
	if err != nil {
		return err
	}
	result, err := l.engine.Push(ctx, actor, body)
	if err == nil && result.Error != nil {
		return fmt.Errorf("push rejected with %s: %s", result.Error.Code, result.Error.Message)
	}
	return err
}

// getActor binds the role's invitation on first use, as signing in would.
func (l *loader) getActor(ctx context.Context, role api.Role) (access.Actor, error) {
	if actor, isLoaded := l.actors[role]; isLoaded {
		return actor, nil
	}
	loginIndex := slices.IndexFunc(Logins, func(login Login) bool { return login.Role == role })
	user, err := l.findOrCreateUser(ctx, Logins[loginIndex])
	if err != nil {
		return access.Actor{}, err
	}
	if err := team.BindInvitations(ctx, l.engine, user); err != nil {
		return access.Actor{}, err
	}
	l.actors[role], err = access.Load(ctx, l.db, AccountID, user.ID)
	return l.actors[role], err
}

func (l *loader) findOrCreateUser(ctx context.Context, login Login) (model.User, error) {
	var user model.User
	newUser := model.User{ID: uuid.New(), Phone: &login.Phone, CreatedAt: l.clock.Now()}
	err := l.db.WithContext(ctx).Where("phone = ?", login.Phone).Attrs(newUser).FirstOrCreate(&user).Error
	return user, err
}
