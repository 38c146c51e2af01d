import {html} from './html';

/**
 * @param {{label: string, value: string | null | undefined}[]} fields Those without a value are omitted.
 * @returns {import('./html').HtmlFragment | null} One wrapping row of labeled values.
 */
export function renderFields(fields) {
  const items = fields
    .filter(({value}) => value)
    .map(
      ({label, value}) => html`
        <div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>
      `,
    );
  return items.length === 0 ? null : html`<dl>${items}</dl>`;
}
