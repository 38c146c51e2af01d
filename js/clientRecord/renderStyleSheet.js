import {LIGHT_COLORS as colors} from '../theme/colors';
import {LIGHT_MAP_COLORS} from '../theme/lashMapColors';
import {FONT_FAMILIES} from '../theme/typography';

/** A4, in points. */
export const PAGE_LAYOUT = {width: 595, height: 842, margin: 42};

// The system fonts apply when the web view that prints the record cannot load the app's own.
const REGULAR_FONTS = `${FONT_FAMILIES.regular}, system-ui, sans-serif`;
const SEMI_BOLD_FONTS = `${FONT_FAMILIES.semiBold}, system-ui, sans-serif`;
const SERIF_FONTS = `${FONT_FAMILIES.serif}, Georgia, serif`;

const ELEMENT_RULES = `
  * { box-sizing: border-box; margin: 0; }
  body { font: 9pt/1.4 ${REGULAR_FONTS}; color: ${colors.onSurface}; overflow-wrap: anywhere; }
  body { padding: 0 1pt; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  h1, h2, h3, .brand { font-family: ${SERIF_FONTS}; font-weight: 600; line-height: 1.2; }
  h4, dt, th, time, figcaption, text, .badge, .flagged p { font-family: ${SEMI_BOLD_FONTS}; font-weight: 600; }
  h1 { margin-top: 18pt; font-size: 28pt; }
  h2 { margin: 20pt 0 6pt; font-size: 15pt; break-after: avoid; }
  .caption { margin-bottom: 6pt; break-after: avoid; }
  h3 { flex: 1; font-size: 13pt; }
  p, dd, td { white-space: pre-line; }
  footer { margin-top: 12pt; font-size: 8pt; }
  .secondary { color: ${colors.onSurfaceVariant}; }

  header { display: flex; align-items: baseline; gap: 6pt; }
  body > header { padding-bottom: 6pt; border-bottom: 1.5pt solid ${colors.primary}; }
  .brand { flex: 1; font-size: 14pt; color: ${colors.primary}; }

  .allergy { margin: 12pt 0; padding: 9pt 12pt; border-radius: 9pt; background: ${colors.surfaceVariant}; }
  .flagged { border: 1.5pt solid; color: ${colors.allergy}; background: ${colors.errorContainer}; }
  .flagged p { margin-top: 3pt; font-size: 11pt; }

  dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8pt 12pt; margin-top: 8pt; }
  article dl { grid-template-columns: repeat(5, 1fr); gap: 6pt 8pt; }
  dl > .paragraph { grid-column: 1 / -1; }
  dt, th { font-size: 8pt; color: ${colors.onSurfaceVariant}; }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { border-bottom: 0.75pt solid ${colors.outlineVariant}; break-inside: avoid; }
  th, td { padding: 5pt 10pt 5pt 0; text-align: left; vertical-align: baseline; }

  .badge { padding: 2pt 7pt; border-radius: 9pt; font-size: 8pt; white-space: nowrap; }
  .badge { color: ${colors.onPrimaryContainer}; background: ${colors.primaryContainer}; }
  .badge[data-result='pending'] { color: ${colors.warning}; background: ${colors.warningContainer}; }
  .badge[data-result='reacted'] { color: ${colors.error}; background: ${colors.errorContainer}; }
  .badge[data-result='declined'] { color: ${colors.onSurfaceVariant}; background: ${colors.surfaceVariant}; }

  article { margin-bottom: 8pt; padding: 10pt 12pt; break-inside: avoid; }
  article { border: 0.75pt solid ${colors.outlineVariant}; border-radius: 11pt; }
  time { margin-right: 4pt; color: ${colors.primary}; }
  .map dl { grid-template-columns: repeat(4, 1fr); }
  .map dl { padding-bottom: 8pt; border-bottom: 0.75pt solid ${colors.outlineVariant}; }
  figure { position: relative; margin-top: 8pt; padding: 0 15%; }
  figure { border-radius: 8pt; background: ${LIGHT_MAP_COLORS.background}; }
  figcaption { position: absolute; inset: auto 6pt 2pt; display: flex; justify-content: space-between; }
  figcaption { font-size: 7pt; color: ${LIGHT_MAP_COLORS.secondaryLabel}; }
  svg { display: block; }
  img { display: block; max-width: 100%; max-height: 680pt; margin: 0 auto 10pt; break-inside: avoid; }
  img { border: 0.75pt solid ${colors.outlineVariant}; border-radius: 6pt; }
`;

/** Escapes every character, so that `text` can end neither the CSS string nor the style element. */
function quoteCssString(text) {
  return `"${Array.from(text, character => `\\${character.codePointAt(0).toString(16)} `).join('')}"`;
}

function createFontFaceRules(fontDirectoryUrl) {
  const weightsByFamily = {[FONT_FAMILIES.regular]: 400, [FONT_FAMILIES.semiBold]: 600, [FONT_FAMILIES.serif]: 600};
  const rules = Object.entries(weightsByFamily).map(([family, weight]) => {
    const source = `url('${fontDirectoryUrl}${family}.ttf')`;
    return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: ${source}; }`;
  });
  return rules.join('');
}

/**
 * @param {string} fontDirectoryUrl
 * @param {string} footerText Printed beside the page number by the web views that support page margin boxes.
 * @returns {import('./html').HtmlFragment}
 */
export function renderStyleSheet(fontDirectoryUrl, footerText) {
  const footerStyle = `font: 8pt ${REGULAR_FONTS}; color: ${colors.onSurfaceVariant};`;
  const pageRule = `
    @page {
      size: ${PAGE_LAYOUT.width}pt ${PAGE_LAYOUT.height}pt;
      margin: ${PAGE_LAYOUT.margin}pt;
      @bottom-left { content: ${quoteCssString(footerText)}; ${footerStyle} }
      @bottom-right { content: counter(page) ' / ' counter(pages); ${footerStyle} }
    }
  `;
  return {markup: `<style>${createFontFaceRules(fontDirectoryUrl)}${pageRule}${ELEMENT_RULES}</style>`};
}
