import {Notice} from '../../components/Notice';
import {strings} from '../../strings';

/** @param {{onRetry: () => void}} props */
export function ReadFailedNotice({onRetry}) {
  return (
    <Notice message={strings.clients.detail.readFailed} action={{label: strings.common.retry, onPress: onRetry}} />
  );
}
