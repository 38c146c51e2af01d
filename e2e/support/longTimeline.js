import {getDateDaysAgo} from '../../dev/seed/getDateDaysAgo';
import {expect, getButton} from './fixtures';

/** Mara Vint has 40 sets, from "Visit 1", which is the oldest and has a photo, to "Visit 40". */
export const LONG_TIMELINE_SEED_DATA = {
  isPro: true,
  clients: [
    {
      name: 'Mara Vint',
      lashSets: Array.from({length: 40}, (_, setIndex) => ({
        date: getDateDaysAgo(21 * (40 - setIndex)),
        styleName: `Visit ${setIndex + 1}`,
        photoIndexes: setIndex === 0 ? [0] : [],
      })),
    },
  ],
};

/** Scrolls the timeline down until `locator`, which may not be mounted yet, is on screen. */
export async function scrollTimelineTo(page, locator) {
  await getButton(page, /^Last set/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(locator).toBeInViewport({ratio: 1, timeout: 100});
  }).toPass({intervals: [0]});
}

/** Needs the Client list on screen. The set is not among those in memory, so opening it reads storage. */
export async function scrollToOldestSet(page) {
  const oldestSetRow = getButton(page, /Visit 1\b/);
  await getButton(page, /^Mara Vint/).click();
  await scrollTimelineTo(page, oldestSetRow);
  return oldestSetRow;
}
