import HapticFeedback from 'react-native-haptic-feedback';

export const haptics = {
  sent: () => HapticFeedback.trigger('impactLight'),
  error: () => HapticFeedback.trigger('notificationError'),
};
