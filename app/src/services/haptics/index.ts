import type { Haptics } from './types';

import { trigger } from 'react-native-haptic-feedback';

export const haptics: Haptics = {
  error: () => trigger('notificationError'),
  success: () => trigger('notificationSuccess'),
  tap: () => trigger('impactLight'),
  warning: () => trigger('notificationWarning'),
};
