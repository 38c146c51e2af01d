package export

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"slices"
	"time"

	"github.com/klauspost/compress/zip"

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

// archive is one export in progress. directory holds its temporary files.
type archive struct {
	directory string
	storage   media.ObjectStorage
	createdAt time.Time
}

// writeZIP streams the record files and then the photos. Only the ZIP's directory of entry names stays in memory.
func (a *archive) writeZIP(ctx context.Context, output io.Writer) error {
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

func (a *archive) saveSnapshot(ctx context.Context, snapshot postgres.Snapshot) error {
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

func (a *archive) readFile(file snapshotFile, read func(content io.Reader) error) error {
	input, err := os.Open(filepath.Join(a.directory, file.name))
	if err != nil {
		return err
	}
	return errors.Join(read(input), input.Close())
}

func (a *archive) addEntry(zipWriter *zip.Writer, path string, content io.Reader) error {
	// Photos are deflated too, because some extractors cannot read a stored entry whose size follows its data.
	// Unlike archive/zip, this package spends almost no time on data that does not compress.
	entry, err := zipWriter.CreateHeader(&zip.FileHeader{Name: path, Method: zip.Deflate, Modified: a.createdAt})
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, content)
	return err
}
