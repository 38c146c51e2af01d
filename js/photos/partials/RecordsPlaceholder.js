import {LoadingState} from '../../components/LoadingState';
import {ReadFailedState} from '../../components/ReadFailedState';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useAutoClose} from '../../components/useAutoClose';
import {strings} from '../../strings';

/**
 * Fills a screen that has no photo to show. After a successful read the photos have been deleted, and the screen closes.
 *
 * @param {{status: 'loading' | 'failed' | 'ready', onRetry: () => void}} props
 */
export function RecordsPlaceholder({status, onRetry}) {
  useAutoClose(status === 'ready');
  return (
    <>
      <ScreenHeader isModal />
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && <ReadFailedState title={strings.photos.viewer.readFailed} onRetry={onRetry} />}
    </>
  );
}
