// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export const LIMITS = {
  freeClientCount: 5,
  freeSetCountPerClient: 10,
  photoCountPerSet: 12,
  mapPointCount: 5000,
  syncPageItemCount: 500,
  pushBatchBytes: 524288,
  pullPageBytes: 1048576,
  pushBodyBytes: 2097152,
  pushObjectCount: 50000,
  photoBytes: 10485760,
  photoSidePixels: 2048,
  concurrentPushCount: 4,
  concurrentPullCount: 8,
  concurrentUploadCount: 2,
  concurrentExportCount: 2,
};

export const SCHEMAS = {
  ClientFields: {
    properties: {
      name: {minLength: 1, maxLength: 80, pattern: '\\S'},
      phone: {minLength: 7, maxLength: 20, pattern: '^[0-9 +()-]{7,20}$'},
      email: {maxLength: 254, pattern: '^[^\\s@]+@[^\\s@]+\\.[^\\s@]+$'},
      handle: {maxLength: 64},
      hasAllergy: {},
      allergyDetails: {maxLength: 500},
      allergyCheckedDate: {},
      preferences: {maxLength: 1000},
      notes: {maxLength: 2000},
      eyeShape: {
        enum: ['almond', 'round', 'hooded', 'monolid', 'upturned', 'downturned', 'deep_set', 'close_set', 'wide_set'],
      },
      lashCondition: {enum: ['fine', 'average', 'strong', 'sparse', 'damaged']},
    },
  },
  LashSetFields: {
    properties: {
      date: {},
      styleName: {maxLength: 80},
      type: {enum: ['classic', 'hybrid', 'volume', 'mega', 'lift', 'other']},
      visitType: {enum: ['full', 'infill', 'removal']},
      products: {maxLength: 500},
      glue: {maxLength: 120},
      glueBatch: {maxLength: 40},
      durationMin: {minimum: 0, maximum: 600},
      retentionPercent: {minimum: 0, maximum: 100},
      humidityPercent: {minimum: 0, maximum: 100},
      notes: {maxLength: 2000},
      map: {},
    },
  },
  PatchTestFields: {
    properties: {
      date: {},
      result: {enum: ['pending', 'passed', 'reacted', 'declined']},
      productName: {maxLength: 120},
      notes: {maxLength: 500},
    },
  },
  SavedMapFields: {properties: {name: {minLength: 1, maxLength: 40, pattern: '\\S'}, map: {}}},
  LashMap: {
    properties: {
      presetKey: {enum: ['natural', 'doll', 'cat', 'squirrel', 'open_eye']},
      zones: {maxItems: 16},
      strokes: {maxItems: 100},
    },
  },
  LashMapZone: {
    properties: {
      eye: {enum: ['L', 'R']},
      index: {minimum: 1, maximum: 8},
      lengthMm: {minimum: 6, maximum: 18, multipleOf: 0.5},
      curl: {enum: ['J', 'B', 'C', 'CC', 'D', 'DD', 'L', 'M']},
      thicknessMm: {minimum: 0.03, maximum: 0.25},
    },
  },
  LashMapStroke: {properties: {color: {pattern: '^#[0-9A-Fa-f]{6}$'}, width: {minimum: 1, maximum: 12}, points: {}}},
};
