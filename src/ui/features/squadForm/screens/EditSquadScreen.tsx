import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function EditSquadScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
