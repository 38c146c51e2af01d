import {formatRecordFileName} from '../formatRecordFileName';

test('names the file after the client', () => {
  expect(formatRecordFileName('Zoë O’Connor')).toBe('Client record - Zoë O’Connor.pdf');
});

test('a name cannot add a directory', () => {
  expect(formatRecordFileName('../Mara/Vint?')).toBe('Client record - .. Mara Vint.pdf');
});

test('a name of 80 emoji fits the file name limit', () => {
  expect(Buffer.byteLength(formatRecordFileName('💅'.repeat(80)))).toBeLessThanOrEqual(255);
});
