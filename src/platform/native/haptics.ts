import type HapticFeedback from 'react-native-haptic-feedback';

import type { Haptics } from '../types';

export function createHaptics(hapticFeedback: typeof HapticFeedback): Haptics {
  return {
    playSuccess: () => hapticFeedback.trigger('notificationSuccess'),
    playSelection: () => hapticFeedback.trigger('selection'),
  };
}
