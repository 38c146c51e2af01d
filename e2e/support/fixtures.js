import {randomUUID} from 'node:crypto';
import {openAsBlob} from 'node:fs';
import {test as baseTest, expect} from '@playwright/test';
import {IS_OFFLINE_KEY} from '../../dev/forwardBrowserEvents';
import {seedAccount} from '../../dev/seed/seedAccount';
import {DEVICES, emulateDevice} from './devices';

const API_URL_PATTERN = '**/api/**';
const SET_PHOTO_COUNT = 8;

function loadSamplePhoto(photoIndex) {
  const formIndex = photoIndex - SET_PHOTO_COUNT;
  const fileName = formIndex < 0 ? `set-photo-${photoIndex + 1}.jpg` : `form-photo-${formIndex + 1}.jpg`;
  return openAsBlob(require.resolve(`../../dev/seed/photos/${fileName}`), {type: 'image/jpeg'});
}

/** @param {string | RegExp} name A string must equal the whole accessible name. */
export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

/** The banner is a button only when it can expand. */
export function getAllergyBanner(page, name) {
  return page.getByRole('note', {name, exact: true}).or(getButton(page, name));
}

export async function openSignIn(page) {
  await emulateDevice(page, DEVICES.phone);
  await page.goto('/');
}

export async function submitSignIn(page, email) {
  await getButton(page, 'Sign in with Google').click();
  await page.getByRole('textbox', {name: 'Any email'}).fill(email);
  await getButton(page, 'Use this email').click();
}

/** Needs the Client list on screen. */
export async function waitUntilSynced(page) {
  await expect(getButton(page, 'Backup: Up to date')).toBeVisible();
}

/** Airplane mode that still lets the page reload. */
export async function setOffline(page, isOffline) {
  if (isOffline) {
    await page.route(API_URL_PATTERN, route => route.abort());
  } else {
    await page.unroute(API_URL_PATTERN);
  }
  await page.evaluate(
    ([key, value]) => {
      localStorage.setItem(key, value);
      window.platform.connectivity.setOnline(!value);
    },
    [IS_OFFLINE_KEY, isOffline],
  );
}

/** Answers the requests to `urlPattern` with an API error, until `page.unroute(urlPattern)`. */
export function failRequests(page, urlPattern, status, code) {
  return page.route(urlPattern, route => route.fulfill({status, json: {error: {code, message: code}}}));
}

async function openClientList(page, email) {
  await openSignIn(page);
  await submitSignIn(page, email);
  await waitUntilSynced(page);
}

export const test = baseTest.extend({
  /** Fails the test when the page throws an uncaught error. */
  page: async ({page}, provide) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },

  /** The address of this test's own account. */
  email: ({baseURL: _baseURL}, provide) => provide(`studio.${randomUUID().slice(0, 6)}@example.com`),

  /** `signIn(seedData?)` seeds the account and opens its Client list in `page`. */
  signIn: ({page, baseURL, email}, provide) =>
    provide(async (seedData = {}) => {
      await seedAccount({apiUrl: `${baseURL}/api`, email, seedData, loadSamplePhoto});
      await openClientList(page, email);
    }),

  /** `openSecondDevice()` returns a page in another browser profile, at the same account's Client list. */
  openSecondDevice: async ({browser, email}, provide) => {
    const context = await browser.newContext();
    await provide(async () => {
      const page = await context.newPage();
      await openClientList(page, email);
      return page;
    });
    await context.close();
  },
});

export {expect};
