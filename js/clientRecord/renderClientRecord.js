import {formatLongDate} from '../domain/dates';
import {strings} from '../strings';
import {html} from './html';
import {renderClient} from './renderClient';
import {renderLashSets} from './renderLashSets';
import {renderPatchTests} from './renderPatchTests';
import {renderStyleSheet} from './renderStyleSheet';

/**
 * @param {{client: object, lashSets: object[], patchTests: object[], today: string, fontDirectoryUrl: string}} options
 * @returns {string} An HTML document for printing.
 */
export function renderClientRecord({client, lashSets, patchTests, today, fontDirectoryUrl}) {
  const {title, formatCreated, formatCounts, sets, omissions} = strings.clientRecord;
  const documentTitle = `${title} · ${client.name}`;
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
          <span class="brand">${strings.common.appName}</span>
          <span class="secondary">${title} · ${formatCreated(formatLongDate(today))}</span>
        </header>
        <h1>${client.name}</h1>
        <p class="secondary">${formatCounts(lashSets.length, patchTests.length)}</p>
        ${renderClient(client)}
        <h2>${strings.clients.patchTests.title}</h2>
        ${renderPatchTests(patchTests)}
        <h2>${sets}</h2>
        ${renderLashSets(lashSets)}
        <footer class="secondary">${omissions}</footer>
      </body>
    </html>`.markup;
}
