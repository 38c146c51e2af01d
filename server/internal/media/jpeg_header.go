package media

import (
	"bufio"
	"encoding/binary"
	"image/color"
	"image/jpeg"
	"io"

	"lashfolio/server/internal/records"
)

const (
	startMarkerBytes   = 2
	segmentLengthBytes = 2

	baselineFrameMarker     = 0xFFC0
	huffmanTableMarker      = 0xFFC4
	quantizationTableMarker = 0xFFDB
	commentMarker           = 0xFFFE
)

// validateJPEGHeader fails with CodeInvalidPhoto unless file starts as the kind of JPEG that the app sends. A
// progressive, RGB or CMYK file of the same size takes up to five times the memory to decode.
func validateJPEGHeader(file io.ReaderAt) error {
	config, err := jpeg.DecodeConfig(io.NewSectionReader(file, 0, records.MaxPhotoBytes))
	if err != nil {
		return records.Errorf(records.CodeInvalidPhoto, "file is not a JPEG: %v", err)
	}
	if min(config.Width, config.Height) < 1 || max(config.Width, config.Height) > records.MaxPhotoSidePixels {
		return records.Errorf(records.CodeInvalidPhoto,
			"file is %d × %d pixels; each side must be 1 to %d", config.Width, config.Height, records.MaxPhotoSidePixels)
	}
	if !isBaselineJPEG(file) || (config.ColorModel != color.YCbCrModel && config.ColorModel != color.GrayModel) {
		return records.Errorf(records.CodeInvalidPhoto, "file must be a baseline JPEG in YCbCr or grayscale")
	}
	return nil
}

// isBaselineJPEG skips table and metadata segments to the frame header, whose type jpeg.DecodeConfig does not report.
func isBaselineJPEG(file io.ReaderAt) bool {
	reader := bufio.NewReader(io.NewSectionReader(file, startMarkerBytes, records.MaxPhotoBytes))
	var segment struct{ Marker, Length uint16 }
	for binary.Read(reader, binary.BigEndian, &segment) == nil {
		if !isTableOrMetadataMarker(segment.Marker) {
			return segment.Marker == baselineFrameMarker
		}
		if _, err := reader.Discard(int(segment.Length) - segmentLengthBytes); err != nil {
			return false
		}
	}
	return false
}

// isTableOrMetadataMarker relies on the order of the markers: those of restart intervals, JFIF and Exif lie in its range.
func isTableOrMetadataMarker(marker uint16) bool {
	return marker == huffmanTableMarker || (marker >= quantizationTableMarker && marker <= commentMarker)
}
