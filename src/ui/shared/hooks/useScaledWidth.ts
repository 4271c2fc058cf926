import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Returns the screen width divided by the font scale, so that large text selects a narrow layout. */
export function useScaledWidth(): number {
  return useSafeAreaFrame().width / useWindowDimensions().fontScale;
}
