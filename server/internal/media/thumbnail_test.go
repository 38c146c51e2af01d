package media

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestThumbnailAveragesLinesOfOnePixelWithoutAliasing(t *testing.T) {
	t.Parallel()
	stripes := image.NewGray(image.Rect(0, 0, 2048, 64))
	for index := 0; index < len(stripes.Pix); index += 2 {
		stripes.Pix[index] = 255
	}

	encoded, err := encodeThumbnail(stripes)

	require.NoError(t, err)
	thumbnail, err := jpeg.Decode(bytes.NewReader(encoded))
	require.NoError(t, err)
	for x := range 400 {
		require.InDelta(t, 127, color.GrayModel.Convert(thumbnail.At(x, 0)).(color.Gray).Y, 3)
	}
}
