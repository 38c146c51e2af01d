import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';

/** Opens Set detail of a set with `photoCount` uploaded photos. */
export async function openSet(photoCount, earlierSets = [], clientFields = {}) {
  const lashSet = {date: '2026-12-27', type: 'hybrid', styleName: 'Wispy cat', photoIndexes: Array(photoCount).fill(0)};
  const app = await renderApp({clients: [{name: 'Mara Vint', ...clientFields, lashSets: [lashSet, ...earlierSets]}]});
  await pressButton(/Mara Vint/);
  await pressButton(/Wispy cat/);
  return app;
}

export async function openEditor(photoCount = 0) {
  const app = await openSet(photoCount);
  await pressButton('Edit set');
  return app;
}

export async function openViewer(photoCount, earlierSets, clientFields) {
  const app = await openSet(photoCount, earlierSets, clientFields);
  await pressButton(`Photo 1 of ${photoCount}`);
  return app;
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

/** Holds the next conversion until the returned function is called. */
export function delayNextConversion({imageConverter}) {
  const {convertToJpeg} = imageConverter;
  let resumeConversion;
  const resumed = new Promise(resolve => {
    resumeConversion = resolve;
  });
  jest
    .spyOn(imageConverter, 'convertToJpeg')
    .mockImplementationOnce((...parameters) => resumed.then(() => convertToJpeg(...parameters)));
  return () => act(async () => resumeConversion());
}
