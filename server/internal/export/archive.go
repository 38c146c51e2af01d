package export

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"slices"
	"time"

	"github.com/klauspost/compress/zip"

	"lashfolio/server/internal/media"
	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/tempfile"
)

// snapshotFile is a temporary file that is written from the database.
type snapshotFile struct {
	name         string
	writeContent func(ctx context.Context, snapshot postgres.Snapshot, output io.Writer) error
}

var (
	recordFiles = []snapshotFile{
		{name: "clients.csv", writeContent: clientTable.writeCSV},
		{name: "sets.csv", writeContent: lashSetTable.writeCSV},
		{name: "patch_tests.csv", writeContent: patchTestTable.writeCSV},
		{name: "records.json", writeContent: writeRecordsJSON},
	}
	// photoListFile names the objects to download. It is not an entry of the ZIP.
	photoListFile = snapshotFile{name: "photo_list.jsonl", writeContent: writePhotoList}
	snapshotFiles = slices.Concat(recordFiles, []snapshotFile{photoListFile})
)

// archive is one export in progress. filesByName holds the content of each snapshotFile.
type archive struct {
	filesByName map[string]*os.File
	storage     media.ObjectStorage
	createdAt   time.Time
}

// writeZIP streams the record files and then the photos. Only the ZIP's directory of entry names stays in memory.
func (a *archive) writeZIP(ctx context.Context, output io.Writer) error {
	zipWriter := zip.NewWriter(output)
	for _, file := range recordFiles {
		if err := a.addEntry(zipWriter, file.name, a.filesByName[file.name]); err != nil {
			return fmt.Errorf("add %s: %w", file.name, err)
		}
	}
	if err := a.addPhotos(ctx, zipWriter, a.filesByName[photoListFile.name]); err != nil {
		return fmt.Errorf("add photos: %w", err)
	}
	return zipWriter.Close()
}

// saveSnapshot leaves each file open at its start.
func (a *archive) saveSnapshot(ctx context.Context, snapshot postgres.Snapshot) error {
	for _, file := range snapshotFiles {
		output, err := tempfile.Create()
		if err != nil {
			return err
		}
		a.filesByName[file.name] = output
		buffer := bufio.NewWriter(output)
		if err := errors.Join(file.writeContent(ctx, snapshot, buffer), buffer.Flush()); err != nil {
			return fmt.Errorf("write %s: %w", file.name, err)
		}
		if _, err := output.Seek(0, io.SeekStart); err != nil {
			return fmt.Errorf("rewind %s: %w", file.name, err)
		}
	}
	return nil
}

func (a *archive) closeFiles() (err error) {
	for _, file := range a.filesByName {
		err = errors.Join(err, file.Close())
	}
	return err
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
