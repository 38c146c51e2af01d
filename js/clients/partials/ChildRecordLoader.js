import {LoadingState} from '../../components/LoadingState';
import {Notice} from '../../components/Notice';
import {ScrollContent} from '../../components/ScrollContent';
import {useClientRecords} from '../../context';
import {strings} from '../../strings';
import {useLastKnownRecord} from '../useLastKnownRecord';
import {ReadFailedNotice} from './ReadFailedNotice';

/**
 * Reads one of a client's records for a form, and shows the states before it.
 *
 * @param {object} props
 * @param {string} props.clientId
 * @param {'lashSets' | 'patchTests'} props.listName
 * @param {string} props.recordId
 * @param {(record: import('../../Types').Fields) => import('react').ReactNode} props.children
 */
export function ChildRecordLoader({clientId, listName, recordId, children}) {
  const {status, retry, ...records} = useClientRecords(clientId);
  const record = useLastKnownRecord(records[listName].find(({id}) => id === recordId));

  if (record) {
    return children(record);
  }
  return (
    <ScrollContent>
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && <ReadFailedNotice onRetry={retry} />}
      {status === 'ready' && <Notice message={strings.common.recordDeleted} />}
    </ScrollContent>
  );
}
