import {getDateDaysAgo} from '../../dev/seed/getDateDaysAgo';
import {captureScreen} from '../support/captureScreen';
import {getButton, test} from '../support/fixtures';
import {getTextField} from '../support/getTextField';

const LONG_DETAILS = [
  'Latex and plasters. Gel pads sting, so use paper tape instead.',
  'Carries an EpiPen for nuts, in the front pocket of her bag. Nickel.',
  'Reacted to London Lash Lady Bond',
].join('\n');

async function openClient(page, signIn, clientFields) {
  await signIn({clients: [{name: 'Tess Moreau', ...clientFields}]});
  await getButton(page, /^Tess Moreau/).click();
}

test('recording a reaction', async ({page, signIn}) => {
  const lashSet = {date: getDateDaysAgo(2), styleName: 'Wet look', glue: 'Onyx 7', glueBatch: 'L2611'};
  await openClient(page, signIn, {lashSets: [lashSet]});
  await getButton(page, /^Last set/).click();
  await getButton(page, 'More').click();
  await getButton(page, 'Record a reaction').click();
  await getTextField(page, 'What happened?').fill('Both lids were swollen the next morning. Removed the set.');
  await captureScreen(page, 'reaction-form');

  await getButton(page, 'Save reaction').click();
  await getButton(page, 'Turn on warning').waitFor();
  await captureScreen(page, 'reaction-offer');
});

test('long allergy details', async ({page, signIn}) => {
  await openClient(page, signIn, {hasAllergy: true, allergyDetails: LONG_DETAILS});
  await captureScreen(page, 'allergy-banner-long');

  await page.getByText('Show all').click();
  await captureScreen(page, 'allergy-banner-expanded');
});

test('retest due', async ({page, signIn}) => {
  await openClient(page, signIn, {
    lashSets: [{date: getDateDaysAgo(220), styleName: 'Wet look', glue: 'Onyx 7'}],
    patchTests: [{date: getDateDaysAgo(224), result: 'passed', productName: 'Onyx 7'}],
  });
  await captureScreen(page, 'retest-due');

  await getButton(page, 'New set').click();
  await captureScreen(page, 'retest-due-editor');
});
