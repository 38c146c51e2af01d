import {html} from './html';

/** A longer value takes the whole row. */
const MAX_COLUMN_TEXT_LENGTH = 26;

/**
 * @param {{label: string, value: string | null | undefined}[]} fields Those without a value are omitted.
 * @returns {import('./html').HtmlFragment | null} A grid of labeled values.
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
