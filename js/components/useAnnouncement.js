import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has the screen reader speak `message` when it appears or changes. On a phone, `role="alert"` alone is silent.
 *
 * @param {string | null | undefined} message
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
