// A browser has no system text size, so the preview applies one as a phone does: to each text up to its limit, and to
// the `fontScale` of the window's dimensions.
import {Dimensions} from 'react-native';

const SCALED_PROPERTY_NAMES = ['font-size', 'line-height'];
const TEXT_SELECTOR = 'div[dir], h1, h2, input, textarea, div[dir] span';

let fontScale = 1;
const restoreFunctionsByElement = new Map();

// This listener is the first, so the app's listeners receive the changed value.
Dimensions.addEventListener('change', ({window}) => Object.assign(window, {fontScale}));

/** react-native-web drops the props that limit scaling, so they are read from the components around `element`. */
function findMaxScale(element) {
  const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
    if (allowFontScaling === false || maxFontSizeMultiplier) {
      return maxFontSizeMultiplier ?? 1;
    }
  }
  return element.tagName === 'SPAN' ? findMaxScale(element.parentElement) : Infinity;
}

function scaleText(element, sizesPx) {
  const scale = Math.min(fontScale, findMaxScale(element));
  const inlineValues = SCALED_PROPERTY_NAMES.map(name => element.style.getPropertyValue(name));
  const setValues = values =>
    SCALED_PROPERTY_NAMES.forEach((name, index) => element.style.setProperty(name, values[index]));
  setValues(sizesPx.map(sizePx => `${sizePx * scale}px`));
  restoreFunctionsByElement.set(element, () => setValues(inlineValues));
}

function scaleAllText() {
  restoreFunctionsByElement.forEach(restoreElement => restoreElement());
  restoreFunctionsByElement.clear();
  const elements = fontScale === 1 ? [] : [...document.querySelectorAll(TEXT_SELECTOR)];
  // A nested text inherits its size, so every size is read before any is changed.
  const sizesList = elements.map(element =>
    SCALED_PROPERTY_NAMES.map(name => parseFloat(getComputedStyle(element).getPropertyValue(name))),
  );
  elements.forEach((element, index) => scaleText(element, sizesList[index]));
}

const textObserver = new MutationObserver(scaleAllText);

/** @param {number} scale 2 is 200% text. */
export function emulateFontScale(scale) {
  fontScale = scale;
  visualViewport.dispatchEvent(new Event('resize'));
  scaleAllText();
  if (scale === 1) {
    textObserver.disconnect();
  } else {
    textObserver.observe(document.body, {childList: true, subtree: true});
  }
}
