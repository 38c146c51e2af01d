export const ALL_LAYERS = {
  fanSize: 4,
  spikes: {count: 7, extraLengthMm: 3, curl: 'D', thicknessMm: 0.07},
  classics: {thicknessMm: 0.15},
  accent: {color: 'purple', startIndex: 7, endIndex: 8},
  bottom: {lengthMm: 6, curl: 'B', thicknessMm: 0.1},
};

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

/** @returns {import('../zones').Zone[]} `lengthsMm` on both eyes, from the inner corner. */
export function createZones(lengthsMm, overrides) {
  return ['R', 'L'].flatMap(eye =>
    lengthsMm.map((lengthMm, offset) => createZone({eye, index: offset + 1, lengthMm, ...overrides})),
  );
}
