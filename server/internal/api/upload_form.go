package api

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"net/url"
	"os"
	"strconv"
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/media"
	"lashfolio/server/internal/records"
)

const (
	// maxUploadBodyBytes allows for the form's other fields and its boundaries.
	maxUploadBodyBytes = records.MaxPhotoBytes + 16<<10
	maxUploadPartCount = 16
	maxFormValueBytes  = 256
)

var errPhotoTooLarge = records.Errorf(records.CodePayloadTooLarge, "file exceeds %d bytes", records.MaxPhotoBytes)

// uploadForm is a multipart body that has been read to its end.
type uploadForm struct {
	values url.Values
	// file receives the part named "file". multipart.Reader.ReadForm would leave its own copy behind after a crash.
	file          *os.File
	fileByteCount int64
	filePartCount int
}

// readUpload reads the whole body, and writes the photo to file.
func readUpload(w http.ResponseWriter, r *http.Request, file *os.File) (media.Upload, error) {
	if r.ContentLength > maxUploadBodyBytes {
		return media.Upload{}, errPhotoTooLarge
	}
	r.Body = uploadReader{
		ReadCloser: http.MaxBytesReader(w, r.Body, maxUploadBodyBytes),
		controller: http.NewResponseController(w),
	}
	reader, err := r.MultipartReader()
	if err != nil {
		return media.Upload{}, records.Errorf(records.CodeInvalidRequest, "Content-Type must be multipart/form-data with a boundary")
	}
	form := &uploadForm{values: url.Values{}, file: file}
	if err := form.readParts(reader); err != nil {
		return media.Upload{}, convertFormError(err)
	}
	return form.parseUpload()
}

func (f *uploadForm) readParts(reader *multipart.Reader) error {
	for range maxUploadPartCount {
		part, err := reader.NextPart()
		// NextPart wraps io.EOF when the body ends before its last boundary.
		if err == io.EOF {
			return nil
		}
		if err != nil {
			return err
		}
		if err := f.readPart(part); err != nil {
			return err
		}
	}
	return multipart.ErrMessageTooLarge
}

func (f *uploadForm) readPart(part *multipart.Part) (err error) {
	if part.FormName() == "file" {
		f.filePartCount++
		f.fileByteCount, err = io.Copy(f.file, part)
		return err
	}
	value, err := io.ReadAll(io.LimitReader(part, maxFormValueBytes))
	f.values.Add(part.FormName(), string(value))
	return err
}

// convertFormError keeps a stalled upload and a full disk apart from a bad request, which the app does not repeat.
func convertFormError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errPhotoTooLarge
	}
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError || errors.Is(err, os.ErrDeadlineExceeded) {
		return fmt.Errorf("%w: %w", records.Errorf(records.CodeServiceUnavailable, "the upload was interrupted"), err)
	}
	return records.Errorf(records.CodeInvalidRequest, "the multipart body is malformed or incomplete")
}

// parseUpload validates the fields of UploadPhotoRequest.
func (f *uploadForm) parseUpload() (media.Upload, error) {
	photoID, err := uuid.Parse(f.values.Get("id"))
	if err != nil {
		return media.Upload{}, records.Errorf(records.CodeInvalidRequest, "id must be a UUID")
	}
	if f.values.Has("setId") && f.values.Has("clientId") {
		return media.Upload{}, records.Errorf(records.CodeInvalidRequest, "setId and clientId exclude each other")
	}
	entity := records.EntityPhoto
	if f.values.Has("clientId") {
		entity = records.EntityFormPhoto
	}
	parentField := entity.Definition().ParentField
	parentID, err := uuid.Parse(f.values.Get(parentField))
	if err != nil {
		return media.Upload{}, records.Errorf(records.CodeInvalidRequest, "%s must be a UUID", parentField)
	}
	var createdAt time.Time
	if f.values.Has("createdAt") {
		if createdAt, err = records.ParseTimestamp(f.values.Get("createdAt")); err != nil {
			return media.Upload{}, records.Errorf(records.CodeInvalidRequest, "createdAt must be an RFC 3339 timestamp")
		}
	}
	position, err := strconv.ParseInt(f.values.Get("position"), 10, 32)
	if err != nil || position < 0 {
		return media.Upload{}, records.Errorf(records.CodeInvalidRequest, "position must be a non-negative 32-bit integer")
	}
	if f.filePartCount != 1 {
		return media.Upload{}, records.Errorf(records.CodeInvalidRequest, "file must be exactly one part")
	}
	if f.fileByteCount > records.MaxPhotoBytes {
		return media.Upload{}, errPhotoTooLarge
	}
	return media.Upload{
		Metadata: records.Metadata{Key: records.Key{Entity: entity, ID: photoID}, ParentID: &parentID, CreatedAt: createdAt},
		Position: int32(position),
		File:     io.NewSectionReader(f.file, 0, f.fileByteCount),
	}, nil
}
