import './panel.css';

import type { ReactNode } from 'react';

import type { FakeDevice } from '../fakes/device';
import { AccountButton } from '../preview/AccountButton';
import type { TestAccount } from '../preview/devApi';
import { startTestLogin } from '../preview/testLogin';
import { ClockControls } from './ClockControls';
import { DeviceControls } from './DeviceControls';
import { EmailList, PushList } from './MessageLists';
import { useDevList } from './useDevList';

export function DevPanel({ device }: { device: FakeDevice }): ReactNode {
  const accounts = useDevList<TestAccount>('accounts');
  return (
    <aside aria-label="Dev panel" className="dev-panel">
      <section className="card">
        <h2>Test logins</h2>
        {accounts.length === 0 && <small>Waiting for the server…</small>}
        {accounts.map(account => (
          <AccountButton key={account.email} account={account} onSelect={startTestLogin} />
        ))}
      </section>
      <ClockControls device={device} />
      <DeviceControls device={device} />
      <EmailList />
      <PushList />
    </aside>
  );
}
