import {getDateDaysAgo} from '../../dev/seed/getDateDaysAgo';
import {captureScreen} from '../support/captureScreen';
import {getButton, test} from '../support/fixtures';

const DUPLICATE = {
  name: 'Mara V',
  phone: '07700 900143',
  email: 'mara@example.com',
  hasAllergy: true,
  allergyDetails: 'Gel pads sting',
  notes: 'Booked by her sister.',
  healthConditions: ['contact_lenses'],
  lashSets: [{date: getDateDaysAgo(40), notes: 'Go shorter next time.'}, {date: getDateDaysAgo(61)}],
  patchTests: [{date: getDateDaysAgo(64), result: 'passed'}],
};
const ORIGINAL = {name: 'Mara Vint', phone: '07700 900142', hasAllergy: true, allergyDetails: 'Latex'};

async function openMenu(page) {
  await getButton(page, /^Mara V,/).click();
  await getButton(page, 'More').click();
}

async function openMerge(page) {
  await openMenu(page);
  await getButton(page, 'Merge into…').click();
  await getButton(page, /^Mara Vint/).click();
  await page.getByText('Duplicate', {exact: true}).waitFor();
}

test('merge', async ({page, signIn}) => {
  await signIn({clients: [DUPLICATE, {...ORIGINAL, lashSets: [{}]}]});
  await openMerge(page);
  await captureScreen(page, 'merge-preview');
});

test('a merge that is blocked', async ({page, signIn}) => {
  const lashSets = Array.from({length: 9}, () => ({}));
  await signIn({clients: [DUPLICATE, {...ORIGINAL, notes: 'Likes a wispy cat. '.repeat(105).trim(), lashSets}]});
  await openMerge(page);
  await captureScreen(page, 'merge-blocked');
});

test('sharing a client record', async ({page, signIn}) => {
  await signIn({clients: [DUPLICATE]});
  await openMenu(page);
  await getButton(page, 'Share client record').click();
  await captureScreen(page, 'client-record-share');
});
