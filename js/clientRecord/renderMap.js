import {getViewBox} from '../lashMap/geometry/canvas';
import {createMapShapes} from '../lashMap/geometry/mapShapes';
import {EYES} from '../lashMap/zones';
import {strings} from '../strings';
import {LIGHT_MAP_COLORS} from '../theme/lashMapColors';
import {html} from './html';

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
export function renderMap(map) {
  const shapes = createMapShapes(map, {variant: 'detail', colors: LIGHT_MAP_COLORS});
  return html`
    <figure>
      <svg viewBox="${getViewBox(EYES)}">${shapes.map(renderShape)}</svg>
      <figcaption>${EYES.map(eye => html`<span>${strings.lashMap.eyeNames[eye]}</span>`)}</figcaption>
    </figure>
  `;
}
