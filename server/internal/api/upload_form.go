package api

import (
	"errors"
	"fmt"
	"io/fs"
	"mime/multipart"
	"net/http"
	"net/url"
	"os"
	"strconv"

	"github.com/google/uuid"

	"lashfolio/server/internal/media"
	"lashfolio/server/internal/records"
)

const (
	// maxUploadBodyBytes allows for the form's other fields and its boundaries.
	maxUploadBodyBytes = records.MaxPhotoBytes + 16<<10
	// A file over maxUploadMemoryBytes waits for the decoder in a temporary file.
	maxUploadMemoryBytes = 64 << 10
)

var errPhotoTooLarge = records.Errorf(records.CodePayloadTooLarge, "file exceeds %d bytes", records.MaxPhotoBytes)

// readUploadForm reads the whole body. The caller removes the form's temporary files.
func readUploadForm(w http.ResponseWriter, r *http.Request) (*multipart.Form, error) {
	if r.ContentLength > maxUploadBodyBytes {
		return nil, errPhotoTooLarge
	}
	r.Body = uploadReader{
		ReadCloser: http.MaxBytesReader(w, r.Body, maxUploadBodyBytes),
		controller: http.NewResponseController(w),
	}
	reader, err := r.MultipartReader()
	if err != nil {
		return nil, records.Errorf(records.CodeInvalidRequest, "Content-Type must be multipart/form-data with a boundary")
	}
	form, err := reader.ReadForm(maxUploadMemoryBytes)
	if err != nil {
		return nil, convertFormError(err)
	}
	return form, nil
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

// parseUploadForm validates the fields of UploadPhotoRequest. The caller closes the upload's File.
func parseUploadForm(form *multipart.Form) (media.Upload, error) {
	values := url.Values(form.Value)
	photoID, err := uuid.Parse(values.Get("id"))
	if err != nil {
		return media.Upload{}, records.Errorf(records.CodeInvalidRequest, "id must be a UUID")
	}
	setID, err := uuid.Parse(values.Get("setId"))
	if err != nil {
		return media.Upload{}, records.Errorf(records.CodeInvalidRequest, "setId must be a UUID")
	}
	position, err := strconv.ParseInt(values.Get("position"), 10, 32)
	if err != nil || position < 0 {
		return media.Upload{}, records.Errorf(records.CodeInvalidRequest, "position must be a non-negative 32-bit integer")
	}

	fileHeaders := form.File["file"]
	if len(fileHeaders) != 1 {
		return media.Upload{}, records.Errorf(records.CodeInvalidRequest, "file must be one part with a filename")
	}
	if fileHeaders[0].Size > records.MaxPhotoBytes {
		return media.Upload{}, errPhotoTooLarge
	}
	file, err := fileHeaders[0].Open()
	if err != nil {
		return media.Upload{}, fmt.Errorf("open uploaded photo %s: %w", photoID, err)
	}
	return media.Upload{PhotoID: photoID, SetID: setID, Position: int32(position), File: file}, nil
}
