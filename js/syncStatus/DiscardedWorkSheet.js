import {useEffect, useState} from 'react';
import {useAccount} from '../context';
import {strings} from '../strings';
import {Button} from '../components/Button';
import {Sheet} from '../components/Sheet';
import {Text} from '../components/Text';

/** One pull can discard the work of several clients, so an open notice collects their names. */
function addClientName(notice, clientName) {
  const previousNames = notice?.isVisible ? notice.clientNames : [];
  return {isVisible: true, clientNames: [...new Set([...previousNames, clientName])].filter(Boolean)};
}

/** Opens when a deletion from another device discards work that this device had not synced. */
export function DiscardedWorkSheet() {
  const {syncEngine} = useAccount();
  const [notice, setNotice] = useState(null);

  useEffect(
    () =>
      syncEngine.subscribeToDiscardedWork(({clientName}) => setNotice(current => addClientName(current, clientName))),
    [syncEngine],
  );

  if (!notice) {
    return null;
  }
  const {title, formatMessage, confirm} = strings.syncStatus.discardedWork;
  const closeSheet = () => setNotice({...notice, isVisible: false});
  return (
    <Sheet isVisible={notice.isVisible} title={title} icon="tablet-cellphone" tone="warning" onDismiss={closeSheet}>
      <Text color="onSurfaceVariant">{formatMessage(notice.clientNames)}</Text>
      <Button label={confirm} onPress={closeSheet} />
    </Sheet>
  );
}
