import {useNavigation} from '@react-navigation/native';
import {Button} from '../../../components/Button';
import {useConfirmation} from '../../../components/ConfirmationProvider';
import {EmptyState} from '../../../components/EmptyState';
import {Footer} from '../../../components/Footer';
import {useClient} from '../../../context';
import {strings} from '../../../strings';
import {getDraftRouteParams} from '../../getDraftRouteParams';
import {useDiscardDraft} from '../useDiscardDraft';

/** The store holds one draft, so an earlier one is continued or discarded before another set is edited. */
export function DraftConflict({draft, onDiscarded}) {
  const navigation = useNavigation();
  const client = useClient(draft.clientId);
  const discardDraft = useDiscardDraft();
  const requestConfirmation = useConfirmation();
  const {title, formatMessage, continueDraft, discard, discardConfirmation} = strings.sets.draftConflict;

  function openDraft() {
    navigation.replace('SetEditor', getDraftRouteParams(draft));
  }

  async function handleDiscard() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: discardConfirmation.title,
      message: discardConfirmation.formatMessage(client?.name, draft.addedPhotos.length),
      confirmLabel: discardConfirmation.confirm,
      cancelLabel: discardConfirmation.cancel,
      isDestructive: true,
    });
    if (isConfirmed && (await discardDraft())) {
      onDiscarded();
    }
  }

  return (
    <>
      <EmptyState icon="pencil-outline" title={title} message={formatMessage(client?.name, draft.addedPhotos.length)} />
      <Footer>
        <Button label={discard} variant="destructiveText" onPress={handleDiscard} />
        <Button label={continueDraft} onPress={openDraft} />
      </Footer>
    </>
  );
}
