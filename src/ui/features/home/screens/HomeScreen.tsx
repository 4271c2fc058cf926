import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function HomeScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
