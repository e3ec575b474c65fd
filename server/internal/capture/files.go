package capture

import (
	"errors"
	"fmt"
	"io"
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

// write returns once content is on disk, so that a committed row has its file after a power failure.
func (f fileStore) write(fileID uuid.UUID, content []byte) error {
	file, err := os.OpenFile(f.getPath(fileID), os.O_WRONLY|os.O_CREATE|os.O_TRUNC, 0o600)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func (f fileStore) open(fileID uuid.UUID) (file io.ReadCloser, sizeBytes int64, err error) {
	info, err := os.Stat(f.getPath(fileID))
	if err != nil {
		return nil, 0, err
	}
	file, err = os.Open(f.getPath(fileID))
	return file, info.Size(), err
}

// delete succeeds when the file is already gone, since another replica may have deleted it.
func (f fileStore) delete(fileID uuid.UUID) error {
	if err := os.Remove(f.getPath(fileID)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
