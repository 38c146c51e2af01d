import {screen, waitFor} from '@testing-library/react-native';
import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {createFakePdfPrinter} from '../../../dev/fakes/pdfPrinter.fake';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';

async function shareRecord(pdfPrinter) {
  const app = await renderApp({clients: [{name: 'Mara Vint'}], platform: {pdfPrinter}});
  await pressButton(/^Mara Vint/);
  await pressButton('More');
  await pressButton('Share client record');
  return app;
}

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
