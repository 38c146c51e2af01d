import {useState} from 'react';
import {Button} from '../components/Button';
import {Sheet} from '../components/Sheet';
import {Text} from '../components/Text';
import {useAccount, useNotices, usePlatform} from '../context';
import {strings} from '../strings';

const noticeStrings = strings.syncStatus.notices;

const NOTICE_ICONS = {workDiscarded: 'tablet-cellphone', deleteRefused: 'delete-restore'};

/** Shows the stored notices of one type at a time, until the user dismisses them. */
export function SyncNoticeSheet() {
  const {store} = useAccount();
  const {logger} = usePlatform();
  // The sheet closes even if the store cannot record it, and keeps its text while it closes.
  const [dismissedGroups, setDismissedGroups] = useState([]);
  const dismissedIds = dismissedGroups.flat().map(notice => notice.id);
  const openNotices = useNotices().filter(notice => !dismissedIds.includes(notice.id));
  const isVisible = openNotices.length > 0;
  const notices = isVisible
    ? openNotices.filter(notice => notice.type === openNotices[0].type)
    : dismissedGroups.at(-1);
  if (!notices) {
    return null;
  }

  function dismissNotices() {
    setDismissedGroups([...dismissedGroups, notices]);
    store.dismissNotices(notices.map(notice => notice.id)).catch(error => logger.logError('dismiss notices', error));
  }

  const [{type}] = notices;
  const {title, formatMessage} = noticeStrings[type];
  return (
    <Sheet isVisible={isVisible} title={title} icon={NOTICE_ICONS[type]} tone="warning" onDismiss={dismissNotices}>
      <Text color="onSurfaceVariant">{formatMessage(notices)}</Text>
      <Button label={noticeStrings.confirm} onPress={dismissNotices} />
    </Sheet>
  );
}
