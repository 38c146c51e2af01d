import {compact, partition} from 'es-toolkit';
import {formatLongDate} from '../domain/dates';
import {getSetTitle, getSetTypeLabel, getVisitLabel} from '../domain/setSummary';
import {listTrays} from '../lashMap/trays';
import {isMapEmpty} from '../lashMap/zones';
import {listFieldValues, listSectionFields} from '../domain/lashSetFields';
import {strings} from '../strings';
import {html} from './html';
import {renderFields} from './renderFields';
import {renderMap} from './renderMap';

const [PARAGRAPH_FIELDS, LINE_FIELDS] = partition(
  listSectionFields('lift', 'glue', 'details', 'extras', 'notes', 'reaction'),
  field => field.isMultiline,
);

function renderMapWithLengths(map) {
  const trayFields = listTrays(map).flatMap(({name, groups}) =>
    groups.map(({label, value}) => ({label: `${name} · ${label}`, value: strings.lashMap.formatMillimeters(value)})),
  );
  return html`<div class="map">${renderMap(map)} ${renderFields(trayFields)}</div>`;
}

function renderLashSet(lashSet) {
  const badgeLabels = compact([getSetTypeLabel(lashSet.type), getVisitLabel(lashSet)]);
  return html`
    <article>
      <header>
        <time>${formatLongDate(lashSet.date)}</time>
        <h3>${getSetTitle(lashSet)}</h3>
        ${lashSet.reactionDetails && html`<span class="badge" data-result="reacted">${strings.allergies.reacted}</span>`}
        ${badgeLabels.map(label => html`<span class="badge">${label}</span>`)}
      </header>
      ${isMapEmpty(lashSet.map) ? null : renderMapWithLengths(lashSet.map)}
      ${[LINE_FIELDS, PARAGRAPH_FIELDS].map(fields => renderFields(listFieldValues(lashSet, fields)))}
    </article>
  `;
}

/**
 * @param {import('../Types').LashSet[]} lashSets
 * @returns {import('./html').HtmlFragment}
 */
export function renderLashSets(lashSets) {
  if (lashSets.length === 0) {
    return html`<p class="secondary">${strings.clientRecord.noSets}</p>`;
  }
  return html`${lashSets.map(renderLashSet)}`;
}
