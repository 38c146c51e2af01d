import {compact, partition} from 'es-toolkit';
import {formatLongDate} from '../domain/dates';
import {listFieldValues, listSectionFields} from '../domain/lashSetFields';
import {getSetTitle, getSetTypeLabel, getVisitLabel} from '../domain/setSummary';
import {getViewBox} from '../lashMap/geometry/canvas';
import {createMapShapes} from '../lashMap/geometry/mapShapes';
import {listTrays} from '../lashMap/trays';
import {EYES, isMapEmpty} from '../lashMap/zones';
import {strings} from '../strings';
import {LIGHT_MAP_COLORS} from '../theme/lashMapColors';
import {html} from './html';
import {renderFields} from './renderFields';

const [PARAGRAPH_FIELDS, LINE_FIELDS] = partition(
  listSectionFields('lift', 'glue', 'details', 'extras', 'notes', 'reaction'),
  field => field.isMultiline,
);

function renderAttribute([name, value]) {
  const hyphenatedName = name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
  return html` ${hyphenatedName}="${value}"`;
}

function renderShape({element, attributes, text, children = []}) {
  return html`<${element} ${Object.entries(attributes).map(renderAttribute)}>${text}${children.map(renderShape)}</${element}>`;
}

/**
 * @param {import('../lashMap/zones').LashMap} map
 * @returns {import('./html').HtmlFragment} Both eyes as inline SVG, from the same shapes as the screens.
 */
function renderMap(map) {
  const shapes = createMapShapes(map, {variant: 'detail', colors: LIGHT_MAP_COLORS});
  return html`
    <figure>
      <svg viewBox="${getViewBox(EYES)}">${shapes.map(renderShape)}</svg>
      <figcaption>${EYES.map(eye => html`<span>${strings.lashMap.eyeNames[eye]}</span>`)}</figcaption>
    </figure>
  `;
}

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
