import { createContext, type ReactNode, use } from 'react';
import {
  type Metrics,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

export const PHONE_METRICS: Metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 26, left: 0, right: 0 },
};

export const ScreenMetricsContext = createContext(PHONE_METRICS);

export function FakeSafeAreaProvider({ children }: { children: ReactNode }): ReactNode {
  const { frame, insets } = use(ScreenMetricsContext);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
