import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function HandOverSquadScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
