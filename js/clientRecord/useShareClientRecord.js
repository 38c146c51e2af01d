import {useToast} from '../components/ToastProvider';
import {useExclusiveAction} from '../components/useExclusiveAction';
import {useAccount, useIsFirstSync, usePlatform} from '../context';
import {getToday} from '../domain/dates';
import {strings} from '../strings';
import {renderClientRecord} from './renderClientRecord';
import {PAGE_LAYOUT} from './renderStyleSheet';

const RESERVED_CHARACTER_PATTERN = /[\s/\\:*?"<>|#%]+/g;

// At 4 bytes for each code point, the file name stays under the 255 bytes that file systems allow.
const MAX_NAME_LENGTH = 50;

/** @returns {string} The name of the PDF file, without the characters of `clientName` that are special in a path. */
function formatRecordFileName(clientName) {
  const codePoints = Array.from(clientName.replace(RESERVED_CHARACTER_PATTERN, ' '));
  return strings.clientRecord.formatFileName(codePoints.slice(0, MAX_NAME_LENGTH).join('').trim());
}

/**
 * @param {string} clientId
 * @returns {(noteOptions?: import('./renderClientRecord').NoteOptions) => Promise<void>} Prints the client's record to
 *   a PDF on the device, opens the share sheet and shows any failure. It refuses during the first sync, when the record
 *   would be incomplete.
 */
export function useShareClientRecord(clientId) {
  const {store, photoCache} = useAccount();
  const {logger, pdfPrinter, share} = usePlatform();
  const showToast = useToast();
  const isFirstSync = useIsFirstSync();
  const {runExclusive} = useExclusiveAction();

  /** One at a time, because each decodes a whole photo. The record says how many could not be read. */
  async function readFormPhotoUris(formPhotos) {
    const uris = [];
    for (const photo of formPhotos) {
      uris.push(
        await photoCache.readDataUri(photo).catch(error => {
          logger.logError('read form photo', error);
          return null;
        }),
      );
    }
    return uris;
  }

  async function printRecord(client, noteOptions) {
    showToast(strings.clientRecord.printing);
    const history = await store.readClientRecords(clientId);
    const formPhotoUris = await readFormPhotoUris(history.formPhotos);
    if (formPhotoUris.includes(null)) {
      showToast(strings.clientRecord.photosLeftOut);
    }
    const recordHtml = renderClientRecord(
      {client, history, formPhotoUris},
      {
        ...noteOptions,
        studioName: store.getPreference('studioName'),
        today: getToday(),
        fontDirectoryUrl: pdfPrinter.fontDirectoryUrl,
      },
    );
    return pdfPrinter.printToFile(recordHtml, PAGE_LAYOUT);
  }

  return async function shareClientRecord(noteOptions) {
    if (isFirstSync) {
      showToast(strings.clientRecord.incomplete);
      return;
    }
    try {
      const client = store.getClient(clientId);
      const uri = await runExclusive(() => printRecord(client, noteOptions));
      if (uri) {
        await share
          .shareFile({uri, mimeType: 'application/pdf', fileName: formatRecordFileName(client.name)})
          .finally(() => pdfPrinter.deleteFile(uri));
      }
    } catch (error) {
      logger.logError('share client record', error);
      showToast(strings.clientRecord.failed);
    }
  };
}
