import {strings} from '../strings';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

/**
 * Fills the rest of a screen whose records could not be read from storage.
 *
 * @param {{title: string, onRetry: () => void}} props
 */
export function ReadFailedState({title, onRetry}) {
  return (
    <EmptyState icon="alert-circle-outline" tone="error" title={title} message={strings.common.readFailed}>
      <Button label={strings.common.retry} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
