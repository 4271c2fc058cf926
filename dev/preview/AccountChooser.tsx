import type { ReactNode } from 'react';

import { createStore, useStoreState } from '@data/store';
import type { SocialSignIn } from '@platform/types';

import { AccountButton } from './AccountButton';
import { callDevRoute, type TestAccount } from './devApi';

type ChooserRequest = { accounts: TestAccount[]; resolve: (account: TestAccount | null) => void };

const requestStore = createStore<ChooserRequest | null>(null);

/** Opens `AccountChooser`, and has the dev server sign an ID token for the chosen account. */
export const fakeSocialSignIn: SocialSignIn = {
  providers: ['apple', 'google'],
  requestCredential: async provider => {
    const accounts = await callDevRoute<TestAccount[]>('GET', 'accounts');
    const account = await new Promise<TestAccount | null>(resolve =>
      requestStore.setState({ accounts, resolve }),
    );
    requestStore.setState(null);
    if (account === null) {
      return null;
    }
    const nonce = crypto.randomUUID();
    const body = { provider, email: account.email, nonce };
    const { idToken } = await callDevRoute<{ idToken: string }>('POST', 'id-tokens', body);
    return { provider, idToken, nonce };
  },
};

export function AccountChooser(): ReactNode {
  const request = useStoreState(requestStore);
  if (request === null) {
    return null;
  }
  return (
    <div className="account-chooser">
      <section role="dialog" aria-label="Choose a test account" className="card">
        <h2>Choose a test account</h2>
        {request.accounts.map(account => (
          <AccountButton key={account.email} account={account} onSelect={request.resolve} />
        ))}
        <button onClick={() => request.resolve(null)}>Cancel</button>
      </section>
    </div>
  );
}
