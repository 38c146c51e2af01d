import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {DEVICES, emulateDevice} from './devices';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LAYOUT_SETTLE_MS = 300;

// The last one restores the defaults.
const VARIANTS = [
  {name: 'small-dark', deviceName: 'small', colorScheme: 'dark'},
  {name: 'tablet-dark', deviceName: 'tablet', colorScheme: 'dark'},
  {name: 'phone-dark', deviceName: 'phone', colorScheme: 'dark'},
  {name: 'phone-large-text', deviceName: 'phone', colorScheme: 'light', fontScale: 2},
  {name: 'small-light', deviceName: 'small', colorScheme: 'light'},
  {name: 'landscape-light', deviceName: 'landscape', colorScheme: 'light'},
  {name: 'tablet-light', deviceName: 'tablet', colorScheme: 'light'},
  {name: 'phone-light', deviceName: 'phone', colorScheme: 'light'},
];

async function checkAccessibility(page, screenName) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(seriousViolations, `axe violations on ${screenName}`).toEqual([]);
}

/**
 * Saves what `page` shows as build/screenshots/<variant>/<screenName>.png, and runs axe in both themes.
 *
 * @param {import('@playwright/test').Locator} [subject] Is scrolled to the center in each variant.
 */
export async function captureScreen(page, screenName, subject) {
  await page.mouse.move(0, 0);
  for (const {name, deviceName, colorScheme, fontScale = 1} of VARIANTS) {
    await page.emulateMedia({colorScheme});
    await emulateDevice(page, DEVICES[deviceName]);
    await page.evaluate(scale => window.emulateFontScale(scale), fontScale);
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    if (subject) {
      await subject.evaluate(element => element.scrollIntoView({block: 'center'}));
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
    }
    await page.screenshot({path: `${OUTPUT_DIRECTORY}/${name}/${screenName}.png`});
    if (deviceName === 'phone' && fontScale === 1) {
      await checkAccessibility(page, `${screenName} (${colorScheme})`);
    }
  }
}
