package router

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/semaphore"
)

// maxConcurrentUploads bounds memory: validating and parsing an upload makes several copies of it.
const maxConcurrentUploads = 2

// limitBodies applies each operation's size limit, and handles few uploads at a time. An upload
// is first received into a temporary file, so that a slow connection delays no other.
func limitBodies() gin.HandlerFunc {
	uploadSlots := semaphore.NewWeighted(maxConcurrentUploads)
	return func(c *gin.Context) {
		maxBodyBytes := getOperation(c).maxBodyBytes
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
		if maxBodyBytes <= defaultMaxBodyBytes {
			return
		}
		if err := handleUpload(c, uploadSlots); err != nil {
			abortWithError(c, err)
		}
	}
}

func handleUpload(c *gin.Context, slots *semaphore.Weighted) (err error) {
	file, err := os.CreateTemp("", "sunslate-upload-")
	if err != nil {
		return fmt.Errorf("create temporary file: %w", err)
	}
	defer func() { err = errors.Join(err, file.Close(), os.Remove(file.Name())) }()

	sizeBytes, err := io.Copy(file, c.Request.Body)
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return fmt.Errorf("write temporary file: %w", err)
	}
	if err != nil {
		// toAppError reports an *http.MaxBytesError in err as body_too_large.
		return errors.Join(errMalformedRequest, err)
	}

	if err := slots.Acquire(c.Request.Context(), 1); err != nil {
		return fmt.Errorf("wait for an upload slot: %w", err)
	}
	defer slots.Release(1)
	c.Request.Body = io.NopCloser(io.NewSectionReader(file, 0, sizeBytes))
	c.Next()
	return nil
}
