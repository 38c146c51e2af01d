import {useToast} from '../components/ToastProvider';
import {usePlatform} from '../context';
import {strings} from '../strings';

/** @returns {() => Promise<void>} Opens the app store's subscription page, or shows a toast when that fails. */
export function useManageSubscription() {
  const {billing} = usePlatform();
  const showToast = useToast();
  return () => billing.manage().catch(() => showToast(strings.billing.plan.manageFailed));
}
