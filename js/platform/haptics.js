import HapticFeedback from 'react-native-haptic-feedback';

export const haptics = {
  triggerSelection: () => HapticFeedback.trigger('selection'),
  triggerSuccess: () => HapticFeedback.trigger('notificationSuccess'),
};
