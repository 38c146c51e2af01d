import {useIsLargeText, useIsSmallPhone} from '../components/Screen';

/** Whether a client's row has room for an avatar beside its text. */
export function useIsAvatarVisible() {
  const isLargeText = useIsLargeText();
  const isSmallPhone = useIsSmallPhone();
  return !isLargeText && !isSmallPhone;
}
