package export

import (
	"archive/zip"
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"slices"
	"time"

	"lashfolio/server/internal/media"
	"lashfolio/server/internal/postgres"
)

// snapshotFile is a temporary file that is written from the database.
type snapshotFile struct {
	name  string
	write func(ctx context.Context, snapshot postgres.Snapshot, output io.Writer) error
}

var (
	recordFiles = []snapshotFile{
		{name: "clients.csv", write: clientTable.writeCSV},
		{name: "sets.csv", write: lashSetTable.writeCSV},
		{name: "patch_tests.csv", write: patchTestTable.writeCSV},
		{name: "records.json", write: writeRecordsJSON},
	}
	// photoListFile names the objects to download. It is not an entry of the ZIP.
	photoListFile = snapshotFile{name: "photo_list.jsonl", write: writePhotoList}
)

// Archive is an export that is ready to be downloaded.
type Archive struct {
	directory string
	storage   media.ObjectStorage
	createdAt time.Time
}

// FileName returns the name under which a browser saves the ZIP.
func (a *Archive) FileName() string {
	return "lashfolio-" + a.createdAt.UTC().Format(time.DateOnly) + ".zip"
}

// WriteZIP streams the record files and then the photos. Only the ZIP's directory of entry names stays in memory.
func (a *Archive) WriteZIP(ctx context.Context, output io.Writer) error {
	zipWriter := zip.NewWriter(output)
	for _, file := range recordFiles {
		err := a.readFile(file, func(content io.Reader) error { return a.addEntry(zipWriter, file.name, content) })
		if err != nil {
			return fmt.Errorf("add %s: %w", file.name, err)
		}
	}
	err := a.readFile(photoListFile, func(photoList io.Reader) error { return a.addPhotos(ctx, zipWriter, photoList) })
	if err != nil {
		return fmt.Errorf("add photos: %w", err)
	}
	return zipWriter.Close()
}

// Close removes the temporary files.
func (a *Archive) Close() error {
	return os.RemoveAll(a.directory)
}

func (a *Archive) saveSnapshot(ctx context.Context, snapshot postgres.Snapshot) error {
	for _, file := range append(slices.Clone(recordFiles), photoListFile) {
		output, err := os.Create(filepath.Join(a.directory, file.name))
		if err != nil {
			return err
		}
		buffer := bufio.NewWriter(output)
		if err := errors.Join(file.write(ctx, snapshot, buffer), buffer.Flush(), output.Close()); err != nil {
			return fmt.Errorf("write %s: %w", file.name, err)
		}
	}
	return nil
}

func (a *Archive) readFile(file snapshotFile, read func(content io.Reader) error) error {
	input, err := os.Open(filepath.Join(a.directory, file.name))
	if err != nil {
		return err
	}
	return errors.Join(read(input), input.Close())
}

func (a *Archive) addEntry(zipWriter *zip.Writer, path string, content io.Reader) error {
	// Photos are deflated too, because some extractors cannot read a stored entry whose size follows its data.
	entry, err := zipWriter.CreateHeader(&zip.FileHeader{Name: path, Method: zip.Deflate, Modified: a.createdAt})
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, content)
	return err
}
