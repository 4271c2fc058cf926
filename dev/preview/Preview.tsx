import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Metrics } from 'react-native-safe-area-context';

import type { FakeDevice } from '../fakes/device';
import { PHONE_METRICS, ScreenMetricsContext } from '../fakes/FakeSafeAreaProvider';
import { DevPanel } from '../panel/DevPanel';
import { AccountChooser } from './AccountChooser';
import { SystemBanners } from './SystemBanners';

const MIN_FRAMED_WINDOW_WIDTH = 800;

type PreviewProps = { device: FakeDevice; children: ReactNode };

/** Shows the app alone at phone width, and in a phone frame beside the dev panel when wider. */
export function Preview({ device, children }: PreviewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isFramed = width >= MIN_FRAMED_WINDOW_WIDTH;
  const metrics: Metrics = isFramed
    ? PHONE_METRICS
    : { frame: { x: 0, y: 0, width, height }, insets: { top: 0, bottom: 0, left: 0, right: 0 } };

  return (
    <div className={isFramed ? 'framed' : undefined}>
      <main className="phone" style={{ width: metrics.frame.width, height: metrics.frame.height }}>
        <ScreenMetricsContext value={metrics}>{children}</ScreenMetricsContext>
        <AccountChooser />
        <SystemBanners device={device} />
        {isFramed && <div className="system-bars" />}
      </main>
      {isFramed && <DevPanel device={device} />}
    </div>
  );
}
