import {usePlatform} from '../context';
import {strings} from '../strings';
import {useToast} from './ToastProvider';

/** @returns {(url: string) => Promise<void>} Opens `url` in another app, and shows a toast when none handles it. */
export function useOpenUrl() {
  const {linking, logger} = usePlatform();
  const showToast = useToast();
  return url =>
    linking.openUrl(url).catch(error => {
      logger.logError('open url', error);
      showToast(strings.common.linkFailed);
    });
}
