import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {ScreenHeader} from '../../components/ScreenHeader';
import {strings} from '../../strings';

/** Fills a screen while the client's records load, or after they failed to. */
export function RecordsPlaceholder({status, onRetry}) {
  return (
    <>
      <ScreenHeader isModal />
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && (
        <EmptyState icon="alert-circle-outline" tone="error" {...strings.photos.viewer.loadFailed}>
          <Button label={strings.common.retry} onPress={onRetry} />
        </EmptyState>
      )}
    </>
  );
}
