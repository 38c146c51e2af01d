import {act, screen} from '@testing-library/react-native';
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

test('notes expand from two lines on a tap', async () => {
  await openClientDetail({notes: 'Wears glasses'});
  expect(screen.getByText('Wears glasses')).toHaveProp('numberOfLines', 2);

  await pressButton(/Wears glasses/);

  expect(screen.getByText('Wears glasses')).not.toHaveProp('numberOfLines', 2);
});

test('the latest patch test shows under the name', async () => {
  await openClientDetail({
    lashSets: [{}],
    patchTests: [
      {date: '2025-09-14', result: 'passed'},
      {date: '2025-01-02', result: 'declined'},
    ],
  });

  expect(screen.getByText('1 set · Patch test passed 14 Sep 2025')).toBeVisible();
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
