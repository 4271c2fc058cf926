import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function ProfileScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
