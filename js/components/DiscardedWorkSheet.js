import {useEffect, useState} from 'react';
import {useAccount} from '../context';
import {strings} from '../strings';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

/** Opens when a deletion from another device discards work that this device had not synced. */
export function DiscardedWorkSheet() {
  const {syncEngine} = useAccount();
  const [notice, setNotice] = useState(null);

  useEffect(
    () => syncEngine.subscribeToDiscardedWork(({clientName}) => setNotice({clientName, isVisible: true})),
    [syncEngine],
  );

  if (!notice) {
    return null;
  }
  const {title, formatMessage, confirm} = strings.syncStatus.discardedWork;
  const closeSheet = () => setNotice({...notice, isVisible: false});
  return (
    <Sheet isVisible={notice.isVisible} title={title} icon="tablet-cellphone" tone="warning" onDismiss={closeSheet}>
      <Text color="onSurfaceVariant">{formatMessage(notice.clientName)}</Text>
      <Button label={confirm} onPress={closeSheet} />
    </Sheet>
  );
}
