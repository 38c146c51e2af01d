// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export const LIMITS = {
  freeClientCount: 5,
  freeSetCountPerClient: 10,
  photoCountPerSet: 12,
  formPhotoCountPerClient: 12,
  savedMapCount: 200,
  patchTestCountPerClient: 200,
  unknownDeleteCount: 10000,
  supersededValueBytes: 262144,
  clientSupersededValueBytes: 65536,
  resolvedValueCount: 20,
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
      name: {maxLength: 80, minLength: 1, pattern: '[^\\p{Z}\\p{Cc}\\p{Cf}\\p{M}\\u115F\\u1160\\u2800\\u3164\\uFFA0]'},
      phone: {maxLength: 20, minLength: 7, pattern: '^[0-9 +()-]{7,20}$'},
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
      healthConditions: {
        maxItems: 8,
        items: {
          enum: [
            'contact_lenses',
            'glasses',
            'dry_eyes',
            'watery_eyes',
            'eye_surgery',
            'eye_infection',
            'pregnant',
            'medication',
          ],
        },
      },
      healthDetails: {maxLength: 1000},
      birthDate: {},
      consentDate: {},
      hasPhotoConsent: {},
      isArchived: {},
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
      durationMin: {maximum: 600, minimum: 0},
      retentionPercent: {maximum: 100, minimum: 0},
      humidityPercent: {maximum: 100, minimum: 0},
      notes: {maxLength: 2000},
      map: {},
      reactionDetails: {maxLength: 500},
      lift: {},
      tint: {},
    },
  },
  Lift: {
    properties: {
      shieldSize: {maxLength: 20},
      liftingDurationMin: {maximum: 60, minimum: 0},
      settingDurationMin: {maximum: 60, minimum: 0},
    },
  },
  Tint: {properties: {shade: {maxLength: 40}, durationMin: {maximum: 60, minimum: 0}}},
  PatchTestFields: {
    properties: {
      date: {},
      result: {enum: ['pending', 'passed', 'reacted', 'declined']},
      productName: {maxLength: 120},
      notes: {maxLength: 500},
    },
  },
  SavedMapFields: {
    properties: {
      name: {maxLength: 40, minLength: 1, pattern: '[^\\p{Z}\\p{Cc}\\p{Cf}\\p{M}\\u115F\\u1160\\u2800\\u3164\\uFFA0]'},
      map: {},
    },
  },
  LashMap: {
    properties: {
      presetKey: {enum: ['natural', 'doll', 'cat', 'squirrel', 'open_eye']},
      zones: {maxItems: 16},
      strokes: {maxItems: 100},
      fanSize: {maximum: 20, minimum: 2},
      spikes: {},
      classics: {},
      accent: {},
      bottom: {},
    },
  },
  LashMapZone: {
    properties: {
      eye: {enum: ['L', 'R']},
      index: {maximum: 8, minimum: 1},
      lengthMm: {maximum: 18, minimum: 6, multipleOf: 0.5},
      curl: {enum: ['J', 'B', 'C', 'CC', 'D', 'DD', 'L', 'M']},
      thicknessMm: {maximum: 0.25, minimum: 0.03},
    },
  },
  LashMapSpikes: {
    properties: {
      count: {maximum: 12, minimum: 3},
      extraLengthMm: {maximum: 5, minimum: 1, multipleOf: 0.5},
      curl: {enum: ['J', 'B', 'C', 'CC', 'D', 'DD', 'L', 'M']},
      thicknessMm: {maximum: 0.25, minimum: 0.03},
    },
  },
  LashMapClassics: {properties: {thicknessMm: {maximum: 0.25, minimum: 0.03}}},
  LashMapAccent: {
    properties: {
      color: {enum: ['brown', 'purple', 'blue', 'green', 'pink', 'red', 'white']},
      startIndex: {maximum: 8, minimum: 1},
      endIndex: {maximum: 8, minimum: 1},
    },
  },
  LashMapBottom: {
    properties: {
      lengthMm: {maximum: 9, minimum: 4, multipleOf: 0.5},
      curl: {enum: ['J', 'B', 'C', 'CC', 'D', 'DD', 'L', 'M']},
      thicknessMm: {maximum: 0.25, minimum: 0.03},
    },
  },
  LashMapStroke: {properties: {color: {pattern: '^#[0-9A-Fa-f]{6}$'}, width: {maximum: 12, minimum: 1}, points: {}}},
};

export const REVIEWABLE_FIELDS = {
  client: ['allergyDetails', 'preferences', 'notes', 'healthConditions', 'healthDetails'],
  lashSet: ['products', 'notes', 'map', 'reactionDetails', 'lift', 'tint'],
  patchTest: ['notes'],
  savedMap: ['map'],
  photo: [],
  formPhoto: [],
};
