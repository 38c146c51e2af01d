import {sumBy} from 'es-toolkit';
import {FONT_FAMILIES} from '../../theme/typography';
import {formatThickness, listDistinctValues} from '../zones';
import {convertCellToCanvas, getRay, getRayPoint} from './canvas';
import {getMiddlePosition, getWedgeColor, listSections} from './sections';

// A length such as "12.5" is smaller, so that it fits its wedge. A variant without a curl size shows lengths only.
const FONT_SIZES_BY_VARIANT = {
  card: {length: 24, decimalLength: 18},
  editor: {length: 17, decimalLength: 15, curl: 11, thickness: 10},
  detail: {length: 19, decimalLength: 16, curl: 11.5, thickness: 10},
};

// On iOS, SVG text without a weight gets the regular face of its family.
const BOLD_FONT = {fontFamily: FONT_FAMILIES.bold, fontWeight: '700'};
const SEMI_BOLD_FONT = {fontFamily: FONT_FAMILIES.semiBold, fontWeight: '600'};

const LABEL_DISTANCE = 84;
const LINE_GAP = 4;
const CAP_HEIGHT_RATIO = 0.73;

// A label with a thickness line is taller, so it sits closer to the eye and leans with its wedge.
const TALL_LABEL_DISTANCE = 80;
const TALL_LABEL_SLANT_RATIO = 0.4;

// Lashes of this length can reach the label, which then gets an outline in the color of its wedge.
const MIN_OUTLINED_LENGTH_MM = 16;
const OUTLINE_WIDTH = 3;

function getSectionPoint(section, eye, distance, isMirrored) {
  return convertCellToCanvas(getRayPoint(getRay(getMiddlePosition(section)), distance), eye, isMirrored);
}

/** @returns {import('./canvas').Point} The canvas point on which the editor centers the label of a zone. */
export function getLabelCenter({eye, index}) {
  return getSectionPoint({startIndex: index, endIndex: index}, eye, LABEL_DISTANCE);
}

function createLines({lengthMm, curl, thicknessMm}, {fontSizes, hasThickness, colors, isSelected}) {
  const lengthLine = {
    text: String(lengthMm),
    fill: colors.label,
    ...BOLD_FONT,
    fontSize: Number.isInteger(lengthMm) ? fontSizes.length : fontSizes.decimalLength,
  };
  if (!fontSizes.curl) {
    return [lengthLine];
  }
  const secondaryStyle = {fill: isSelected ? colors.selectedSecondaryLabel : colors.secondaryLabel, ...SEMI_BOLD_FONT};
  const curlLine = {...secondaryStyle, text: curl, fontSize: fontSizes.curl};
  const thicknessLine = {...secondaryStyle, text: formatThickness(thicknessMm), fontSize: fontSizes.thickness};
  return hasThickness ? [lengthLine, curlLine, thicknessLine] : [lengthLine, curlLine];
}

function measureHeight(lines) {
  return sumBy(lines, line => line.fontSize * CAP_HEIGHT_RATIO) + (lines.length - 1) * LINE_GAP;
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
 * @param {Omit<import('../zones').LashMap, 'strokes'>} map Thickness is shown when it varies among all its zones.
 * @param {import('../zones').Eye} eye
 * @param {import('./canvas').DrawingOptions} options
 * @returns {import('./canvas').Shape[]} Upright text in canvas coordinates. A thumbnail has none.
 */
export function createLabelShapes({zones, spikes}, eye, options) {
  const {variant, colors, isMirrored, selectedIndexes} = options;
  const fontSizes = FONT_SIZES_BY_VARIANT[variant];
  if (!fontSizes) {
    return [];
  }
  const hasThickness = Boolean(fontSizes.thickness) && listDistinctValues(zones, 'thicknessMm').length > 1;

  function createLabel(section, sectionIndex) {
    const isSelected = selectedIndexes?.includes(section.startIndex);
    const lines = createLines(section.zone, {fontSizes, hasThickness, colors, isSelected});
    const root = getSectionPoint(section, eye, 0, isMirrored);
    const center = getSectionPoint(section, eye, hasThickness ? TALL_LABEL_DISTANCE : LABEL_DISTANCE, isMirrored);
    const slant = hasThickness ? (TALL_LABEL_SLANT_RATIO * (center.x - root.x)) / (center.y - root.y) : 0;
    const textShapes = stackLines(lines, center, slant);
    if (section.zone.lengthMm + (spikes?.extraLengthMm ?? 0) < MIN_OUTLINED_LENGTH_MM) {
      return textShapes;
    }
    const outlineColor = getWedgeColor(section, sectionIndex, options);
    return [...textShapes.map(textShape => createOutline(textShape, outlineColor)), ...textShapes];
  }

  return listSections(zones, eye, variant).flatMap((section, index) =>
    section.zone ? createLabel(section, index) : [],
  );
}
