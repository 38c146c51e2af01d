import {getDateDaysAgo} from '../../dev/seed/getDateDaysAgo';
import {expect, getButton} from './fixtures';

/** Mara Vint has 40 sets, from "Visit 1", her oldest, to "Visit 40". */
export const LONG_TIMELINE_SEED_DATA = {
  isPro: true,
  clients: [
    {
      name: 'Mara Vint',
      lashSets: Array.from({length: 40}, (_, setIndex) => ({
        date: getDateDaysAgo(21 * (40 - setIndex)),
        styleName: `Visit ${setIndex + 1}`,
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
