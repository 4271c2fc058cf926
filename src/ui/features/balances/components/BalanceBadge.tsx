import type { ReactNode } from 'react';

import type { PlayerBalance } from '@domain/contracts';
import { Badge } from '@ui/shared/components';

import { describeBalanceStatus } from '../describeBalance';

export function BalanceBadge({ balance }: { balance: PlayerBalance }): ReactNode {
  return <Badge {...describeBalanceStatus(balance)} />;
}
