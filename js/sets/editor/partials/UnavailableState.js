import {useNavigation} from '@react-navigation/native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {LoadingState} from '../../../components/LoadingState';
import {ReadFailedState} from '../../../components/ReadFailedState';
import {strings} from '../../../strings';
import {useDiscardDraft} from '../useDiscardDraft';

/** @param {{status: 'loading' | 'failed' | 'deleted', onRetry: () => void}} props */
export function UnavailableState({status, onRetry}) {
  const navigation = useNavigation();
  const discardDraft = useDiscardDraft();

  async function closeEditor() {
    await discardDraft();
    navigation.popToTop();
  }

  if (status === 'loading') {
    return <LoadingState />;
  }
  if (status === 'failed') {
    return <ReadFailedState title={strings.sets.editor.loadFailed.title} onRetry={onRetry} />;
  }
  return (
    <EmptyState icon="trash-can-outline" tone="neutral" {...strings.sets.editor.deleted}>
      <Button label={strings.sets.editor.backToClients} onPress={closeEditor} />
    </EmptyState>
  );
}
