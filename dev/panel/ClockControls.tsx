import { millisecondsInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { useStoreState } from '@data/store';
import { formatDateTime } from '@ui/shared/format/dates';

import type { FakeDevice } from '../fakes/device';
import { callDevRoute } from '../preview/devApi';

const STEP_HOURS = [1, 3, 12, 24];

function setServerClock(now: number | null): void {
  callDevRoute('PUT', 'clock', { now });
}

export function ClockControls({ device }: { device: FakeDevice }): ReactNode {
  const { frozenAt } = useStoreState(device);
  return (
    <section className="card">
      <h2>Clock</h2>
      <small>{frozenAt === null ? 'Real time' : `Frozen at ${formatDateTime(frozenAt)}`}</small>
      <div className="button-row">
        {STEP_HOURS.map(hours => (
          <button
            key={hours}
            onClick={() => setServerClock((frozenAt ?? Date.now()) + hours * millisecondsInHour)}
          >
            +{hours} h
          </button>
        ))}
        <button onClick={() => setServerClock(null)}>Real time</button>
      </div>
    </section>
  );
}
