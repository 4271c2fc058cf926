import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function BalancesScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
