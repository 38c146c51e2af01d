import {formatLongDate} from '../domain/dates';
import {strings} from '../strings';
import {html} from './html';

function renderRow({date, result, productName, notes}) {
  const resultLabel = strings.clients.patchTests.results[result] ?? result;
  return html`
    <tr>
      <td>${formatLongDate(date)}</td>
      <td><span class="badge" data-result="${result}">${resultLabel}</span></td>
      <td>${productName}</td>
      <td>${notes}</td>
    </tr>
  `;
}

/**
 * @param {import('../Types').PatchTest[]} patchTests
 * @returns {import('./html').HtmlFragment}
 */
export function renderPatchTests(patchTests) {
  if (patchTests.length === 0) {
    return html`<p class="secondary">${strings.clientRecord.noPatchTests}</p>`;
  }
  const {fields} = strings.clients.patchTests;
  return html`
    <table>
      <thead>
        <tr>
          <th style="width: 15%">${fields.date}</th>
          <th style="width: 15%">${fields.result}</th>
          <th style="width: 30%">${fields.productName}</th>
          <th>${fields.notes}</th>
        </tr>
      </thead>
      <tbody>
        ${patchTests.map(renderRow)}
      </tbody>
    </table>
  `;
}
