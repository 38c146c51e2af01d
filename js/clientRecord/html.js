import escapeHtml from 'escape-html';

/** @typedef {{markup: string}} HtmlFragment Markup that is already escaped. */

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value?.markup ?? escapeHtml(value ?? '');
}

/**
 * A template tag that escapes every interpolated value except other fragments. Arrays are concatenated, and null and
 * undefined render as nothing.
 *
 * @returns {HtmlFragment}
 */
export function html(literals, ...values) {
  return {markup: literals.map((literal, index) => literal + renderValue(values[index])).join('')};
}
