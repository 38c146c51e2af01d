import {getDateDaysAgo} from '../../dev/seed/getDateDaysAgo';
import {captureScreen} from '../support/captureScreen';
import {expect, getButton, setOffline, test} from '../support/fixtures';
import {enableStorageInterruptions, interruptStorage} from '../support/interruptStorage';
import {LONG_TIMELINE_SEED_DATA, scrollToOldestSet} from '../support/longTimeline';

const LASH_SETS = [
  {date: getDateDaysAgo(14), type: 'hybrid', styleName: 'Wispy cat', photoIndexes: [0, 1]},
  {date: getDateDaysAgo(35), type: 'classic', styleName: 'Natural', photoIndexes: [1, 0, 1]},
  {date: getDateDaysAgo(400), type: 'volume', styleName: 'Soft doll', photoIndexes: [0, 1]},
];

async function openClient(page, signIn, lashSets) {
  await signIn({clients: [{name: 'Mara Vint', lashSets}]});
  await getButton(page, /Mara Vint/).click();
}

async function takePhotos(page, photoCount) {
  for (let index = 0; index < photoCount; index += 1) {
    await getButton(page, 'Take photo').click();
  }
}

/** Wraps the camera's preview before the app copies its adapters, to publish its handler as `interruptCamera`. */
function exposeInterruptionHandler() {
  let platform;
  Object.defineProperty(window, 'platform', {
    get: () => platform,
    set(value) {
      platform = value;
      const renderPreview = platform.camera.Preview;
      platform.camera.Preview = props => {
        window.interruptCamera = props.onInterruptionStarted;
        return renderPreview(props);
      };
    },
  });
}

test('camera and Photos card', async ({page, signIn}) => {
  await openClient(page, signIn, []);
  await getButton(page, 'New set').click();
  await getButton(page, 'Camera').click();
  await captureScreen(page, 'camera');

  await takePhotos(page, 2);
  await getButton(page, 'Done').click();
  await captureScreen(page, 'photos-card', getButton(page, 'Library'));

  await getButton(page, /^Photo 1 of 2/).click();
  await captureScreen(page, 'photos-card-sheet');

  await getButton(page, 'Keep photo').click();
  await getButton(page, 'Camera').click();
  await page.getByRole('switch', {name: 'Torch'}).click();
  await page.getByRole('radio', {name: '2×'}).click();
  await takePhotos(page, 10);
  await captureScreen(page, 'camera-full');
});

test('unavailable camera', async ({page, signIn}) => {
  await openClient(page, signIn, []);
  await getButton(page, 'New set').click();
  for (const cameraState of ['denied', 'missing', 'failed']) {
    await page.evaluate(state => window.platform.camera.setState(state), cameraState);
    await getButton(page, 'Camera').click();
    await captureScreen(page, `camera-${cameraState}`);
    await getButton(page, 'Go back').click();
  }
});

test('interrupted camera', async ({page, signIn}) => {
  await page.addInitScript(exposeInterruptionHandler);
  await openClient(page, signIn, []);
  await getButton(page, 'New set').click();
  await getButton(page, 'Camera').click();
  await getButton(page, 'Take photo').waitFor();
  await page.evaluate(() => window.interruptCamera());
  await captureScreen(page, 'camera-interrupted');
});

test('viewer and Compare', async ({page, signIn}) => {
  await openClient(page, signIn, LASH_SETS);
  await getButton(page, /Last set/).click();
  await getButton(page, 'Photo 1 of 2').scrollIntoViewIfNeeded();
  await captureScreen(page, 'photo-grid');

  await getButton(page, 'Photo 1 of 2').click();
  await captureScreen(page, 'photo-viewer');

  await getButton(page, 'Delete').click();
  await captureScreen(page, 'photo-viewer-delete');

  await getButton(page, 'Keep photo').click();
  await page.evaluate(() => window.platform.photoLibrary.setSavePermission(false));
  await getButton(page, 'Save').click();
  await captureScreen(page, 'photo-viewer-save-denied');

  await getButton(page, 'Not now').click();
  await getButton(page, 'Compare').click();
  await captureScreen(page, 'photo-compare');
});

test('form photos', async ({page, signIn}) => {
  await openClient(page, signIn, []);
  await getButton(page, /Consultation/).click();
  await captureScreen(page, 'form-photos-empty', getButton(page, 'Add a photo of a form'));

  await getButton(page, 'Add a photo of a form').click();
  await takePhotos(page, 2);
  await captureScreen(page, 'camera-form');

  await getButton(page, 'Done').click();
  await captureScreen(page, 'form-photos', getButton(page, 'Add a photo of a form'));

  await getButton(page, /^Photo 1 of 2/).click();
  await captureScreen(page, 'form-photo-viewer');
});

test('uploads that the server answers with 503', async ({page, signIn}) => {
  await page.route('**/api/photos', route => route.fulfill({status: 503}));
  await openClient(page, signIn, [{...LASH_SETS[0], photoIndexes: []}]);
  await getButton(page, /Last set/).click();
  await getButton(page, 'Add a photo').click();
  await takePhotos(page, 2);
  await getButton(page, 'Done').click();
  await captureScreen(page, 'photo-grid-upload-failing', getButton(page, 'Retry'));

  await getButton(page, 'Edit set').click();
  await captureScreen(page, 'photos-card-upload-failing', getButton(page, 'Retry'));

  await page.evaluate(() => window.platform.photoLibrary.setPickPermission(false));
  await getButton(page, 'Library').click();
  await captureScreen(page, 'photos-card-picker-denied');
});

test('viewer after a failed read', async ({page, signIn}) => {
  await enableStorageInterruptions(page);
  await signIn(LONG_TIMELINE_SEED_DATA);
  await (await scrollToOldestSet(page)).click();
  await getButton(page, 'Photo 1 of 1').waitFor();
  await interruptStorage(page, {method: 'getMany'});
  await getButton(page, 'Photo 1 of 1').click();
  await expect(page.getByText('Couldn’t open these photos')).toBeVisible();
  await captureScreen(page, 'photo-viewer-read-failed');
});

test('photos that are not downloaded', async ({page, signIn}) => {
  const thumbnailResponse = page.waitForResponse('**/photos/*?size=thumbnail');
  await openClient(page, signIn, [{...LASH_SETS[0], photoIndexes: []}, LASH_SETS[2]]);
  await thumbnailResponse;
  await setOffline(page, true);
  await getButton(page, /Soft doll/).click();
  await getButton(page, 'Photo 1 of 2').click();
  await captureScreen(page, 'photo-viewer-thumbnail-only');

  await page.getByRole('radio', {name: 'Photo 2 of 2'}).click();
  await captureScreen(page, 'photo-viewer-unavailable');
});

test('photos that are not uploaded', async ({page, signIn}) => {
  await page.route('**/api/photos', route =>
    route.fulfill({status: 409, json: {error: {code: 'photo_limit_exceeded'}}}),
  );
  await openClient(page, signIn, []);
  await setOffline(page, true);
  for (const name of ['New set', 'Camera', 'Take photo', 'Done', 'Save set', /Last set/, /^Photo 1 of 1/]) {
    await getButton(page, name).click();
  }
  await captureScreen(page, 'photo-viewer-pending');

  await setOffline(page, false);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'photo-viewer-failed');

  await getButton(page, 'Compare').click();
  await captureScreen(page, 'photo-compare-empty');
});
