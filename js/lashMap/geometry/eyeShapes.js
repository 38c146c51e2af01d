import {groupBy, range} from 'es-toolkit';
import {ZONE_COUNT_PER_EYE} from '../zones';
import {createPathShape, getCellTransform, getRay, getRayPoint, ZONE_DEPTH} from './canvas';
import {createLashShapes} from './lashShapes';
import {getWedgeColor, listSections} from './sections';

const LASH_LINE_PATH = 'M92 170C122 116 224 104 272 160';
const OPEN_EYE_PATH = `${LASH_LINE_PATH}C236 194 138 198 92 170Z`;
const LID_SHADOW_PATH = `${LASH_LINE_PATH}C222 120 128 130 92 170Z`;
const CLOSED_LID_PATH = `${LASH_LINE_PATH}C262 220 104 226 92 170Z`;
const CREASE_PATH = 'M108 178C140 203 226 198 258 170';
const LINER_PATH = 'M90 173C120 111 226 98 275 162C224 107 124 117 90 173Z';

const WEDGE_GAP_WIDTH = 2;

// The curved edges of the wedges are sampled at this many points in each zone.
const SAMPLE_COUNT_PER_ZONE = 4;
const SAMPLE_COUNT = SAMPLE_COUNT_PER_ZONE * ZONE_COUNT_PER_EYE;

function sampleEdge(distance) {
  return range(SAMPLE_COUNT + 1).map(sampleIndex => {
    const {x, y} = getRayPoint(getRay(sampleIndex / SAMPLE_COUNT), distance);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
}

const WEDGE_TOP_EDGE = sampleEdge(ZONE_DEPTH);
const WEDGE_BOTTOM_EDGE = sampleEdge(0);

function createCirclePath(radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${182 - radius} 148${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** The wedges cover the top of the iris, so it needs no clipping. */
function createOpenEyeShapes({variant, colors}) {
  const isThumbnail = variant === 'thumbnail';
  const outlineWidth = isThumbnail ? 2.6 : 1.3;
  const shapes = [
    createPathShape(OPEN_EYE_PATH, {fill: colors.sclera, stroke: colors.outline, strokeWidth: outlineWidth}),
    createPathShape(createCirclePath(33), {fill: colors.iris}),
    createPathShape(createCirclePath(13), {fill: colors.outline}),
  ];
  return isThumbnail
    ? shapes
    : [...shapes, createPathShape(LID_SHADOW_PATH, {fill: colors.outline, fillOpacity: 0.22})];
}

function createClosedLidShapes({colors, gradientId}) {
  const createStop = (offset, stopOpacity) => ({
    element: 'stop',
    attributes: {offset, stopColor: colors.lid, stopOpacity},
  });
  const gradient = {
    element: 'radialGradient',
    attributes: {id: gradientId, cx: '50%', cy: '0%', fx: '50%', fy: '0%', r: '100%'},
    children: [createStop(0, 1), createStop(0.55, 0.55), createStop(0.95, 0)],
  };
  return [
    {element: 'defs', children: [gradient]},
    createPathShape(CLOSED_LID_PATH, {fill: `url(#${gradientId})`}),
    createPathShape(CREASE_PATH, {fill: 'none', stroke: colors.outline, strokeWidth: 1.3, strokeLinecap: 'round'}),
  ];
}

function createWedgePath({startIndex, endIndex}) {
  const sliceEdge = edge => edge.slice((startIndex - 1) * SAMPLE_COUNT_PER_ZONE, endIndex * SAMPLE_COUNT_PER_ZONE + 1);
  return `M${[...sliceEdge(WEDGE_TOP_EDGE), ...sliceEdge(WEDGE_BOTTOM_EDGE).reverse()].join(' ')}Z`;
}

/**
 * @param {import('./sections').Section[]} sections
 * @param {import('./canvas').DrawingOptions} options
 * @returns {import('./canvas').Shape[]} One path for each color, in cell coordinates.
 */
function createWedgeShapes(sections, options) {
  const wedges = sections.map((section, index) => ({section, color: getWedgeColor(section, index, options)}));
  return Object.entries(groupBy(wedges, wedge => wedge.color)).map(([fill, colorWedges]) =>
    createPathShape(colorWedges.map(wedge => createWedgePath(wedge.section)).join(''), {
      fill,
      stroke: options.colors.background,
      strokeWidth: WEDGE_GAP_WIDTH,
    }),
  );
}

/**
 * @param {Omit<import('../zones').LashMap, 'strokes'>} map
 * @param {import('../zones').Eye} eye
 * @param {import('./canvas').DrawingOptions} options
 * @returns {import('./canvas').Shape} The eye with its wedges and lashes, without labels and strokes.
 */
export function createEyeShape(map, eye, options) {
  const {variant, colors, isMirrored} = options;
  return {
    element: 'g',
    attributes: {transform: getCellTransform(eye, isMirrored)},
    children: [
      ...(isMirrored ? createClosedLidShapes(options) : createOpenEyeShapes(options)),
      ...createWedgeShapes(listSections(map.zones, eye, variant), options),
      ...createLashShapes(map, eye, options),
      createPathShape(LINER_PATH, {fill: colors.lash, stroke: colors.lash, strokeWidth: 1.2, strokeLinejoin: 'round'}),
    ],
  };
}
