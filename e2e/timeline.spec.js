import {expect, getButton, test} from './support/fixtures';
import {enableStorageInterruptions, interruptStorage} from './support/interruptStorage';
import {LONG_TIMELINE_SEED_DATA, scrollToOldestSet} from './support/longTimeline';

test.beforeEach(async ({page, signIn}) => {
  await enableStorageInterruptions(page);
  await signIn(LONG_TIMELINE_SEED_DATA);
});

test('the oldest of 40 sets is reached by scrolling, and opens', async ({page}) => {
  const oldestSetRow = await scrollToOldestSet(page);

  await oldestSetRow.click();

  await expect(page.getByRole('heading', {name: 'Visit 1', exact: true})).toBeVisible();
});

test('rows far from the screen are not mounted', async ({page}) => {
  await scrollToOldestSet(page);

  await expect(getButton(page, /Visit 30$/)).toHaveCount(0);
});

test('after Repeat from the oldest set, the new set is in view', async ({page}) => {
  await (await scrollToOldestSet(page)).click();
  await getButton(page, 'Repeat this set').click();

  await getButton(page, 'Save set').click();

  await expect(getButton(page, /^Last set · Today/)).toBeInViewport({ratio: 1});
});

test('a client opens while storage does not answer', async ({page}) => {
  await interruptStorage(page, {method: 'getMany', isStalled: true});

  await getButton(page, /^Mara Vint/).click();

  await expect(page.getByRole('heading', {name: 'Mara Vint'})).toBeVisible();
});
