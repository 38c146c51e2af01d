import {openAsBlob} from 'node:fs';
import {getDateDaysAgo} from '../../dev/seed/getDateDaysAgo';
import {seedAccount} from '../../dev/seed/seedAccount';
import {captureScreen} from '../support/captureScreen';
import {expect, getButton, openSignIn, setOffline, submitSignIn, test} from '../support/fixtures';
import {enableStorageInterruptions, interruptStorage} from '../support/interruptStorage';

const BOTTLE = {glue: 'Onyx 7', glueBatch: 'L2611'};

function createSet(ageDays, photoIndexes, fields) {
  return {date: getDateDaysAgo(ageDays), type: 'hybrid', styleName: 'Kim K wispy', photoIndexes, ...BOTTLE, ...fields};
}

const CLIENTS = [
  {
    name: 'Tess Moreau',
    hasPhotoConsent: false,
    lashSets: [createSet(2, [0, 1], {reactionDetails: 'Sore, puffy lids'})],
  },
  {
    name: 'Zoë Laurent',
    hasPhotoConsent: true,
    lashSets: [createSet(3, [2, 3]), createSet(23, [4, 5, 6]), createSet(400, [7])],
  },
  {
    name: 'Priya Nair',
    hasPhotoConsent: true,
    preferences: 'Wispy, never over 14 mm.',
    lashSets: [createSet(5, [6, 7], {type: 'volume'}), createSet(30, [0, 2, 1])],
    patchTests: [{date: getDateDaysAgo(40), result: 'passed', productName: 'Onyx 7', notes: 'Batch L2611'}],
  },
  {
    name: 'Alexandria Montgomery-Featherstonehaugh',
    isArchived: true,
    lashSets: [
      createSet(250, [], {
        styleName: 'Doll',
        notes:
          'Good retention on both eyes, though the left sheds first. Asked for something more wispy next time, so bring the spike trays and allow an extra half hour for the mapping.',
      }),
    ],
  },
];

async function openRecordSearch(page, query) {
  await page.getByRole('searchbox').fill(query);
  await getButton(page, /^Search sets and notes/).click();
  return page.getByRole('searchbox', {name: 'Search sets and notes'});
}

test('gallery', async ({page, signIn}) => {
  await signIn({clients: CLIENTS});
  await getButton(page, 'Gallery').click();
  await expect(page.getByText('13 photos')).toBeVisible();
  await expect(page.getByRole('button').locator('img')).toHaveCount(13);
  await captureScreen(page, 'gallery');

  await getButton(page, /^Tess Moreau, Kim K/)
    .first()
    .click();
  await captureScreen(page, 'gallery-viewer');

  await getButton(page, 'Share').click();
  await captureScreen(page, 'photo-viewer-no-consent');

  await getButton(page, 'Don’t share').click();
  await getButton(page, 'Close').click();
  await page.getByRole('searchbox', {name: 'Search photos'}).fill('wispy');
  await page.getByRole('checkbox', {name: 'OK to post'}).click();
  await captureScreen(page, 'gallery-filtered');

  await page.getByRole('checkbox', {name: 'Classic'}).click();
  await captureScreen(page, 'gallery-no-match');
});

test("a client's gallery offline", async ({page, signIn}) => {
  await signIn({
    clients: [{name: 'Zoë Laurent', lashSets: [createSet(100, [0, 1, 2, 3])]}],
  });
  const thumbnailResponse = page.waitForResponse('**/photos/*?size=thumbnail');
  await getButton(page, /Zoë Laurent/).click();
  await thumbnailResponse;
  await setOffline(page, true);
  await getButton(page, 'Gallery').click();
  await captureScreen(page, 'gallery-client-offline');
});

test('empty gallery', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Hana Sato', lashSets: [createSet(3, [])]}]});
  await getButton(page, 'Gallery').click();
  await captureScreen(page, 'gallery-empty');
});

test('search over sets and notes', async ({page, signIn}) => {
  await enableStorageInterruptions(page);
  await signIn({clients: CLIENTS});
  await page.getByRole('searchbox').fill('tess');
  await captureScreen(page, 'client-list-record-search-row');

  const searchField = await openRecordSearch(page, 'L2611');
  await captureScreen(page, 'record-search');

  await searchField.fill('next wispy');
  await captureScreen(page, 'record-search-note');

  await searchField.fill('latex');
  await captureScreen(page, 'record-search-no-match');

  await searchField.fill('');
  await captureScreen(page, 'record-search-empty');

  await interruptStorage(page, {method: 'getMany'});
  await searchField.fill('onyx');
  await captureScreen(page, 'record-search-failed');
});

test('gallery and search during an interrupted first sync', async ({page, baseURL, email}) => {
  const loadSamplePhoto = () => openAsBlob(require.resolve('../../dev/seed/photos/set-photo-1.jpg'));
  await seedAccount({apiUrl: `${baseURL}/api`, email, seedData: {clients: CLIENTS.slice(0, 2)}, loadSamplePhoto});
  await page.route(/\/api\/sync(\?|$)/, async route => {
    if (route.request().url().includes('since=')) {
      return route.abort();
    }
    const firstPage = await (await route.fetch()).json();
    return route.fulfill({json: {...firstPage, hasMore: true}});
  });
  await openSignIn(page);
  await submitSignIn(page, email);
  await getButton(page, 'Gallery').click();
  await captureScreen(page, 'gallery-first-sync');

  await getButton(page, 'Back').click();
  await openRecordSearch(page, 'onyx');
  await captureScreen(page, 'record-search-first-sync');
});
