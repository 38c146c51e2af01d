import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {DEVICES, emulateDevice} from './devices';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LAYOUT_SETTLE_MS = 300;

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
 * Saves what `page` shows as build/screenshots/<device>-<theme>/<screenName>.png, and runs axe in both themes.
 *
 * @param {import('@playwright/test').Locator} [subject] Is scrolled to the center at each size.
 */
export async function captureScreen(page, screenName, subject) {
  await page.mouse.move(0, 0);
  // The last combination restores the defaults.
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    for (const deviceName of ['small', 'tablet', 'phone']) {
      await emulateDevice(page, DEVICES[deviceName]);
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
      await subject?.evaluate(element => element.scrollIntoView({block: 'center'}));
      await page.screenshot({path: `${OUTPUT_DIRECTORY}/${deviceName}-${colorScheme}/${screenName}.png`});
    }
    await checkAccessibility(page, `${screenName} (${colorScheme})`);
  }
}
