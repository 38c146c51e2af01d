import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {LoadingState} from '../../../components/LoadingState';
import {ReadFailedState} from '../../../components/ReadFailedState';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {strings} from '../../../strings';

/**
 * Shown without a set: it is loading, its read failed, or the read succeeded and it has been deleted.
 *
 * @param {{status: 'loading' | 'failed' | 'ready', onRetry: () => void, onBack: () => void}} props
 */
export function MissingSetState({status, onRetry, onBack}) {
  const {deleted} = strings.setDetail;
  return (
    <>
      <ScreenHeader />
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && <ReadFailedState title={strings.sets.editor.loadFailed.title} onRetry={onRetry} />}
      {status === 'ready' && (
        <EmptyState icon="trash-can-outline" tone="neutral" title={deleted.title} message={deleted.message}>
          <Button label={deleted.action} onPress={onBack} />
        </EmptyState>
      )}
    </>
  );
}
