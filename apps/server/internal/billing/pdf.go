package billing

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
	"toran/server/internal/filestore"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

var pdfSignature = []byte("%PDF-")

// PDFs stores the PDF that a phone rendered for an invoice, payment or credit note, so that every
// phone shares the same file.
type PDFs struct {
	Engine *sync.Engine
	Files  filestore.Store
}

// document is the record that a PDF belongs to.
type document struct {
	Entity string
	// VenueID is the current venue of the record's booking.
	VenueID uuid.UUID
}

// Store keeps content unless the record already has a PDF. Only a member who may write the record
// may supply its PDF, because the first upload is permanent.
func (p PDFs) Store(ctx context.Context, actor access.Actor, id uuid.UUID, content []byte) error {
	target, err := p.findDocument(ctx, actor, id)
	if err != nil {
		return err
	}
	permission := api.PermissionInvoiceIssue
	if target.Entity == "payment" {
		permission = api.PermissionPaymentWrite
	}
	if err := actor.Require(permission); err != nil {
		return err
	}
	if !bytes.HasPrefix(content, pdfSignature) {
		return apperror.New(api.ErrorCodeFileUnreadable, "the body must be a PDF")
	}

	// The file is created under the account's lock, so that it cannot outlive a concurrent deletion
	// of the account.
	return p.Engine.Write(ctx, actor, func(tx *sync.Tx) error {
		hadPdf, err := markHasPdf(tx, target.Entity, id)
		if err != nil {
			return err
		}
		if !hadPdf {
			// After a restore of the database, a leftover file shows a number that the record no longer has.
			if err := p.Files.Delete(ctx, actor.AccountID, id); err != nil {
				return fmt.Errorf("delete leftover PDF: %w", err)
			}
		}
		if err := p.Files.Create(ctx, actor.AccountID, id, content); err != nil {
			return fmt.Errorf("store PDF: %w", err)
		}
		return nil
	})
}

// Read returns the stored PDF of a record that the actor may see.
func (p PDFs) Read(ctx context.Context, actor access.Actor, id uuid.UUID) ([]byte, error) {
	if _, err := p.findDocument(ctx, actor, id); err != nil {
		return nil, err
	}
	content, err := p.Files.Read(ctx, actor.AccountID, id)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.New(api.ErrorCodeNotFound, "document %s has no stored PDF", id)
	}
	return content, err
}

func (p PDFs) findDocument(ctx context.Context, actor access.Actor, id uuid.UUID) (document, error) {
	if err := actor.Require(api.PermissionPaymentRead); err != nil {
		return document{}, err
	}
	var matches []document
	err := p.Engine.DB().WithContext(ctx).Raw(`
		SELECT d.entity, b.venue_id
		FROM (
			SELECT 'invoice' AS entity, account_id, id, booking_id FROM invoices
			UNION ALL SELECT 'payment', account_id, id, booking_id FROM payments
			UNION ALL SELECT 'creditNote', account_id, id, booking_id FROM credit_notes
		) d
		JOIN bookings b ON b.account_id = d.account_id AND b.id = d.booking_id
		WHERE d.account_id = ? AND d.id = ?`, actor.AccountID, id).Scan(&matches).Error
	switch {
	case err != nil:
		return document{}, fmt.Errorf("find document: %w", err)
	case len(matches) == 0:
		return document{}, apperror.New(api.ErrorCodeNotFound, "no invoice, payment or credit note has id %s", id)
	case len(matches) > 1:
		// Clients choose ids, and files are named by id: a payment must not open an invoice's file.
		return document{}, apperror.New(api.ErrorCodeDuplicateRecord, "several documents have id %s", id)
	}
	return matches[0], actor.RequireVenue(matches[0].VenueID)
}

// markHasPdf sets hasPdf on the record id of entity, and returns its previous value.
func markHasPdf(tx *sync.Tx, entity string, id uuid.UUID) (hadPdf bool, err error) {
	switch entity {
	case "payment":
		return setFlag(tx, id, func(payment *model.Payment) *bool { return &payment.HasPdf })
	case "invoice":
		return setFlag(tx, id, func(invoice *model.Invoice) *bool { return &invoice.HasPdf })
	default:
		return setFlag(tx, id, func(note *model.CreditNote) *bool { return &note.HasPdf })
	}
}

func setFlag[Record any, Pointer interface {
	*Record
	model.Record
}](tx *sync.Tx, id uuid.UUID, getField func(Pointer) *bool) (wasSet bool, err error) {
	record, err := sync.Get[Record](tx, id)
	if err != nil {
		return false, err
	}
	if *getField(record) {
		return true, nil
	}
	*getField(record) = true
	sync.Save(tx, Pointer(record))
	return false, nil
}
