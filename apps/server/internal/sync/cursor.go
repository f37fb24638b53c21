package sync

import (
	"crypto/sha256"
	"encoding/base64"
	"encoding/binary"
	"fmt"

	"toran/server/internal/access"
)

const scopeSize = 16

// cursor is a device's position in its account's versions.
type cursor struct {
	// scope is a hash of the epoch and of everything that decides what the member may see.
	scope [scopeSize]byte
	// version is the highest version that the device has.
	version int64
	// startVersion is the account's version when the device began from nothing. It never received a
	// record that was deleted by then, so it needs no such tombstone.
	startVersion int64
}

func computeScope(actor access.Actor) [scopeSize]byte {
	hash := sha256.Sum256(fmt.Append(nil,
		actor.Epoch, actor.AccountID, actor.MemberID, actor.Role, actor.Flags, actor.VenueIDs, actor.ResetVersion))
	return [scopeSize]byte(hash[:scopeSize])
}

func (c cursor) encode() string {
	encoded := binary.BigEndian.AppendUint64(c.scope[:], uint64(c.version))
	return base64.RawURLEncoding.EncodeToString(binary.BigEndian.AppendUint64(encoded, uint64(c.startVersion)))
}

// resumeCursor returns the cursor that text encodes if actor can continue from it. For any other text
// it returns a cursor at the beginning, and isReset unless text is empty.
func resumeCursor(text string, actor access.Actor) (position cursor, isReset bool) {
	beginning := cursor{scope: computeScope(actor), startVersion: actor.AccountVersion}
	decoded, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil || len(decoded) != scopeSize+16 {
		return beginning, text != ""
	}
	position = cursor{
		scope:        [scopeSize]byte(decoded),
		version:      int64(binary.BigEndian.Uint64(decoded[scopeSize:])),
		startVersion: int64(binary.BigEndian.Uint64(decoded[scopeSize+8:])),
	}
	// A version from the future means that the database was restored without a new epoch.
	isInRange := min(position.version, position.startVersion) >= 0 &&
		max(position.version, position.startVersion) <= actor.AccountVersion
	if position.scope != beginning.scope || !isInRange {
		return beginning, true
	}
	return position, false
}
