import {formatLongDate} from '../domain/dates';
import {getSetTitle} from '../domain/setSummary';
import {groupLengthsByCurlAndThickness} from '../lashMap/groupLengthsByCurlAndThickness';
import {isMapEmpty} from '../lashMap/zones';
import {listSetFields} from '../sets/detail/listSetFields';
import {strings} from '../strings';
import {html} from './html';
import {renderFields} from './renderFields';
import {renderMap} from './renderMap';

const BADGE_FIELD_NAMES = ['type', 'visitType'];
const FIELD_NAME_ROWS = [
  ['glue', 'glueBatch', 'durationMin', 'retentionPercent', 'humidityPercent'],
  ['products', 'notes'],
];

function renderMapWithLengths(map) {
  return html`<div class="map">${renderMap(map)} ${renderFields(groupLengthsByCurlAndThickness(map.zones))}</div>`;
}

function renderLashSet(lashSet) {
  return html`
    <article>
      <header>
        <time>${formatLongDate(lashSet.date)}</time>
        <h3>${getSetTitle(lashSet)}</h3>
        ${listSetFields(lashSet, BADGE_FIELD_NAMES).map(({value}) => html`<span class="badge">${value}</span>`)}
      </header>
      ${isMapEmpty(lashSet.map) ? null : renderMapWithLengths(lashSet.map)}
      ${FIELD_NAME_ROWS.map(fieldNames => renderFields(listSetFields(lashSet, fieldNames)))}
    </article>
  `;
}

/**
 * @param {object[]} lashSets
 * @returns {import('./html').HtmlFragment}
 */
export function renderLashSets(lashSets) {
  if (lashSets.length === 0) {
    return html`<p class="secondary">${strings.clientRecord.noSets}</p>`;
  }
  return html`${lashSets.map(renderLashSet)}`;
}
