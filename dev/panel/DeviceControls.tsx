import { type ReactNode, useState } from 'react';

import { useStoreState } from '@data/store';
import { formatDateTime } from '@ui/shared/format/dates';

import type { FakeDevice } from '../fakes/device';
import { callDevRoute } from '../preview/devApi';

type CheckboxProps = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function DeviceControls({ device }: { device: FakeDevice }): ReactNode {
  const state = useStoreState(device);
  const [isPushFailing, setIsPushFailing] = useState(false);

  function setPushFailure(enabled: boolean): void {
    setIsPushFailing(enabled);
    callDevRoute('PUT', 'push-failure', { enabled });
  }

  function setMapSupport(hasMap: boolean): void {
    device.updateState({ hasMap });
    window.location.reload();
  }

  return (
    <section className="card">
      <h2>Phone</h2>
      <Checkbox
        label="Online"
        isChecked={state.isOnline}
        onChange={isOnline => device.updateState({ isOnline })}
      />
      <Checkbox
        label="Notification permission"
        isChecked={state.pushPermission === 'granted'}
        onChange={isGranted =>
          device.updateState({ pushPermission: isGranted ? 'granted' : 'denied' })
        }
      />
      <Checkbox
        label="Calendar permission"
        isChecked={state.isCalendarAllowed}
        onChange={isCalendarAllowed => device.updateState({ isCalendarAllowed })}
      />
      <Checkbox label="Maps key" isChecked={state.hasMap} onChange={setMapSupport} />
      <Checkbox label="Pushes fail" isChecked={isPushFailing} onChange={setPushFailure} />
      {Object.entries(state.calendarEvents).map(([eventId, event]) => (
        <small key={eventId}>
          In the calendar: {event.title}, {formatDateTime(event.startsAt)}
        </small>
      ))}
    </section>
  );
}
