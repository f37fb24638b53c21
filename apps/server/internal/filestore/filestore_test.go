package filestore_test

import (
	"io/fs"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/internal/filestore"
)

func TestCreateKeepsFirstContent(t *testing.T) {
	store := filestore.Disk{Directory: t.TempDir()}
	accountID, documentID := uuid.New(), uuid.New()
	require.NoError(t, store.Create(t.Context(), accountID, documentID, []byte("first")))

	require.NoError(t, store.Create(t.Context(), accountID, documentID, []byte("second")))

	actual, err := store.Read(t.Context(), accountID, documentID)
	require.NoError(t, err)
	assert.Equal(t, "first", string(actual))
}

func TestDeleteAccountRemovesOnlyThatAccountsFiles(t *testing.T) {
	store := filestore.Disk{Directory: t.TempDir()}
	deletedAccountID, otherAccountID, documentID := uuid.New(), uuid.New(), uuid.New()
	require.NoError(t, store.Create(t.Context(), deletedAccountID, documentID, []byte("deleted")))
	require.NoError(t, store.Create(t.Context(), otherAccountID, documentID, []byte("kept")))

	require.NoError(t, store.DeleteAccount(t.Context(), deletedAccountID))

	_, err := store.Read(t.Context(), deletedAccountID, documentID)
	require.ErrorIs(t, err, fs.ErrNotExist)
	_, err = store.Read(t.Context(), otherAccountID, documentID)
	assert.NoError(t, err)
}
