import {expect, getButton} from './fixtures';

export function getRadio(page, name) {
  return page.getByRole('radio', {name, exact: true});
}

export function getSwitch(page, name) {
  return page.getByRole('switch', {name, exact: true});
}

/** Opens the Map editor for a new set, from the Client list. */
export async function openNewMap(page, clientName) {
  await getButton(page, new RegExp(`^${clientName}`)).click();
  await getButton(page, 'New set').click();
  await getButton(page, 'Edit map').click();
}

/** Opens Set detail for the client's last set, from the Client list. */
export async function openLastSet(page, clientName) {
  await getButton(page, new RegExp(`^${clientName}`)).click();
  await getButton(page, /^Last set/).click();
  await expect(getButton(page, 'Repeat this set')).toBeVisible();
}

/** Opens the Map editor for the client's last set, from the Client list. */
export async function openLastMap(page, clientName) {
  await openLastSet(page, clientName);
  await getButton(page, 'Edit set').click();
  await getButton(page, 'Edit map').click();
}

/** Clicks the drawing at the label of a zone, such as "Right eye, zone 8". */
export async function tapZone(page, zoneName) {
  const {x, y, width, height} = await getRadio(page, new RegExp(`^${zoneName}`)).boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
}

/** @param {[number, number][]} points Fractions of the width and height of the eye named `eyeName`. */
export async function drawStroke(page, eyeName, points) {
  const {x, y, width, height} = await page.getByRole('img', {name: `${eyeName} drawing area`}).boundingBox();
  const [start, ...rest] = points.map(([xFraction, yFraction]) => [x + xFraction * width, y + yFraction * height]);
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const position of rest) {
    await page.mouse.move(...position);
  }
  await page.mouse.up();
}
