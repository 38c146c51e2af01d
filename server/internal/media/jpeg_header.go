package media

import (
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"io"

	"lashfolio/server/internal/records"
)

// What package jpeg and encodeThumbnail allocate. A sample is one color component of one pixel.
const (
	baselineBytesPerSample = 1
	// A progressive file also keeps a 32-bit coefficient for each sample until its last scan.
	progressiveBytesPerSample = 5
	// The samples of an RGB or CMYK file are copied to a second image.
	conversionBytesPerPixel = 4
	thumbnailBytesPerPixel  = 2
)

const (
	markerBytes = 2

	baselineFrameMarker     = 0xFFC0
	huffmanTableMarker      = 0xFFC4
	quantizationTableMarker = 0xFFDB
	commentMarker           = 0xFFFE
)

type jpegHeader struct {
	size       image.Point
	colorModel color.Model
	isBaseline bool
}

// readJPEGHeader fails with CodeInvalidPhoto unless file starts as a JPEG within MaxPhotoSidePixels.
func readJPEGHeader(file io.ReaderAt) (jpegHeader, error) {
	config, err := jpeg.DecodeConfig(io.NewSectionReader(file, 0, records.MaxPhotoBytes))
	if err != nil {
		return jpegHeader{}, records.Errorf(records.CodeInvalidPhoto, "file is not a JPEG: %v", err)
	}
	size := image.Pt(config.Width, config.Height)
	if min(size.X, size.Y) < 1 || getLongSide(size) > records.MaxPhotoSidePixels {
		return jpegHeader{}, records.Errorf(records.CodeInvalidPhoto,
			"file is %d × %d pixels; each side must be 1 to %d", size.X, size.Y, records.MaxPhotoSidePixels)
	}
	return jpegHeader{size: size, colorModel: config.ColorModel, isBaseline: isBaselineJPEG(file)}, nil
}

// estimateDecodingBytes assumes a color file without chroma subsampling.
func (h jpegHeader) estimateDecodingBytes() int64 {
	bytesPerSample := progressiveBytesPerSample
	if h.isBaseline {
		bytesPerSample = baselineBytesPerSample
	}
	bytesPerPixel := thumbnailBytesPerPixel
	switch h.colorModel {
	case color.CMYKModel:
		bytesPerPixel += 4*bytesPerSample + conversionBytesPerPixel
	case color.RGBAModel:
		bytesPerPixel += 3*bytesPerSample + conversionBytesPerPixel
	default:
		bytesPerPixel += 3 * bytesPerSample
	}
	return int64(h.size.X * h.size.Y * bytesPerPixel)
}

// isBaselineJPEG skips table and metadata segments to the frame header, whose type jpeg.DecodeConfig does not report.
func isBaselineJPEG(file io.ReaderAt) bool {
	var segment struct{ Marker, Length uint16 }
	for offset := int64(markerBytes); ; offset += markerBytes + int64(segment.Length) {
		if binary.Read(io.NewSectionReader(file, offset, records.MaxPhotoBytes), binary.BigEndian, &segment) != nil {
			return false
		}
		if !isTableOrMetadataMarker(segment.Marker) {
			return segment.Marker == baselineFrameMarker
		}
	}
}

func isTableOrMetadataMarker(marker uint16) bool {
	return marker == huffmanTableMarker || (marker >= quantizationTableMarker && marker <= commentMarker)
}
