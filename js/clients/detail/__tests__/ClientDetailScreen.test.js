import {act, screen} from '@testing-library/react-native';
import {getDateDaysAgo} from '../../../../dev/seed/getDateDaysAgo';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp';

const CLIENT_ID = '00000000-0000-4000-8000-000000000001';

async function openClientDetail(fields) {
  const app = await renderApp({clients: [{id: CLIENT_ID, name: 'Mara Vint', ...fields}]});
  await pressButton(/^Mara Vint/);
  return app;
}

test('Call opens the dialer', async () => {
  const {platform} = await openClientDetail({phone: '+1 (555) 555-0100'});

  await pressButton('Call');

  expect(platform.linking.openUrl).toHaveBeenCalledWith('tel:+15555550100');
});

test('a contact action without its field is left out', async () => {
  await openClientDetail({phone: '07700 900142'});

  expect(screen.queryByRole('button', {name: 'Email'})).toBeNull();
});

test('the phone number can be read and copied', async () => {
  const {platform} = await openClientDetail({phone: '07700 900142'});
  await pressButton('More');
  await pressButton('Contact details');

  await pressButton('Copy phone: 07700 900142');

  expect(platform.clipboard.copyText).toHaveBeenCalledWith('07700 900142');
});

test('preferences expand from two lines on a tap', async () => {
  await openClientDetail({preferences: 'Wispy'});
  expect(screen.getByText('Preferences Wispy')).toHaveProp('numberOfLines', 2);

  await pressButton(/Wispy/);

  expect(screen.getByText('Preferences Wispy')).not.toHaveProp('numberOfLines', 2);
});

test('an age under 18 and the health conditions show under the name', async () => {
  await openClientDetail({birthDate: getDateDaysAgo(6000), healthConditions: ['contact_lenses'], lashSets: [{}]});

  expect(screen.getByText('1 set · Under 18 (age 16) · Contact lenses')).toBeVisible();
});

test('the chip shows the latest patch test', async () => {
  await openClientDetail({
    patchTests: [
      {date: '2025-09-14', result: 'reacted'},
      {date: '2025-01-02', result: 'declined'},
    ],
  });

  expect(await screen.findByRole('button', {name: 'Reacted 14 Sep 2025'})).toBeVisible();
});

test('a reaction ends "No known allergies"', async () => {
  await openClientDetail({allergyCheckedDate: '2025-09-01', patchTests: [{date: '2025-09-14', result: 'reacted'}]});

  await screen.findByText('Reacted to a patch test on 14 Sep 2025');
  expect(screen.queryByText(/No known allergies/)).toBeNull();
});

test('Archive client takes the client out of the list', async () => {
  await openClientDetail();
  await pressButton('More');

  await pressButton('Archive client');

  await pressButton('Back');
  expect(await screen.findByRole('radio', {name: 'All 0'})).toBeVisible();
});

test('Restore returns an archived client to the list', async () => {
  await renderApp({clients: [{name: 'Mara Vint', isArchived: true}]});
  await pressButton('Show archived clients');
  await pressButton(/^Mara Vint/);

  await pressButton('Restore');

  await pressButton('Back');
  expect(await screen.findByRole('radio', {name: 'All 1'})).toBeChecked();
});

test('an archived client counts toward the free limit', async () => {
  await renderApp({
    clients: ['Amara', 'Freya', 'Hana', 'Priya', 'Zoë'].map(name => ({name, isArchived: name === 'Zoë'})),
  });

  await pressButton('New client');

  expect(await screen.findByText(/free limit of 5 clients/)).toBeVisible();
});

test('Retry loads the sets after a failed read', async () => {
  const {fakeStorage} = await renderApp({clients: [{name: 'Mara Vint', lashSets: [{glue: 'Swift Bond'}]}]});
  fakeStorage.failReads();
  await pressButton(/^Mara Vint/);
  fakeStorage.interceptCalls(null);

  await pressButton('Retry');

  expect(screen.getByText('Swift Bond')).toBeVisible();
});

test('a deletion on another device replaces the screen', async () => {
  const {fakeApi} = await openClientDetail();

  await act(async () => fakeApi.deleteRecord('client', CLIENT_ID));

  expect(await screen.findByText('This client was deleted')).toBeVisible();
});
