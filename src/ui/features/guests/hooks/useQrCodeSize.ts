import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { spacing } from '@ui/shared/theme';

/** Leaves room for the heading, the URL and the buttons on a short screen. */
const MAX_HEIGHT_RATIO = 0.42;

export function useQrCodeSize(): number {
  const { width, height } = useSafeAreaFrame();
  return Math.round(Math.min(width - 2 * spacing.xl, height * MAX_HEIGHT_RATIO));
}
