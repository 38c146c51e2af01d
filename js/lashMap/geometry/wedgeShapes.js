import {groupBy, range} from 'es-toolkit';
import {ZONE_COUNT_PER_EYE} from '../zones';
import {createPathShape, getRay, getRayPoint, ZONE_DEPTH} from './canvas';
import {getWedgeColor} from './sections';

const GAP_WIDTH = 2;

// The curved edges of the wedges are sampled at this many points in each zone.
const SAMPLE_COUNT_PER_ZONE = 4;
const SAMPLE_COUNT = SAMPLE_COUNT_PER_ZONE * ZONE_COUNT_PER_EYE;

function sampleEdge(distance) {
  return range(SAMPLE_COUNT + 1).map(sampleIndex => {
    const {x, y} = getRayPoint(getRay(sampleIndex / SAMPLE_COUNT), distance);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
}

const TOP_EDGE = sampleEdge(ZONE_DEPTH);
const BOTTOM_EDGE = sampleEdge(0);

function createWedgePath({startIndex, endIndex}) {
  const sliceEdge = edge => edge.slice((startIndex - 1) * SAMPLE_COUNT_PER_ZONE, endIndex * SAMPLE_COUNT_PER_ZONE + 1);
  return `M${[...sliceEdge(TOP_EDGE), ...sliceEdge(BOTTOM_EDGE).reverse()].join(' ')}Z`;
}

/**
 * @param {import('./sections').Section[]} sections
 * @param {import('./canvas').DrawingOptions} options
 * @returns {import('./canvas').Shape[]} One path for each color, in cell coordinates.
 */
export function createWedgeShapes(sections, options) {
  const wedges = sections.map((section, index) => ({section, color: getWedgeColor(section, index, options)}));
  return Object.entries(groupBy(wedges, wedge => wedge.color)).map(([fill, colorWedges]) =>
    createPathShape(colorWedges.map(wedge => createWedgePath(wedge.section)).join(''), {
      fill,
      stroke: options.colors.background,
      strokeWidth: GAP_WIDTH,
    }),
  );
}
