import {useToast} from '../components/ToastProvider';
import {useExclusiveAction} from '../components/useExclusiveAction';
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
  const {logger, pdfPrinter, share} = usePlatform();
  const showToast = useToast();
  const isFirstSync = useIsFirstSync();
  const {runExclusive} = useExclusiveAction();

  async function printRecord(client) {
    showToast(strings.clientRecord.printing);
    const {lashSets, patchTests} = await store.readClientRecords(clientId);
    const {fontDirectoryUrl} = pdfPrinter;
    const recordHtml = renderClientRecord({client, lashSets, patchTests, today: getToday(), fontDirectoryUrl});
    return pdfPrinter.printToFile(recordHtml, PAGE_LAYOUT);
  }

  return async function shareClientRecord() {
    if (isFirstSync) {
      showToast(strings.clientRecord.incomplete);
      return;
    }
    try {
      const client = store.getClient(clientId);
      const uri = await runExclusive(() => printRecord(client));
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
