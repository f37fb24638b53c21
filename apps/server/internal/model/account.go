package model

import (
	"time"

	"github.com/google/uuid"

	"toran/server/api"
)

// User is a person who has proved a phone number or an e-mail address. It belongs to no account.
type User struct {
	ID        uuid.UUID
	Phone     *string
	Email     *string
	CreatedAt time.Time
}

// Account is one business. Its ID equals its AccountID.
type Account struct {
	Synced
	Name        string    `json:"name"`
	OwnerUserID uuid.UUID `json:"ownerUserId"`
	CreatedAt   time.Time `json:"createdAt" gorm:"autoCreateTime:false"`
}

// Member is a user's role in an account, or an invitation while UserID is nil.
type Member struct {
	Synced
	UserID   *uuid.UUID `json:"userId"`
	Role     api.Role   `json:"role"`
	VenueIDs IDs        `json:"venueIds"`
	Active   bool       `json:"active"`
	Name     string     `json:"name"`
	Phone    *string    `json:"phone"`
	Email    *string    `json:"email"`
}

// RolePermission holds the permissions of one role other than owner.
type RolePermission struct {
	Synced
	Role  api.Role         `json:"role"`
	Flags []api.Permission `json:"flags" gorm:"serializer:json"`
}

// AppliedMutation records that a mutation is stored, so that a replay of it changes nothing.
type AppliedMutation struct {
	Synced
}
