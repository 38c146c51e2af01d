import {useRef} from 'react';
import {useToast} from '../components/ToastProvider';
import {useAccount, useIsFirstSync, usePlatform} from '../context';
import {getToday} from '../domain/dates';
import {strings} from '../strings';
import {formatRecordFileName} from './formatRecordFileName';
import {renderClientRecord} from './renderClientRecord';
import {PAGE_LAYOUT} from './renderStyleSheet';

/**
 * @param {string} clientId
 * @returns {() => Promise<void>} Prints the client's record to a PDF on the device, opens the share sheet and shows
 *   any failure. It refuses during the first sync, when the record would be incomplete.
 */
export function useShareClientRecord(clientId) {
  const {store} = useAccount();
  const {pdfPrinter, share} = usePlatform();
  const showToast = useToast();
  const isFirstSync = useIsFirstSync();
  const isPrintingRef = useRef(false);

  async function printRecord(client) {
    isPrintingRef.current = true;
    try {
      const {lashSets, patchTests} = await store.readClientRecords(clientId);
      const {fontDirectoryUrl} = pdfPrinter;
      const recordHtml = renderClientRecord({client, lashSets, patchTests, today: getToday(), fontDirectoryUrl});
      return await pdfPrinter.printToFile(recordHtml, PAGE_LAYOUT);
    } finally {
      isPrintingRef.current = false;
    }
  }

  return async function shareClientRecord() {
    if (isPrintingRef.current) {
      return;
    }
    if (isFirstSync) {
      showToast(strings.clientRecord.incomplete);
      return;
    }
    showToast(strings.clientRecord.printing);
    try {
      const client = store.getClient(clientId);
      const uri = await printRecord(client);
      await share
        .shareFile({uri, mimeType: 'application/pdf', fileName: formatRecordFileName(client.name)})
        .finally(() => pdfPrinter.deleteFile(uri));
    } catch {
      showToast(strings.clientRecord.failed);
    }
  };
}
