import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {Notice} from '../../../components/Notice';
import {strings} from '../../../strings';
import {useClientIndex} from '../../useClientIndex';
import {findDuplicate} from '../findDuplicate';

/**
 * Points to a saved client with the same value in `fieldName`. It never blocks Save.
 *
 * @param {{control: import('react-hook-form').Control, fieldName: import('../findDuplicate').IdentifyingFieldName}} props
 */
export function DuplicateHint({control, fieldName}) {
  const navigation = useNavigation();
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
      action={{label: open, onPress: () => navigation.push('ClientDetail', {clientId: duplicate.id})}}
    />
  );
}
