import {printToFileAsync} from 'expo-print';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {pdfPrinter} from '../pdfPrinter';

jest.mock('expo-print', () => ({printToFileAsync: jest.fn()}));
jest.mock('react-native-blob-util', () => ({fs: {exists: async () => true, unlink: jest.fn()}}));

const PAGE_LAYOUT = {width: 595, height: 842, margin: 36};

beforeEach(() => printToFileAsync.mockResolvedValue({uri: 'file:///cache/Print/1.pdf'}));

test('returns the URI of the PDF', async () => {
  expect(await pdfPrinter.printToFile('<p>Mara</p>', PAGE_LAYOUT)).toBe('file:///cache/Print/1.pdf');
});

test("prints the page layout without the system's text size", async () => {
  await pdfPrinter.printToFile('<p>Mara</p>', PAGE_LAYOUT);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Mara</p>',
    width: 595,
    height: 842,
    margins: {top: 36, right: 36, bottom: 36, left: 36},
    textZoom: 100,
  });
});

test('rejects when rendering fails', async () => {
  printToFileAsync.mockRejectedValue(new Error('Could not save the PDF'));

  await expect(pdfPrinter.printToFile('<p>Mara</p>', PAGE_LAYOUT)).rejects.toThrow('Could not save the PDF');
});

test('deleteFile removes the path of the URI', async () => {
  await pdfPrinter.deleteFile('file:///cache/Print%201.pdf');

  expect(ReactNativeBlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/Print 1.pdf');
});
