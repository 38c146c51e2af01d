import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {Notice} from '../../../components/Notice';
import {strings} from '../../../strings';
import {useClientIndex} from '../../useClientIndex';
import {findDuplicate} from '../findDuplicate';

/**
 * Points to a saved client with the same value in `fieldName`. It never blocks Save.
 *
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {import('../findDuplicate').IdentifyingFieldName} props.fieldName
 * @param {(clientId: string, fieldName: string) => void} props.onOpen
 */
export function DuplicateHint({control, fieldName, onOpen}) {
  const clientIndex = useClientIndex();
  const text = useWatch({control, name: fieldName});
  // Looked up only when the text changes, so that the client whom Save creates is not reported as a duplicate.
  const duplicate = useMemo(
    () => findDuplicate(clientIndex.getEntries(), fieldName, text),
    [clientIndex, fieldName, text],
  );
  if (!duplicate) {
    return null;
  }
  const {formatMessage, open} = strings.clients.duplicate;
  return (
    <Notice
      tone="primary"
      icon="account-multiple-outline"
      message={formatMessage[fieldName](duplicate.name)}
      action={{label: open, onPress: () => onOpen(duplicate.id, fieldName)}}
    />
  );
}
