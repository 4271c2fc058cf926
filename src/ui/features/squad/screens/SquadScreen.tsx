import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function SquadScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
