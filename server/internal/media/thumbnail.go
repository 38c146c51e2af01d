package media

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"

	"golang.org/x/image/draw"
)

const (
	thumbnailSidePixels = 400
	thumbnailQuality    = 80
)

// encodeThumbnail returns a JPEG whose long side is thumbnailSidePixels. A smaller source keeps its size.
func encodeThumbnail(source image.Image) ([]byte, error) {
	size := calculateThumbnailSize(source.Bounds().Size())

	// Catmull-Rom keeps single lashes sharp, but its time and memory grow with the source. Halving first averages
	// each 2 × 2 block, which costs far less and does not alias.
	for getLongSide(source.Bounds().Size()) >= 2*thumbnailSidePixels {
		halfSize := source.Bounds().Size().Add(image.Pt(1, 1)).Div(2)
		source = scaleImage(source, halfSize, draw.ApproxBiLinear)
	}
	thumbnail := scaleImage(source, size, draw.CatmullRom)

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, thumbnail, &jpeg.Options{Quality: thumbnailQuality}); err != nil {
		return nil, fmt.Errorf("encode thumbnail: %w", err)
	}
	return encoded.Bytes(), nil
}

func calculateThumbnailSize(sourceSize image.Point) image.Point {
	longSide := getLongSide(sourceSize)
	if longSide <= thumbnailSidePixels {
		return sourceSize
	}
	size := sourceSize.Mul(thumbnailSidePixels).Div(longSide)
	return image.Pt(max(size.X, 1), max(size.Y, 1))
}

func getLongSide(size image.Point) int {
	return max(size.X, size.Y)
}

func scaleImage(source image.Image, size image.Point, scaler draw.Scaler) image.Image {
	scaled := image.NewRGBA(image.Rectangle{Max: size})
	scaler.Scale(scaled, scaled.Bounds(), source, source.Bounds(), draw.Src, nil)
	return scaled
}
