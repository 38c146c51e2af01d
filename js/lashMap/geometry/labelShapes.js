import {LASH_MAP_COLORS} from '../../theme/lashMapColors';
import {FONT_FAMILIES} from '../../theme/typography';
import {formatThickness, isSameZone, listDistinctValues} from '../zones';
import {
  CANVAS_HEIGHT,
  CELL_WIDTH,
  convertCellToCanvas,
  getCellLeft,
  getLashLinePosition,
  getRay,
  getRayPoint,
} from './canvas';
import {getWedgeColor} from './wedgeShapes';

/** @typedef {keyof typeof LABEL_FONT_SIZES} LabelVariant */

// A length such as "12.5" is smaller, so that it fits its wedge. A variant without a curl size shows lengths only.
const LABEL_FONT_SIZES = {
  card: {length: 24, decimalLength: 18},
  editor: {length: 16, decimalLength: 15, curl: 11, thickness: 10},
  detail: {length: 19, decimalLength: 16, curl: 12, thickness: 10},
};

// On iOS, SVG text without a weight gets the regular face of its family.
const BOLD_FONT = {fontFamily: FONT_FAMILIES.bold, fontWeight: '700'};
const SEMI_BOLD_FONT = {fontFamily: FONT_FAMILIES.semiBold, fontWeight: '600'};

const LABEL_DISTANCE = 82;
const LINE_GAP = 4;
const CAP_HEIGHT_RATIO = 0.73;

// A label with a thickness line is taller, so it sits closer to the eye and leans with its wedge.
const TALL_LABEL_DISTANCE = 79;
const TALL_LABEL_SLANT_RATIO = 0.4;

// Lashes of this length can reach the label, which then gets an outline in the color of its wedge.
const MIN_OUTLINED_LENGTH_MM = 13;
const OUTLINE_WIDTH = 4;

/** @returns {import('./canvas').Point} The canvas point on which the label of a zone is centered. */
export function getLabelCenter({eye, index}, distance = LABEL_DISTANCE) {
  return convertCellToCanvas(getRayPoint(getRay(getLashLinePosition(index, 0.5)), distance), eye);
}

/** @returns {number} The change in canvas x for each unit of y along the middle ray of a zone. */
function getRaySlant(zoneId) {
  const start = getLabelCenter(zoneId, 0);
  const end = getLabelCenter(zoneId);
  return (end.x - start.x) / (end.y - start.y);
}

function rotateInCell({x, y}, eye) {
  return {x: 2 * getCellLeft(eye) + CELL_WIDTH - x, y: CANVAS_HEIGHT - y};
}

function createLines({lengthMm, curl, thicknessMm}, {fontSizes, hasThickness, isSelected}) {
  const lengthLine = {
    text: String(lengthMm),
    fill: LASH_MAP_COLORS.label,
    ...BOLD_FONT,
    fontSize: Number.isInteger(lengthMm) ? fontSizes.length : fontSizes.decimalLength,
  };
  if (!fontSizes.curl) {
    return [lengthLine];
  }
  const secondaryStyle = {
    fill: isSelected ? LASH_MAP_COLORS.selectedSecondaryLabel : LASH_MAP_COLORS.secondaryLabel,
    ...SEMI_BOLD_FONT,
  };
  const curlLine = {...secondaryStyle, text: curl, fontSize: fontSizes.curl};
  const thicknessLine = {...secondaryStyle, text: formatThickness(thicknessMm), fontSize: fontSizes.thickness};
  return hasThickness ? [lengthLine, curlLine, thicknessLine] : [lengthLine, curlLine];
}

function measureHeight(lines) {
  return lines.reduce((height, line) => height + line.fontSize * CAP_HEIGHT_RATIO, 0) + (lines.length - 1) * LINE_GAP;
}

function stackLines(lines, center, slant) {
  const top = center.y - measureHeight(lines) / 2;
  return lines.map(({text, ...style}, lineIndex) => {
    const baseline = top + measureHeight(lines.slice(0, lineIndex + 1));
    const lineCenterY = baseline - (style.fontSize * CAP_HEIGHT_RATIO) / 2;
    const x = center.x + slant * (lineCenterY - center.y);
    const position = {x: Math.round(x), y: Math.round(baseline), textAnchor: 'middle'};
    return {element: 'text', text, attributes: {...position, ...style}};
  });
}

function createOutline(textShape, color) {
  const outlineStyle = {fill: color, stroke: color, strokeWidth: OUTLINE_WIDTH, strokeLinejoin: 'round'};
  return {...textShape, attributes: {...textShape.attributes, ...outlineStyle}};
}

/**
 * @param {import('../zones').Zone[]} zones Of the whole map: thickness is shown when it varies among them.
 * @param {import('../zones').Eye} eye
 * @param {object} options
 * @param {LabelVariant} options.variant
 * @param {boolean} [options.isRotated] Positions the labels, upright, for an eye that is rotated 180° in its cell.
 * @param {import('../zones').Selection} [options.selection]
 * @returns {import('./canvas').Shape[]}
 */
export function createLabelShapes(zones, eye, {variant, isRotated, selection}) {
  const fontSizes = LABEL_FONT_SIZES[variant];
  const hasThickness = Boolean(fontSizes.thickness) && listDistinctValues(zones, 'thicknessMm').length > 1;

  function createLabel(zone) {
    const isSelected = selection && isSameZone(zone, selection.zoneId);
    const lines = createLines(zone, {fontSizes, hasThickness, isSelected});
    const center = getLabelCenter(zone, hasThickness ? TALL_LABEL_DISTANCE : LABEL_DISTANCE);
    const slant = hasThickness ? TALL_LABEL_SLANT_RATIO * getRaySlant(zone) : 0;
    const textShapes = stackLines(lines, isRotated ? rotateInCell(center, eye) : center, slant);
    if (zone.lengthMm < MIN_OUTLINED_LENGTH_MM) {
      return textShapes;
    }
    const outlineColor = getWedgeColor(zone, selection);
    return [...textShapes.map(textShape => createOutline(textShape, outlineColor)), ...textShapes];
  }

  return zones.filter(zone => zone.eye === eye).flatMap(createLabel);
}
