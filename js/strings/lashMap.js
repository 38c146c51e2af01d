const EYE_NAMES = {R: 'Right eye', L: 'Left eye'};

const ACCENT_COLORS = {
  brown: 'Brown',
  purple: 'Purple',
  blue: 'Blue',
  green: 'Green',
  pink: 'Pink',
  red: 'Red',
  white: 'White',
};

function describeIndexes({startIndex, endIndex}) {
  return startIndex === endIndex ? `zone ${startIndex}` : `zones ${startIndex} to ${endIndex}`;
}

function describeValues({lengthMm, curl, thicknessMm}) {
  return `${lengthMm} mm, ${curl} curl, ${thicknessMm} mm thick`;
}

export const lashMap = {
  title: 'Lash map',
  eyeNames: EYE_NAMES,
  bothEyes: 'Both eyes',
  eyeInitials: {R: 'R', L: 'L'},
  innerCorner: 'Inner',
  outerCorner: 'Outer',
  formatMillimeters: value => `${value} mm`,
  describeMap: summary => (summary ? `Lash map: ${summary}` : 'Lash map'),
  describeZone: zone => `${EYE_NAMES[zone.eye]}, zone ${zone.index}, ${describeValues(zone)}`,
  describeSection: section => `${describeIndexes(section)}, ${section.zone ? describeValues(section.zone) : 'empty'}`,
  describeEmptyZone: ({eye, index}) => `${EYE_NAMES[eye]}, zone ${index}, empty`,
  trays: 'Trays',
  layers: {
    formatFanSize: fanSize => (fanSize ? `${fanSize}D` : '1:1'),
    formatFans: fanSize => `${fanSize}D fans`,
    singles: 'Lashes',
    formatSpikeCount: count => `${count} spikes`,
    classics: 'Classics',
    bottom: 'Bottom',
    bottomLashes: 'Bottom lashes',
    accentColors: ACCENT_COLORS,
    formatAccent: (colorName, fanSize) => (fanSize ? `${colorName} ${fanSize}D` : colorName),
    descriptions: {
      fanSize: fanSize => `${fanSize}D fans`,
      spikes: ({count, extraLengthMm, curl, thicknessMm}) =>
        `${count} spikes, ${extraLengthMm} mm longer, ${curl} curl, ${thicknessMm} mm thick`,
      classics: ({thicknessMm}) => `Classics, ${thicknessMm} mm thick`,
      accent: accent => `${ACCENT_COLORS[accent.color] ?? accent.color} lashes, ${describeIndexes(accent)}`,
      bottom: bottom => `Bottom lashes, ${describeValues(bottom)}`,
    },
  },
  presetNames: {natural: 'Natural', doll: 'Doll', cat: 'Cat', squirrel: 'Squirrel', open_eye: 'Open eye'},
  editor: {
    mode: 'Editing mode',
    modes: {zones: 'Zones', freehand: 'Freehand'},
    visibleEye: 'Eye',
    copyEye: {R: 'Copy right eye to left eye', L: 'Copy left eye to right eye'},
    emptyHint: 'Choose a preset, or tap + below',
    undo: 'Undo',
    discardMessage: 'Your changes to this lash map won’t be saved.',
  },
  zones: {
    formatTitle: ({eye, index}) => `${EYE_NAMES[eye]} · zone ${index}`,
    previous: 'Previous zone',
    next: 'Next zone',
    emptyValue: '–',
    steppers: {
      lengthMm: {label: 'Length', decrease: 'Decrease length', increase: 'Increase length'},
      curl: {label: 'Curl', decrease: 'Previous curl', increase: 'Next curl'},
      thicknessMm: {label: 'Thickness', decrease: 'Decrease thickness', increase: 'Increase thickness'},
    },
    scope: 'Apply changes to',
    scopes: {zone: 'This zone', bothEyes: 'Both eyes', allZones: 'All zones'},
  },
  freehand: {
    title: 'Draw over the map',
    canvas: {R: 'Right eye drawing area', L: 'Left eye drawing area'},
    color: 'Colour',
    colors: {black: 'Black', teal: 'Teal', pink: 'Pink', purple: 'Purple', orange: 'Orange', blue: 'Blue'},
    width: 'Line width',
    widths: {fine: 'Fine', medium: 'Medium', bold: 'Bold'},
    clear: 'Clear',
    limitTitle: 'No room for more lines',
    limitMessage: 'What you see on the map is kept. Undo or clear to draw more.',
  },
  savedMaps: {
    save: 'Save map',
    emptyMap: 'Choose a preset, fill a zone or draw first.',
    saveTitle: 'Save to your presets',
    name: 'Map name',
    namePlaceholder: 'Wispy cat',
    nameRequired: 'Enter a name for this map',
    nameTaken: 'You already have a map with this name',
    submit: 'Save',
    saved: 'Saved. Hold it to rename or delete it.',
    options: 'Rename or delete',
    rename: 'Rename',
    renameTitle: 'Rename map',
    delete: 'Delete',
    formatDeleteTitle: name => `Delete “${name}”?`,
    deleteMessage: 'This deletes it from your presets on all your devices. Sets that used it keep their map.',
    deleteConfirm: 'Delete map',
    deleteCancel: 'Keep map',
    strokeLimit: 'There wasn’t room for all of this map’s lines. Yours are kept.',
  },
};
