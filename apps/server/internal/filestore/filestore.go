// Package filestore keeps the PDFs of an account's documents.
package filestore

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

// Store holds one immutable file for each document.
type Store interface {
	// Create stores content, unless the document already has a file.
	Create(ctx context.Context, accountID, documentID uuid.UUID, content []byte) error
	// Read returns an error that matches fs.ErrNotExist if the document has no file.
	Read(ctx context.Context, accountID, documentID uuid.UUID) ([]byte, error)
	// Delete removes the document's file, if it has one.
	Delete(ctx context.Context, accountID, documentID uuid.UUID) error
	// DeleteAccount removes all of an account's files.
	DeleteAccount(ctx context.Context, accountID uuid.UUID) error
}

// Disk is a Store in a local directory, with one subdirectory for each account.
type Disk struct {
	Directory string
}

// Create links a complete temporary file to its final name, so that a reader never sees a partial
// file and the first of two concurrent calls wins.
func (d Disk) Create(_ context.Context, accountID, documentID uuid.UUID, content []byte) (err error) {
	path := d.getPath(accountID, documentID)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return fmt.Errorf("create account directory: %w", err)
	}
	file, err := os.CreateTemp(filepath.Dir(path), "upload-*")
	if err != nil {
		return fmt.Errorf("create temporary file: %w", err)
	}
	defer func() { err = errors.Join(err, os.Remove(file.Name())) }()

	_, err = file.Write(content)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return fmt.Errorf("write temporary file: %w", err)
	}
	if err := os.Link(file.Name(), path); err != nil && !errors.Is(err, fs.ErrExist) {
		return fmt.Errorf("link document file: %w", err)
	}
	return nil
}

// Read implements Store.
func (d Disk) Read(_ context.Context, accountID, documentID uuid.UUID) ([]byte, error) {
	return os.ReadFile(d.getPath(accountID, documentID))
}

// Delete implements Store.
func (d Disk) Delete(_ context.Context, accountID, documentID uuid.UUID) error {
	return os.RemoveAll(d.getPath(accountID, documentID))
}

// DeleteAccount implements Store.
func (d Disk) DeleteAccount(_ context.Context, accountID uuid.UUID) error {
	return os.RemoveAll(filepath.Join(d.Directory, accountID.String()))
}

func (d Disk) getPath(accountID, documentID uuid.UUID) string {
	return filepath.Join(d.Directory, accountID.String(), documentID.String()+".pdf")
}
