package export

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"regexp"
	"strings"

	"github.com/klauspost/compress/zip"

	"lashfolio/server/internal/media"
	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

const missingPhotoNotice = "This photo was no longer stored when the export reached it. It may have been deleted during the download.\r\n"

var unsafePathCharacters = regexp.MustCompile(`[^\p{L}\p{M}\p{N}]+`)

type photoListEntry struct {
	StorageKey string
	Path       string
}

// buildPhotoPath returns a path that is valid on every file system, such as "photos/Mara Vint 7d0c1f5e/2026-09-14
// <photo id>.jpg", or "form <photo id>.jpg" there. The start of the client's id separates clients with the same name.
func buildPhotoPath(photo postgres.SnapshotPhoto) string {
	safeName := unsafePathCharacters.ReplaceAllString(photo.ClientName, " ")
	directory := strings.Join(strings.Fields(fmt.Sprintf("%.40s %.8s", safeName, photo.ClientID)), " ")
	return fmt.Sprintf("photos/%s/%s %s.jpg", directory, cmp.Or(photo.SetDate, "form"), photo.ID)
}

func writePhotoList(ctx context.Context, snapshot postgres.Snapshot, output io.Writer) error {
	encoder := json.NewEncoder(output)
	writeEntry := func(photo postgres.SnapshotPhoto) error {
		return encoder.Encode(photoListEntry{StorageKey: photo.StorageKey, Path: buildPhotoPath(photo)})
	}
	for _, definition := range records.Definitions {
		if definition.IsPhoto {
			if err := snapshot.VisitPhotos(ctx, definition.Entity, writeEntry); err != nil {
				return err
			}
		}
	}
	return nil
}

func (a *archive) addPhotos(ctx context.Context, zipWriter *zip.Writer, photoList io.Reader) error {
	decoder := json.NewDecoder(photoList)
	for {
		var photo photoListEntry
		err := decoder.Decode(&photo)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := a.addPhoto(ctx, zipWriter, photo); err != nil {
			return err
		}
	}
}

func (a *archive) addPhoto(ctx context.Context, zipWriter *zip.Writer, photo photoListEntry) error {
	object, err := a.storage.GetObject(ctx, photo.StorageKey)
	if errors.Is(err, media.ErrObjectNotFound) {
		return a.addEntry(zipWriter, photo.Path+".missing.txt", strings.NewReader(missingPhotoNotice))
	}
	if err != nil {
		return err
	}
	return errors.Join(a.addEntry(zipWriter, photo.Path, object.Body), object.Body.Close())
}
