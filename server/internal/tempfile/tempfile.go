// Package tempfile holds users' data on disk for the length of one request.
package tempfile

import (
	"errors"
	"fmt"
	"os"
)

// Create returns an open file that has no directory entry. The system frees its content when the file is closed or the
// process ends, so a killed server leaves nothing in the temporary directory.
func Create() (*os.File, error) {
	file, err := os.CreateTemp("", "lashfolio-")
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	if err := os.Remove(file.Name()); err != nil {
		return nil, errors.Join(fmt.Errorf("unlink temporary file: %w", err), file.Close())
	}
	return file, nil
}
