import {screen, waitFor} from '@testing-library/react-native';
import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {createFakePdfPrinter} from '../../../dev/fakes/pdfPrinter.fake';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';

async function shareRecord(pdfPrinter, name = 'Mara Vint') {
  const app = await renderApp({clients: [{name}], platform: {pdfPrinter}});
  await pressButton(`${name}, No sets yet`);
  await pressButton('More');
  await pressButton('Share client record');
  return app;
}

async function getSharedFileName(clientName) {
  const {platform} = await shareRecord(createFakePdfPrinter(), clientName);
  await waitFor(() => expect(platform.share.shareFile).toHaveBeenCalledTimes(1));
  return platform.share.shareFile.mock.calls[0][0].fileName;
}

test('names the file after the client', async () => {
  expect(await getSharedFileName('Zoë O’Connor')).toBe('Client record - Zoë O’Connor.pdf');
});

test('a name cannot add a directory', async () => {
  expect(await getSharedFileName('../Mara/Vint?')).toBe('Client record - .. Mara Vint.pdf');
});

test('a name of 80 emoji fits the file name limit', async () => {
  expect(Buffer.byteLength(await getSharedFileName('💅'.repeat(80)))).toBeLessThanOrEqual(255);
});

test('the temporary PDF is deleted after sharing', async () => {
  const {platform} = await shareRecord(createFakePdfPrinter());
  await waitFor(() => expect(platform.share.shareFile).toHaveBeenCalledTimes(1));
  expect(platform.pdfPrinter.listFileUris()).toEqual([]);
});

test('a failure to print is shown', async () => {
  expectLoggedError('share client record');
  await shareRecord(createFakePdfPrinter(() => Promise.reject(new Error('No space left on device'))));
  expect(await screen.findByText('Couldn’t share the client record. Try again.')).toBeOnTheScreen();
});
