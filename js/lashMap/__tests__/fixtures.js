export function createZone(overrides) {
  return {eye: 'R', index: 1, lengthMm: 10, curl: 'C', thicknessMm: 0.07, ...overrides};
}

export function createMap(overrides) {
  return {presetKey: null, zones: [], strokes: [], ...overrides};
}

/** @returns {import('../zones').Stroke[]} Distinct horizontal strokes on the right eye. */
export function createStrokes(strokeCount, pointCount = 2) {
  return Array.from({length: strokeCount}, (_stroke, strokeIndex) => ({
    color: '#C2338A',
    width: 3,
    points: Array.from({length: pointCount}, (_point, pointIndex) => [pointIndex / 10000, strokeIndex / 100]),
  }));
}
