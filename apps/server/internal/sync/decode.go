package sync

import (
	"cmp"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/goccy/go-json"
	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/schema"
)

const (
	maxMutationCount = 500
	maxChangeCount   = 500
	// decodeChunkSize is the number of mutations that one goroutine decodes.
	decodeChunkSize = 32
)

// wireMutation is a Mutation before validation.
type wireMutation struct {
	ID        string       `json:"id"`
	UpdatedAt string       `json:"updatedAt"`
	Changes   []wireChange `json:"changes"`
}

type wireChange struct {
	Entity    string              `json:"entity"`
	ID        string              `json:"id"`
	Operation api.ChangeOperation `json:"operation"`
	Fields    map[string]any      `json:"fields"`
}

type pushedMutation struct {
	wireID    string
	id        uuid.UUID
	updatedAt time.Time
	// changes are in entity order, so that each record follows those that it refers to.
	changes []pushedChange
	// err rejects the mutation, unless it was applied before.
	err error
}

type pushedChange struct {
	entity    *Entity
	operation api.ChangeOperation
	// index is the position of the change on the wire.
	index  int
	fields []string
	// values holds the id, the pushed fields and, for a create, the defaults.
	values model.Record
}

func (e *Engine) decodePush(actor access.Actor, body []byte) ([]pushedMutation, error) {
	var request struct {
		// Each element is parsed on its own, so that an invalid one rejects only itself.
		Mutations []json.RawMessage `json:"mutations"`
	}
	if err := json.Unmarshal(body, &request); err != nil {
		return nil, apperror.New(api.ErrorCodeInvalidRequest, "body is not a PushRequest: %.200v", err)
	}
	if request.Mutations == nil {
		return nil, apperror.New(api.ErrorCodeInvalidRequest, "mutations is required")
	}
	if count := len(request.Mutations); count > maxMutationCount {
		return nil, apperror.New(api.ErrorCodeLimitExceeded, "mutation count (%d) must not exceed %d", count, maxMutationCount)
	}
	mutations := make([]pushedMutation, len(request.Mutations))
	// Decoding needs no lock and no database, so a large push spreads it over the cores.
	var decoders sync.WaitGroup
	for start := 0; start < len(mutations); start += decodeChunkSize {
		decoders.Go(func() {
			for index := start; index < min(start+decodeChunkSize, len(mutations)); index++ {
				mutations[index].err = e.decodeMutation(actor, request.Mutations[index], &mutations[index])
			}
		})
	}
	decoders.Wait()
	return mutations, nil
}

// decodeMutation fills mutation as far as it can, so that a rejection can name its id.
func (e *Engine) decodeMutation(actor access.Actor, encoded []byte, mutation *pushedMutation) (err error) {
	// Outside the request's goroutine, a panic would end the process.
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("decode mutation: panic: %v", value)
		}
	}()
	var wire wireMutation
	if err := json.Unmarshal(encoded, &wire); err != nil {
		mutation.wireID = findWireID(encoded)
		return apperror.New(api.ErrorCodeInvalidField, "element of mutations is not a Mutation: %.200v", err)
	}
	mutation.wireID = wire.ID
	if mutation.id, err = schema.ParseID(wire.ID); err != nil {
		return apperror.NewInvalidField("id", "mutation id: %v", err)
	}
	if mutation.updatedAt, err = schema.ParseTimestamp(wire.UpdatedAt); err != nil {
		return apperror.NewInvalidField("updatedAt", "updatedAt: %v", err)
	}
	if count := len(wire.Changes); count == 0 || count > maxChangeCount {
		return apperror.New(api.ErrorCodeLimitExceeded, "change count (%d) must be from 1 to %d", count, maxChangeCount)
	}
	changes := make([]pushedChange, len(wire.Changes))
	for index, wireChange := range wire.Changes {
		if changes[index], err = e.decodeChange(actor, wireChange); err != nil {
			return recordError{err, fmt.Sprintf("%.50s", wireChange.ID)}
		}
		changes[index].index = index
	}
	slices.SortStableFunc(changes, func(first, second pushedChange) int {
		return cmp.Compare(e.positions[first.entity.recordType], e.positions[second.entity.recordType])
	})
	mutation.changes = changes
	return nil
}

// findWireID returns the id of a mutation that has a property of the wrong type, or "" if it has none.
func findWireID(encoded []byte) string {
	var identified struct {
		ID string `json:"id"`
	}
	if err := json.Unmarshal(encoded, &identified); err != nil {
		return ""
	}
	return identified.ID
}
