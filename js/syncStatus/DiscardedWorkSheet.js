import {useState} from 'react';
import {useAccount, useNotices} from '../context';
import {strings} from '../strings';
import {Button} from '../components/Button';
import {getSaveErrorMessage} from '../components/getSaveErrorMessage';
import {Sheet} from '../components/Sheet';
import {Text} from '../components/Text';
import {useToast} from '../components/ToastProvider';

/** Opens when a deletion from another device discards work that this device had not synced. */
export function DiscardedWorkSheet() {
  const {store} = useAccount();
  const showToast = useToast();
  const notices = useNotices();
  // The text stays while the sheet slides away.
  const [shownNotices, setShownNotices] = useState(notices);
  if (notices.length > 0 && notices !== shownNotices) {
    setShownNotices(notices);
  }

  function dismissNotices() {
    store.dismissNotices(shownNotices.map(notice => notice.id)).catch(error => showToast(getSaveErrorMessage(error)));
  }

  const {title, formatMessage, confirm} = strings.syncStatus.discardedWork;
  return (
    <Sheet
      isVisible={notices.length > 0}
      title={title}
      icon="tablet-cellphone"
      tone="warning"
      onDismiss={dismissNotices}>
      <Text color="onSurfaceVariant">{formatMessage(shownNotices.flatMap(notice => notice.clientName ?? []))}</Text>
      <Button label={confirm} onPress={dismissNotices} />
    </Sheet>
  );
}
