import type { ReactNode } from 'react';

import type { TestAccount } from './devApi';

type AccountButtonProps = { account: TestAccount; onSelect: (account: TestAccount) => void };

export function AccountButton({ account, onSelect }: AccountButtonProps): ReactNode {
  return (
    <button className="list-item" onClick={() => onSelect(account)}>
      {account.displayName ?? account.email}
      <small>{account.description}</small>
    </button>
  );
}
