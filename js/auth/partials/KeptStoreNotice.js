import {useState} from 'react';
import {Button} from '../../components/Button';
import {DataLossButton} from '../../components/DataLossButton';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useSessionManager} from '../../context';
import {strings} from '../../strings';

const keptStrings = strings.auth.keptStore;

/** Lets a line break before the "@" of `email` and each "." of its local part, by inserting zero-width spaces. */
function insertBreakOpportunities(email) {
  return email.replace(/@|\.(?=.*@)/g, '\u200B$&');
}

/**
 * Names the records that an expired session left on the device, and offers to remove them.
 *
 * @param {{keptStore: import('../keptStores').KeptStore}} props
 */
export function KeptStoreNotice({keptStore: {accountId, email, hasUnsyncedWork}}) {
  const sessionManager = useSessionManager();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const wrappableEmail = insertBreakOpportunities(email);
  const closeSheet = () => setIsSheetVisible(false);
  const removeStore = () => sessionManager.removeKeptStore(accountId);
  return (
    <>
      <Notice
        tone="neutral"
        icon="book-lock-outline"
        title={keptStrings.title}
        message={wrappableEmail}
        messageLabel={email}
        action={{label: keptStrings.remove, onPress: () => setIsSheetVisible(true)}}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={keptStrings.confirmTitle}
        icon="cellphone-remove"
        tone="error"
        onDismiss={closeSheet}>
        <Text aria-label={keptStrings.formatMessage(email)} color="onSurfaceVariant">
          {keptStrings.formatMessage(wrappableEmail)}
        </Text>
        {hasUnsyncedWork ? (
          <>
            <Notice tone="warning" icon="cloud-off-outline" message={keptStrings.unsyncedWarning} />
            <DataLossButton label={keptStrings.confirm} onPress={removeStore} />
          </>
        ) : (
          <Button label={keptStrings.confirm} variant="destructive" onPress={removeStore} />
        )}
        <Button label={keptStrings.cancel} variant="tonal" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
