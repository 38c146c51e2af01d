package media

import (
	"bufio"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"io"

	"lashfolio/server/internal/records"
)

const (
	markerBytes = 2
	lengthBytes = 2

	baselineFrameMarker     = 0xFFC0
	huffmanTableMarker      = 0xFFC4
	quantizationTableMarker = 0xFFDB
	commentMarker           = 0xFFFE
)

// readJPEGSize fails with CodeInvalidPhoto unless file starts as the kind of JPEG that the app sends. A progressive,
// RGB or CMYK file of the same size takes up to five times the memory to decode.
func readJPEGSize(file io.ReaderAt) (image.Point, error) {
	config, err := jpeg.DecodeConfig(io.NewSectionReader(file, 0, records.MaxPhotoBytes))
	if err != nil {
		return image.Point{}, records.Errorf(records.CodeInvalidPhoto, "file is not a JPEG: %v", err)
	}
	size := image.Pt(config.Width, config.Height)
	if min(size.X, size.Y) < 1 || getLongSide(size) > records.MaxPhotoSidePixels {
		return image.Point{}, records.Errorf(records.CodeInvalidPhoto,
			"file is %d × %d pixels; each side must be 1 to %d", size.X, size.Y, records.MaxPhotoSidePixels)
	}
	if !isBaselineJPEG(file) || (config.ColorModel != color.YCbCrModel && config.ColorModel != color.GrayModel) {
		return image.Point{}, records.Errorf(records.CodeInvalidPhoto, "file must be a baseline JPEG in YCbCr or grayscale")
	}
	return size, nil
}

// isBaselineJPEG skips table and metadata segments to the frame header, whose type jpeg.DecodeConfig does not report.
func isBaselineJPEG(file io.ReaderAt) bool {
	reader := bufio.NewReader(io.NewSectionReader(file, markerBytes, records.MaxPhotoBytes))
	var segment struct{ Marker, Length uint16 }
	for binary.Read(reader, binary.BigEndian, &segment) == nil {
		if !isTableOrMetadataMarker(segment.Marker) {
			return segment.Marker == baselineFrameMarker
		}
		if _, err := reader.Discard(int(segment.Length) - lengthBytes); err != nil {
			return false
		}
	}
	return false
}

func isTableOrMetadataMarker(marker uint16) bool {
	return marker == huffmanTableMarker || (marker >= quantizationTableMarker && marker <= commentMarker)
}
