import type { BackHandler } from 'react-native';

import type { BackButton } from '../types';

export function createBackButton(backHandler: typeof BackHandler): BackButton {
  return {
    intercept(listener) {
      const subscription = backHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
