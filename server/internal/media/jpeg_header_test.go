package media

import (
	"bytes"
	"runtime"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// This test is not parallel, because TotalAlloc counts the allocations of the whole process.
func TestEstimateMatchesAllocationsOfProgressiveFile(t *testing.T) {
	file := bytes.NewReader(readProgressiveJPEG(t))
	header, err := readJPEGHeader(file)
	require.NoError(t, err)

	var statsBefore, statsAfter runtime.MemStats
	runtime.ReadMemStats(&statsBefore)
	_, err = newDecoder().decodePhoto(t.Context(), file)
	runtime.ReadMemStats(&statsAfter)

	require.NoError(t, err)
	assert.InEpsilon(t, statsAfter.TotalAlloc-statsBefore.TotalAlloc, header.estimateDecodingBytes(), 0.1)
}

func TestBaselineFrameIsFoundAfterMetadata(t *testing.T) {
	t.Parallel()
	exifSegment := []byte("\xFF\xE1\x00\x08Exif\x00\x00")

	file := slices.Insert(encodeBaselineJPEG(t), 2, exifSegment...)

	assert.True(t, isBaselineJPEG(bytes.NewReader(file)))
}
