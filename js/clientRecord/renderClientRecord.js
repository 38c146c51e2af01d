import {formatLongDate} from '../domain/dates';
import {strings} from '../strings';
import {html} from './html';
import {renderClient} from './renderClient';
import {renderLashSets} from './renderLashSets';
import {renderStyleSheet} from './renderStyleSheet';

/** @typedef {{includesSetNotes?: boolean, includesClientNotes?: boolean}} NoteOptions Notes are private by default. */

function renderPatchTestRow({date, result, productName, notes}) {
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
function renderPatchTests(patchTests) {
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
        ${patchTests.map(renderPatchTestRow)}
      </tbody>
    </table>
  `;
}

function renderFormPhotos(formPhotoUris) {
  const {formPhotos, formatMissingPhotos} = strings.clientRecord;
  const missingCount = formPhotoUris.filter(uri => uri === null).length;
  return formPhotoUris.length === 0
    ? null
    : html`
        <h2>${formPhotos}</h2>
        ${missingCount > 0 ? html`<p class="secondary caption">${formatMissingPhotos(missingCount)}</p>` : null}
        ${formPhotoUris.filter(Boolean).map(uri => html`<img src="${uri}" alt="" />`)}
      `;
}

/**
 * @param {object} record
 * @param {import('../Types').Client} record.client
 * @param {import('../domain/allergies/clientHistory').History} record.history
 * @param {(string | null)[]} record.formPhotoUris A data URI for each form photo, or null when it could not be read.
 * @param {NoteOptions & {studioName?: string, today: string, fontDirectoryUrl: string}} options
 * @returns {string} An HTML document for printing.
 */
export function renderClientRecord({client, history, formPhotoUris}, options) {
  const {includesSetNotes, includesClientNotes, studioName, today, fontDirectoryUrl} = options;
  const {title, formatCreated, formatCounts, sets, formatOmissions} = strings.clientRecord;
  const {lashSets, patchTests} = history;
  const documentTitle = `${title} · ${client.name}`;
  const removeNotes = record => ({...record, notes: null});
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${documentTitle}</title>
        ${renderStyleSheet(fontDirectoryUrl, documentTitle)}
      </head>
      <body>
        <header>
          <span class="brand">${studioName || strings.common.appName}</span>
          <span class="secondary">${title} · ${formatCreated(formatLongDate(today))}</span>
        </header>
        <h1>${client.name}</h1>
        <p class="secondary">${formatCounts(lashSets.length, patchTests.length)}</p>
        ${renderClient(includesClientNotes ? client : removeNotes(client), history)}
        <h2>${strings.clients.patchTests.title}</h2>
        ${renderPatchTests(patchTests)}
        <h2>${sets}</h2>
        ${renderLashSets(includesSetNotes ? lashSets : lashSets.map(removeNotes))} ${renderFormPhotos(formPhotoUris)}
        <footer class="secondary">${formatOmissions(options)}</footer>
      </body>
    </html>`.markup;
}
