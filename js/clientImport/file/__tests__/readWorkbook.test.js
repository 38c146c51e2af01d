/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {readFixture} from '../../__tests__/planImport';
import {readWorkbook} from '../readWorkbook';

const SHEET_PATH = 'xl/worksheets/sheet2.xml';

// As on a phone, fflate finds no Worker.
jest.mock('worker_threads', () => ({}));

function createPaddedWorkbook(paddingLength) {
  const parts = unzipSync(readFixture('workbook.xlsx'));
  const paddedSheet = strFromU8(parts[SHEET_PATH]) + ' '.repeat(paddingLength);
  return zipSync({...parts, [SHEET_PATH]: strToU8(paddedSheet)}, {level: 1});
}

test.each(['Pacific/Auckland', 'America/Los_Angeles'])('reads a date as its calendar day in %s', async timeZone => {
  global.setTimeZone(timeZone);

  const {grid} = await readWorkbook(readFixture('workbook.xlsx'));

  expect(grid.flat()).toContain('2026-12-20');
});

test('reads a large sheet without a Worker', async () => {
  const {grid} = await readWorkbook(createPaddedWorkbook(1024 * 1024));

  expect(grid.flat()).toContain('Zoë');
});

test('refuses a workbook that unpacks past 20 MB', async () => {
  await expect(readWorkbook(createPaddedWorkbook(21 * 1024 * 1024))).rejects.toMatchObject({code: 'file_too_large'});
});
