import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../../dev/testing/renderApp';
import {applyPreset} from '../../../lashMap/presets';
import {
  CLIENT_ID,
  openNewSet,
  openSavedSet,
  SAVED_SET,
  selectRadio,
  SET_ID,
  typeText,
  waitForSavedSets,
} from './editorSteps';

describe('saving', () => {
  test('stores every typed field', async () => {
    const {fakeApi} = await openNewSet();
    await selectRadio('Infill');
    await pressButton('Add humidity');
    await typeText('Style name', 'Doll');
    await typeText('Glue', 'Clear glue');
    await typeText('Duration', '90');
    await typeText('Products used', 'Primer');
    await typeText('Batch', 'B-240');
    await typeText('Humidity', '48');
    await typeText('Retention', '60');
    await typeText('Notes', 'Watery eye');

    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [
      {
        styleName: 'Doll',
        glue: 'Clear glue',
        durationMin: 90,
        products: 'Primer',
        glueBatch: 'B-240',
        humidityPercent: 48,
        retentionPercent: 60,
        notes: 'Watery eye',
      },
    ]);
  });

  test('an invalid value shows its error and is not saved', async () => {
    const {fakeApi} = await openNewSet();
    await typeText('Duration', '601');

    await pressButton('Save set');

    expect(await screen.findByText('Enter 0 to 600.')).toBeOnTheScreen();
    expect(fakeApi.listRecords('lashSet')).toEqual([]);
  });

  test('a double tap saves one set', async () => {
    await openNewSet();
    const saveButton = await screen.findByRole('button', {name: 'Save set'});

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await screen.findByText(/^1 set/)).toBeOnTheScreen();
  });

  test('a failed write keeps the form and its input', async () => {
    const {fakeStorage} = await openNewSet();
    await typeText('Style name', 'Doll');
    fakeStorage.failNextWrite();

    await pressButton('Save set');

    expect(await screen.findByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Style name')).toHaveDisplayValue('Doll');
  });

  test('reaching the free limit meanwhile opens the Paywall and keeps the input', async () => {
    const {fakeApi} = await openNewSet({lashSets: Array.from({length: 9}, () => ({}))});
    await typeText('Style name', 'Doll');
    await act(async () => fakeApi.putRecord('lashSet', {...SAVED_SET, clientId: CLIENT_ID, type: 'classic'}));
    await screen.findByRole('button', {name: 'Clear glue'});

    await pressButton('Save set');
    await screen.findByRole('button', {name: /Restore/});
    await pressButton('Close');

    expect(await screen.findByLabelText('Style name')).toHaveDisplayValue('Doll');
  });

  test('an edit sends only the changed field', async () => {
    const {fakeApi} = await openSavedSet();
    const payloads = [];
    fakeApi.rejectChanges(change => {
      payloads.push(change.payload);
    });
    await typeText('Notes', '');

    await pressButton('Save set');

    await waitFor(() => expect(payloads).toEqual([{notes: null, updatedAt: expect.any(String)}]));
  });

  test('an edit opened from Set detail returns to Client detail', async () => {
    await openSavedSet();

    await pressButton('Save set');

    expect(await screen.findByRole('button', {name: 'Repeat last set'})).toBeOnTheScreen();
  });
});

test('a confirmed delete removes the set', async () => {
  const {fakeApi} = await openSavedSet();
  await pressButton('Delete this set');

  await pressButton('Delete set');

  await waitForSavedSets(fakeApi, []);
});

test('the editor says when its client is deleted on another device', async () => {
  const {fakeApi} = await openNewSet();

  await act(async () => fakeApi.deleteRecord('client', CLIENT_ID));

  expect(await screen.findByText('No longer in your book')).toBeOnTheScreen();
});

test('a recent value fills its field', async () => {
  await openNewSet({lashSets: [SAVED_SET]});

  await pressButton('Clear glue');

  expect(screen.getByLabelText('Glue')).toHaveDisplayValue('Clear glue');
});

test('the latest batch of the glue fills Batch', async () => {
  await openNewSet({lashSets: [{...SAVED_SET, glueBatch: 'L2611'}]});
  await typeText('Glue', 'Clear glue');

  await pressButton('Batch L2611');

  expect(screen.getByLabelText('Batch')).toHaveDisplayValue('L2611');
});

test('a new set shows the last note, the preferences and the health conditions', async () => {
  await openNewSet({preferences: 'Never over 14 mm', healthConditions: ['dry_eyes'], lashSets: [SAVED_SET]});

  for (const expectedText of ['Last time · 14 days ago', 'Old note', 'Never over 14 mm', 'Dry eyes']) {
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
});

describe('a change on another device', () => {
  test('reaches an untouched field', async () => {
    const {fakeApi} = await openSavedSet();

    await act(async () => fakeApi.putRecord('lashSet', {id: SET_ID, notes: 'Remote note'}));

    expect(await screen.findByDisplayValue('Remote note')).toBeOnTheScreen();
  });

  /** Resolves once the device has pulled `fields`, which the changed glue shows. */
  async function receiveFields(fakeApi, fields) {
    await act(async () => fakeApi.putRecord('lashSet', {id: SET_ID, glue: 'Remote glue', ...fields}));
    await screen.findByDisplayValue('Remote glue');
  }

  test('to an edited field is kept for review', async () => {
    const {fakeApi} = await openSavedSet();
    await typeText('Notes', 'Local note');
    await receiveFields(fakeApi, {notes: 'Remote note'});

    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [{notes: 'Local note', supersededValues: [{value: 'Remote note'}]}]);
  });

  test('to a field of a restored draft is kept for review', async () => {
    const {fakeApi, restartApp} = await openSavedSet();
    await typeText('Notes', 'Local note');
    await receiveFields(fakeApi, {notes: 'Remote note'});
    await restartApp();

    await pressButton('Continue');
    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [{notes: 'Local note', supersededValues: [{value: 'Remote note'}]}]);
  });

  test('to the map, while the Map editor is open, is kept for review', async () => {
    const {fakeApi, fakeStorage} = await openSavedSet({map: applyPreset(null, 'cat', 'classic')});
    await pressButton('Edit map');
    await selectRadio('Doll');
    await act(async () => fakeApi.putRecord('lashSet', {id: SET_ID, map: applyPreset(null, 'squirrel', 'classic')}));
    await waitFor(() => expect(JSON.stringify(fakeStorage.getEntries())).toContain('squirrel'));
    await pressButton('Done');

    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [{map: {presetKey: 'doll'}, supersededValues: [{value: {presetKey: 'squirrel'}}]}]);
  });

  test('starts no draft', async () => {
    const {fakeApi, fakeStorage} = await openSavedSet();

    await act(async () => fakeApi.putRecord('lashSet', {id: SET_ID, notes: 'Remote note'}));
    await screen.findByDisplayValue('Remote note');

    expect(fakeStorage.getEntries()).not.toHaveProperty('draft');
  });
});

describe('allergies', () => {
  test('one tap records that the client has no known allergies', async () => {
    await openNewSet();

    await pressButton('Mark as none known');

    expect(await screen.findByText(/^No known allergies · asked/)).toBeOnTheScreen();
  });

  test('only the latest patch test is shown', async () => {
    await openNewSet({
      patchTests: [
        {date: '2026-01-05', result: 'declined'},
        {date: '2026-09-14', result: 'passed'},
      ],
    });

    expect(await screen.findByText(/^Patch test/)).toHaveTextContent('Patch test passed 14 Sep 2026');
  });

  test('the warning about extension glue goes when the set becomes a lift', async () => {
    await openNewSet({hasAllergy: true, allergyDetails: 'Cyanoacrylate'});
    await screen.findAllByText(/^Extension glues contain/);

    await selectRadio('Lift');

    expect(screen.queryByText(/^Extension glues contain/)).toBeNull();
  });

  test('a product that the client reacted to has a warning', async () => {
    await openNewSet({patchTests: [{date: '2026-09-14', result: 'reacted', productName: 'Aqua primer'}]});

    await typeText('Products used', 'Foam, aqua primer');

    expect(screen.getByText('Check these products')).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  async function restartWithDraft() {
    const app = await openNewSet();
    await typeText('Style name', 'Doll');
    await app.restartApp();
    return app;
  }

  test('an untouched form leaves no draft', async () => {
    const {restartApp} = await openNewSet();
    await screen.findByLabelText('Style name');

    await restartApp();

    await screen.findByText('Mara Vint');
    expect(screen.queryByText('Unfinished set')).toBeNull();
  });

  test('a change that was undone leaves no draft', async () => {
    const {fakeStorage} = await openNewSet();
    await typeText('Style name', 'Doll');
    await typeText('Style name', '');

    await pressButton('Close');

    await waitFor(() => expect(fakeStorage.getEntries()).not.toHaveProperty('draft'));
  });

  async function chooseCatPreset() {
    const app = await openNewSet();
    await pressButton('Edit map');
    await selectRadio('Cat');
    await waitFor(() => expect(app.fakeStorage.getEntries().draft).toContain('"presetKey":"cat"'));
    return app;
  }

  test('a map that was still being edited is restored', async () => {
    const {restartApp} = await chooseCatPreset();

    await restartApp();
    await pressButton('Continue');

    expect(await screen.findByRole('button', {name: 'Edit map'})).toHaveProp(
      'accessibilityHint',
      '8–14 · C, CC · 0.15',
    );
  });

  test('a discarded map leaves no draft', async () => {
    const {fakeStorage} = await chooseCatPreset();

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(fakeStorage.getEntries()).not.toHaveProperty('draft'));
  });

  test('closing a restored draft asks before discarding it', async () => {
    await restartWithDraft();
    await pressButton('Continue');
    await screen.findByLabelText('Style name');
    await pressButton('Close');

    await pressButton('Discard');

    await screen.findByText('Hana Sato');
    expect(screen.queryByText('Unfinished set')).toBeNull();
  });

  test('starting another set offers to continue the draft', async () => {
    const {fakeApi} = await restartWithDraft();
    await pressButton(/^Hana Sato/);
    await pressButton('New set');

    await pressButton('Continue that set');
    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [{clientId: CLIENT_ID, styleName: 'Doll'}]);
  });

  test('"Discard it" says what would be lost, and can be refused', async () => {
    const {fakeStorage} = await restartWithDraft();
    await pressButton(/^Hana Sato/);
    await pressButton('New set');

    await pressButton('Discard it');
    await screen.findByText(/^What you entered for Mara Vint/);
    await pressButton('Keep it');

    expect(fakeStorage.getEntries().draft).toContain('Doll');
  });

  test('discarding the draft for another set opens an empty form', async () => {
    await restartWithDraft();
    await pressButton(/^Hana Sato/);
    await pressButton('New set');

    await pressButton('Discard it');
    await pressButton('Discard set');

    expect(await screen.findByLabelText('Style name')).toHaveDisplayValue('');
  });

  test('the draft of a set that another device moved can be continued', async () => {
    const {fakeApi, fakeStorage, restartApp} = await openSavedSet();
    await typeText('Notes', 'New note');
    const {id: clientId} = fakeApi.listRecords('client').find(({name}) => name === 'Hana Sato');
    await act(async () => fakeApi.putRecord('lashSet', {id: SET_ID, clientId, glue: 'Remote glue'}));
    await waitFor(() => expect(JSON.stringify(fakeStorage.getEntries())).toContain('Remote glue'));
    await restartApp();

    await pressButton('Continue');
    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [{clientId, notes: 'New note'}]);
  });

  test('the draft of an edit keeps what another device changed', async () => {
    const {fakeApi, restartApp} = await openSavedSet();
    await typeText('Notes', 'New note');
    await act(async () => fakeApi.putRecord('lashSet', {id: SET_ID, glue: 'Black glue'}));
    await restartApp();

    await pressButton('Continue');
    await pressButton('Save set');

    await waitForSavedSets(fakeApi, [{notes: 'New note', glue: 'Black glue'}]);
  });
});
