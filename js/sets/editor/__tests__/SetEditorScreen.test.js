import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../../dev/testing/renderApp';
import {CLIENT_ID, openNewSet, openSavedSet, SAVED_SET, selectRadio, typeText, waitForSavedSets} from './editorSteps';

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
