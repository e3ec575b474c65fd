package capture

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

// fileStore keeps images under names that the server generates, so no request names a path.
type fileStore struct {
	directory string
}

func openFileStore(directory string) (fileStore, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return fileStore{}, fmt.Errorf("create UPLOAD_DIRECTORY: %w", err)
	}
	return fileStore{directory: directory}, nil
}

func (f fileStore) getPath(fileID uuid.UUID) string {
	return filepath.Join(f.directory, fileID.String()+".jpg")
}

func (f fileStore) write(fileID uuid.UUID, content []byte) error {
	return os.WriteFile(f.getPath(fileID), content, 0o600)
}

func (f fileStore) read(fileID uuid.UUID) ([]byte, error) {
	return os.ReadFile(f.getPath(fileID))
}

// delete succeeds when the file is already gone, since another replica may have deleted it.
func (f fileStore) delete(fileID uuid.UUID) error {
	if err := os.Remove(f.getPath(fileID)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
