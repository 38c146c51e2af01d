import {readFile} from 'node:fs/promises';
import {getDateDaysAgo} from '../dev/seed/getDateDaysAgo';
import {createRotatedJpeg} from './support/createRotatedJpeg';
import {expect, getButton, setOffline, test} from './support/fixtures';
import {clickButtons, pickPhoto, SAMPLE_PHOTO_PATH} from './support/photos';

const CLIENT = {name: 'Mara Vint'};

function getViewerImage(page, name) {
  return page.getByRole('img', {name, exact: true}).locator('img');
}

test("three taps from the client's page add a photo to the last set, and a reload keeps it", async ({page, signIn}) => {
  await signIn({clients: [{...CLIENT, lashSets: [{}]}]});
  await setOffline(page, true);
  await getButton(page, /Mara Vint/).click();

  await clickButtons(page, 'Add a photo', 'Take photo', 'Done');
  await expect(getButton(page, 'New set')).toBeVisible();

  await page.reload();
  await getButton(page, /Mara Vint/).click();
  await expect(page.getByLabel(/waiting to upload/).locator('img')).toHaveCount(1);
});

test('a form photo reaches a second device', async ({page, signIn, openSecondDevice}) => {
  await signIn({clients: [CLIENT]});
  await clickButtons(page, /Mara Vint/, /Consultation/, 'Add a photo of a form', 'Take photo', 'Done');
  const secondPage = await openSecondDevice();
  await clickButtons(secondPage, /Mara Vint/, /Consultation/);
  await expect(getButton(secondPage, 'Photo 1 of 1').locator('img')).toBeAttached();
});

test('Compare shares both photos as one JPEG', async ({page, signIn}) => {
  await signIn({
    clients: [
      {
        ...CLIENT,
        lashSets: [
          {styleName: 'Doll', photoIndexes: [0]},
          {date: getDateDaysAgo(21), photoIndexes: [2]},
        ],
      },
    ],
  });
  await clickButtons(page, 'Gallery', /^Mara Vint, Doll, \d/, 'Compare');
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  const bytes = await readFile(await (await download).path());
  expect([...bytes.subarray(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
});

test('a second device downloads a new photo and opens it offline', async ({page, signIn, openSecondDevice}) => {
  await signIn({clients: [CLIENT]});
  const secondPage = await openSecondDevice();
  await clickButtons(page, /Mara Vint/, 'New set');
  await pickPhoto(page, SAMPLE_PHOTO_PATH);
  const prefetchResponse = secondPage.waitForResponse(/\/photos\/[\w-]+$/);
  await getButton(page, 'Save set').click();
  await (await prefetchResponse).finished();

  await setOffline(secondPage, true);
  await getButton(secondPage, /Mara Vint/).click();
  await expect(getButton(secondPage, /Last set/).locator('img')).toBeAttached();
  await secondPage.reload();
  await clickButtons(secondPage, /Mara Vint/, /Last set/, 'Photo 1 of 1');

  await expect(getViewerImage(secondPage, 'Photo 1 of 1')).toHaveJSProperty('naturalWidth', 1200);
});

test('a rotated photo with GPS tags is stored upright at 1536 × 2048 without them', async ({page, signIn}) => {
  await signIn({clients: [CLIENT]});
  await clickButtons(page, /Mara Vint/, 'New set');
  await pickPhoto(page, {name: 'rotated.jpg', mimeType: 'image/jpeg', buffer: await createRotatedJpeg(page)});
  await clickButtons(page, 'Save set', /Last set/, 'Photo 1 of 1');

  const image = getViewerImage(page, 'Photo 1 of 1');
  await expect(image).toHaveJSProperty('naturalWidth', 1536);
  await expect(image).toHaveJSProperty('naturalHeight', 2048);
  expect(await image.evaluate(async ({src}) => (await fetch(src)).text())).not.toContain('Exif');
});

test.describe('viewer gestures', () => {
  test.use({hasTouch: true});

  const TOUCH_STEP_COUNT = 10;
  const TOUCH_Y = 400;

  /** Moves one finger along each `[startX, endX]` path at the same time. */
  async function dragFingers(page, ...paths) {
    const devToolsSession = await page.context().newCDPSession(page);
    for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
      const touchPoints = paths.map(([startX, endX]) => ({
        x: startX + ((endX - startX) * step) / TOUCH_STEP_COUNT,
        y: TOUCH_Y,
      }));
      await devToolsSession.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await devToolsSession.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  }

  function pollImageBox(page, property) {
    return expect.poll(async () => Math.round((await getViewerImage(page, 'Photo 1 of 2').boundingBox())[property]));
  }

  test.beforeEach(async ({page, signIn}) => {
    await signIn({
      clients: [{...CLIENT, lashSets: [{date: getDateDaysAgo(14), type: 'hybrid', photoIndexes: [0, 1]}]}],
    });
    await clickButtons(page, /Mara Vint/, /Last set/, 'Photo 1 of 2');
    await getButton(page, 'Compare').click({trial: true});
    await pollImageBox(page, 'width').toBe(390);
  });

  test('a swipe opens the next photo', async ({page}) => {
    await dragFingers(page, [340, 60]);
    await expect(page.getByRole('radio', {name: 'Photo 2 of 2'})).toBeChecked();
  });

  test('the strip moves the pager', async ({page}) => {
    await page.getByRole('radio', {name: 'Photo 2 of 2'}).click();
    await expect(getViewerImage(page, 'Photo 2 of 2')).toBeInViewport({ratio: 0.9});
  });

  test('a pinch zooms', async ({page}) => {
    await dragFingers(page, [160, 30], [230, 360]);
    await pollImageBox(page, 'width').toBeGreaterThan(780);
  });

  test('after a double tap zooms, a drag pans instead of swiping', async ({page}) => {
    await page.mouse.dblclick(195, TOUCH_Y);
    await pollImageBox(page, 'width').toBe(1560);

    await dragFingers(page, [340, 60]);

    await pollImageBox(page, 'x').toBeLessThan(-780);
    await expect(page.getByRole('radio', {name: 'Photo 1 of 2'})).toBeChecked();
  });
});
