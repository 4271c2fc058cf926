import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function JoinScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
