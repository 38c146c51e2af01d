import {LIGHT_COLORS as colors} from '../theme/colors';
import {LASH_MAP_COLORS} from '../theme/lashMapColors';

/** A4, in points. */
export const PAGE_LAYOUT = {width: 595, height: 842, margin: 42};

// The system's web view prints the record, and it cannot load the app's fonts.
const SANS_SERIF_FONTS = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";
const SERIF_FONTS = "ui-serif, Georgia, 'Noto Serif', serif";

const ELEMENT_RULES = `
  * { box-sizing: border-box; margin: 0; }
  body { font: 9.5pt/1.4 ${SANS_SERIF_FONTS}; color: ${colors.onSurface}; overflow-wrap: anywhere; }
  body { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  h1, h2, h3, .brand { font-family: ${SERIF_FONTS}; font-weight: 600; line-height: 1.2; }
  h1 { margin-top: 18pt; font-size: 28pt; }
  h2 { margin: 20pt 0 6pt; font-size: 15pt; break-after: avoid; }
  h3 { flex: 1; font-size: 13pt; }
  p, dd, td { white-space: pre-line; }
  footer { margin-top: 12pt; font-size: 8pt; }
  .secondary { color: ${colors.onSurfaceVariant}; }

  header { display: flex; align-items: baseline; gap: 6pt; }
  body > header { padding-bottom: 6pt; border-bottom: 1.5pt solid ${colors.primary}; }
  .brand { flex: 1; font-size: 14pt; color: ${colors.primary}; }

  .allergy { margin: 12pt 0; padding: 9pt 12pt; border-radius: 9pt; background: ${colors.surfaceVariant}; }
  .flagged { border: 1.5pt solid; color: ${colors.allergy}; background: ${colors.errorContainer}; }
  .flagged p { font-size: 12pt; font-weight: 700; }

  dl { display: flex; flex-wrap: wrap; gap: 6pt 24pt; margin-top: 8pt; }
  body > dl { gap: 6pt 0; }
  body > dl > div { min-width: 33%; padding-right: 12pt; }
  dt, th { font-size: 8pt; font-weight: 600; color: ${colors.onSurfaceVariant}; }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { border-bottom: 0.75pt solid ${colors.outlineVariant}; break-inside: avoid; }
  th, td { padding: 5pt 10pt 5pt 0; text-align: left; vertical-align: baseline; }

  .badge { padding: 2pt 7pt; border-radius: 9pt; font-size: 8pt; font-weight: 700; white-space: nowrap; }
  .badge { color: ${colors.onPrimaryContainer}; background: ${colors.primaryContainer}; }
  .badge[data-result='pending'] { color: ${colors.warning}; background: ${colors.warningContainer}; }
  .badge[data-result='reacted'] { color: ${colors.error}; background: ${colors.errorContainer}; }
  .badge[data-result='declined'] { color: ${colors.onSurfaceVariant}; background: ${colors.surfaceVariant}; }

  article { margin-bottom: 8pt; padding: 10pt 12pt; break-inside: avoid; }
  article { border: 0.75pt solid ${colors.outlineVariant}; border-radius: 11pt; }
  time { margin-right: 4pt; font-weight: 700; color: ${colors.primary}; }
  .map { display: flex; align-items: center; gap: 14pt; margin-top: 6pt; }
  .map dl { flex: 1; flex-direction: column; margin: 0; }
  figure { position: relative; width: 75%; border-radius: 8pt; background: ${colors.mapBackground}; }
  figcaption { position: absolute; inset: auto 6pt 2pt; display: flex; justify-content: space-between; }
  figcaption { font-size: 7pt; font-weight: 600; color: ${LASH_MAP_COLORS.secondaryLabel}; }
  svg { display: block; }
  text { font-family: ${SANS_SERIF_FONTS}; font-weight: 700; }
`;

/** Escapes every character, so that `text` can end neither the CSS string nor the style element. */
function quoteCssString(text) {
  return `"${Array.from(text, character => `\\${character.codePointAt(0).toString(16)} `).join('')}"`;
}

/**
 * @param {string} footerText Printed beside the page number by the web views that support page margin boxes.
 * @returns {import('./html').HtmlFragment}
 */
export function renderStyleSheet(footerText) {
  const footerStyle = `font: 8pt ${SANS_SERIF_FONTS}; color: ${colors.onSurfaceVariant};`;
  const pageRule = `
    @page {
      size: ${PAGE_LAYOUT.width}pt ${PAGE_LAYOUT.height}pt;
      margin: ${PAGE_LAYOUT.margin}pt;
      @bottom-left { content: ${quoteCssString(footerText)}; ${footerStyle} }
      @bottom-right { content: counter(page) ' / ' counter(pages); ${footerStyle} }
    }
  `;
  return {markup: `<style>${pageRule}${ELEMENT_RULES}</style>`};
}
