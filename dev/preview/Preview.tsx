import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Metrics } from 'react-native-safe-area-context';

import { PHONE_METRICS, ScreenMetricsContext } from '../fakes/FakeSafeAreaProvider';

const MIN_FRAMED_WINDOW_WIDTH = 800;

/** Shows the app alone at phone width, and inside a phone frame on a wide window. */
export function Preview({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const isFramed = width >= MIN_FRAMED_WINDOW_WIDTH;
  const metrics: Metrics = isFramed
    ? PHONE_METRICS
    : { frame: { x: 0, y: 0, width, height }, insets: { top: 0, bottom: 0, left: 0, right: 0 } };

  return (
    <div className={isFramed ? 'preview framed' : 'preview'}>
      <main className="phone" style={{ width: metrics.frame.width, height: metrics.frame.height }}>
        <ScreenMetricsContext value={metrics}>{children}</ScreenMetricsContext>
      </main>
    </div>
  );
}
