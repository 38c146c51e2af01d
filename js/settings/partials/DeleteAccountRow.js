import {useState} from 'react';
import {useManageSubscription} from '../../billing/purchaseHooks';
import {Button} from '../../components/Button';
import {DataLossButton} from '../../components/DataLossButton';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useClientCount, usePlatform, useSessionManager} from '../../context';
import {strings} from '../../strings';

const deletionStrings = strings.settings.deleteAccount;

export function DeleteAccountRow() {
  const manageSubscription = useManageSubscription();
  const {logger} = usePlatform();
  const sessionManager = useSessionManager();
  const clientCount = useClientCount();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  function openSheet() {
    setErrorMessage(null);
    setIsSheetVisible(true);
  }

  function closeSheet() {
    if (!isDeleting) {
      setIsSheetVisible(false);
    }
  }

  async function deleteAccount() {
    setErrorMessage(null);
    setIsDeleting(true);
    try {
      await sessionManager.deleteAccount();
    } catch (error) {
      logger.logError('delete account', error);
      setErrorMessage(deletionStrings.failed);
      setIsDeleting(false);
    }
  }

  return (
    <>
      <ListRow icon="trash-can-outline" title={deletionStrings.action} isDestructive onPress={openSheet} />
      <Sheet
        isVisible={isSheetVisible}
        title={deletionStrings.title}
        icon="trash-can-outline"
        tone="error"
        onDismiss={closeSheet}>
        <Text color="onSurfaceVariant">{deletionStrings.formatMessage(clientCount)}</Text>
        <Notice
          tone="warning"
          icon="credit-card-outline"
          message={deletionStrings.subscriptionWarning}
          action={{label: deletionStrings.manageSubscription, onPress: manageSubscription}}
        />
        {errorMessage && <Notice message={errorMessage} />}
        <DataLossButton label={deletionStrings.confirm} isLoading={isDeleting} onPress={deleteAccount} />
        <Button label={deletionStrings.cancel} variant="tonal" isDisabled={isDeleting} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
