import escapeHtml from 'escape-html';

/** @typedef {{markup: string}} HtmlFragment Markup that is already escaped. */

/** A longer value takes the whole row. */
const MAX_COLUMN_TEXT_LENGTH = 26;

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

/**
 * @param {{label: string, value: string | null | undefined}[]} fields Those without a value are omitted.
 * @returns {HtmlFragment | null} A grid of labeled values.
 */
export function renderFields(fields) {
  const items = fields
    .filter(({value}) => value)
    .map(
      ({label, value}) => html`
        <div class="${value.length > MAX_COLUMN_TEXT_LENGTH ? 'paragraph' : null}">
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>
      `,
    );
  return items.length === 0 ? null : html`<dl>${items}</dl>`;
}
