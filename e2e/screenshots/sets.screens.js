import {getDateDaysAgo} from '../../dev/seed/getDateDaysAgo';
import {applyPreset} from '../../js/lashMap/presets';
import {captureScreen} from '../support/captureScreen';
import {deleteClient} from '../support/deleteClient';
import {enableStorageInterruptions, interruptStorage} from '../support/interruptStorage';
import {getButton, test} from '../support/fixtures';
import {getTextField} from '../support/getTextField';
import {getRadio} from '../support/lashMap';

const CAT_SET = {
  styleName: 'Wispy cat',
  type: 'hybrid',
  visitType: 'infill',
  map: applyPreset(null, 'cat', 'hybrid'),
  glue: 'Clear sensitive glue',
  products: 'Foam cleanser, primer',
  glueBatch: 'L2611',
  durationMin: 75,
};
const MARA = {
  name: 'Mara Vint',
  hasAllergy: true,
  allergyDetails: 'Latex. Gel pads sting.',
  preferences: 'Wispy, never over 14 mm.',
  healthConditions: ['contact_lenses'],
  patchTests: [{date: getDateDaysAgo(118), result: 'passed', productName: 'Clear sensitive glue'}],
  lashSets: [
    {...CAT_SET, date: getDateDaysAgo(14), notes: 'Go 1 mm shorter on the outer corners.', photoIndexes: [0, 1, 2, 3]},
    {
      ...CAT_SET,
      date: getDateDaysAgo(35),
      styleName: 'Soft doll',
      map: applyPreset(null, 'doll', 'hybrid'),
      retentionPercent: 60,
      photoIndexes: [1],
    },
    {
      ...CAT_SET,
      date: getDateDaysAgo(56),
      visitType: 'full',
      glue: 'Fast black glue',
      reactionDetails: 'Red, itchy lids the next morning.',
    },
  ],
};
const LIFT_SET = {
  type: 'lift',
  lift: {shieldSize: 'M1', liftingDurationMin: 9, settingDurationMin: 7},
  products: 'Lifting lotion, setting lotion',
  durationMin: 50,
};
const INES = {
  name: 'Inês Carvalho',
  allergyCheckedDate: getDateDaysAgo(49),
  lashSets: [
    {
      ...LIFT_SET,
      date: getDateDaysAgo(49),
      tint: {shade: 'Blue-black', durationMin: 6},
      notes: 'Try one shield size up.',
      photoIndexes: [6],
    },
    {...LIFT_SET, date: getDateDaysAgo(105), tint: {shade: 'Brown', durationMin: 4}},
    {...LIFT_SET, date: getDateDaysAgo(161), photoIndexes: [7]},
    {type: 'volume', visitType: 'removal', date: getDateDaysAgo(170)},
  ],
};
const LONG_GLUE = 'Ultra Bond extra strong black glue with natural rubber, for high humidity and very fast placement';
const LONGEST_CLIENT = {
  name: 'Maria Alexandra Wilhelmina Featherstonehaugh-Cholmondeley de la Cruz y Fernández',
  hasAllergy: true,
  allergyDetails: 'Latex, carbon black and gel pads. Her eyelids swelled for three days after a full set. '.repeat(5),
  patchTests: [{date: getDateDaysAgo(2), result: 'reacted', productName: LONG_GLUE}],
  lashSets: [260, 400].map(ageDays => ({
    ...CAT_SET,
    date: getDateDaysAgo(ageDays),
    type: 'other',
    visitType: 'removal',
    styleName: 'Extra wispy textured cat eye with brown spikes and a very soft inner corner',
    glue: LONG_GLUE,
    products: 'Hydrogel patches, foam cleanser, primer, bonder and a nano mist. '.repeat(7).trim(),
    notes: 'Keep the outer corners light, because she sleeps on her left side. '.repeat(29),
    glueBatch: 'B-240-2026-11-EU-000000000000000000001',
    durationMin: 600,
    retentionPercent: 100,
    humidityPercent: 100,
    photoIndexes: [0, 1, 2, 3, 4, 5, 6, 7],
  })),
};

test('repeated set', async ({page, signIn}) => {
  await signIn({clients: [MARA]});
  await getButton(page, /^Mara Vint/).click();
  await captureScreen(page, 'set-timeline');

  await captureScreen(page, 'set-timeline-rows', getButton(page, /Soft doll/));

  await getButton(page, 'Repeat last set').click();
  await captureScreen(page, 'set-editor-repeat');

  await getRadio(page, 'Mega').click();
  await captureScreen(page, 'set-editor-offers', getButton(page, 'Edit map'));

  await captureScreen(page, 'set-editor-details', getTextField(page, 'Duration'));

  await getTextField(page, 'Glue').fill('Rubber bond');
  await getTextField(page, 'Duration').fill('750');
  await captureScreen(page, 'set-editor-warning', getTextField(page, 'Glue'));

  await getRadio(page, 'Removal').click();
  await captureScreen(page, 'set-editor-dropped-map', page.getByText(/^Saving removes/));

  await getButton(page, 'Close').click();
  await captureScreen(page, 'set-editor-discard');
});

test('lift', async ({page, signIn}) => {
  await signIn({clients: [INES]});
  await getButton(page, /^Inês/).click();
  await captureScreen(page, 'set-timeline-lift');

  await getButton(page, /^Last set/).click();
  await captureScreen(page, 'set-detail-lift');

  await getButton(page, 'Repeat this set').click();
  await captureScreen(page, 'set-editor-lift');

  await getRadio(page, 'Other shield').click();
  await page.getByRole('switch', {name: 'Tint'}).click();
  await captureScreen(page, 'set-editor-lift-other-shield', getTextField(page, 'Other shield'));

  await getButton(page, 'Save set').click();
  await getButton(page, 'Repeat last set').click();
  await captureScreen(page, 'set-repeat-today');
});

test('implied warning', async ({page, signIn}) => {
  const lashSets = [{...LIFT_SET, date: getDateDaysAgo(21), notes: 'Lifted well. Wants to try extensions.'}];
  await signIn({clients: [{name: 'Amara Okafor', hasAllergy: true, allergyDetails: 'Cyanoacrylate', lashSets}]});
  await getButton(page, /^Amara/).click();
  await getButton(page, 'New set').click();
  await getRadio(page, 'Classic').click();
  await getButton(page, 'Edit map').click();
  await getRadio(page, 'Cat').click();
  await getButton(page, 'Done').click();
  await getTextField(page, 'Glue').fill('Onyx 7');
  await getTextField(page, 'Batch').fill('L2611');
  await captureScreen(page, 'set-editor-implied-warning');

  await getButton(page, 'Save set').click();
  await captureScreen(page, 'set-timeline-warning');
});

test('new set and its draft', async ({page, signIn}) => {
  await signIn({clients: [MARA, {name: 'Lucía Ortega'}]});
  await getButton(page, /^Lucía Ortega/).click();
  await getButton(page, 'New set').click();
  await page.getByRole('radio', {name: 'Volume'}).click();
  await captureScreen(page, 'set-editor-new');

  await page.reload();
  await getButton(page, 'Continue').waitFor();
  await captureScreen(page, 'set-draft-notice');

  await getButton(page, /^Mara Vint/).click();
  await getButton(page, 'New set').click();
  await captureScreen(page, 'set-draft-conflict');

  await getButton(page, 'Discard it').click();
  await captureScreen(page, 'set-draft-discard');
});

test('storage failures', async ({page, signIn}) => {
  await enableStorageInterruptions(page);
  await signIn({clients: [{name: 'Lucía Ortega', allergyCheckedDate: getDateDaysAgo(20)}]});
  await getButton(page, /^Lucía Ortega/).click();
  await getButton(page, 'New set').click();
  await interruptStorage(page, {method: 'setMany'});
  await getButton(page, 'Save set').click();
  await getTextField(page, 'Notes').focus();
  await captureScreen(page, 'set-editor-save-failed');

  await getButton(page, 'Close').click();
  await interruptStorage(page, {method: 'getMany'});
  // An edit of the client drops the client's records from memory.
  await getButton(page, 'Edit client').click();
  await getTextField(page, 'Name').fill('Lucía Vega');
  await getButton(page, 'Save client').click();
  await getButton(page, 'New set').click();
  await captureScreen(page, 'set-editor-read-failed');
});

test('set of a client deleted on another device', async ({page, signIn, openSecondDevice}) => {
  await signIn({clients: [{name: 'Mara Vint'}]});
  await getButton(page, /^Mara Vint/).click();
  await getButton(page, 'New set').click();
  await deleteClient(await openSecondDevice(), /^Mara Vint/);

  await page.getByText('No longer in your book').waitFor();
  await captureScreen(page, 'set-editor-client-deleted');
});

test('longest set', async ({page, signIn}) => {
  await signIn({clients: [LONGEST_CLIENT]});
  await getButton(page, /^Maria Alexandra/).click();
  await captureScreen(page, 'set-timeline-longest');

  await captureScreen(page, 'set-timeline-longest-row', getButton(page, /^\d+ \w+ \d{4} /));

  await getButton(page, /^Last set/).click();
  await getButton(page, 'Edit set').click();
  await captureScreen(page, 'set-editor-longest');

  await captureScreen(page, 'set-editor-longest-products', getTextField(page, 'Products used'));

  await getButton(page, 'Delete this set').click();
  await captureScreen(page, 'set-editor-delete');
});
