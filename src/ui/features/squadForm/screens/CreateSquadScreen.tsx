import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function CreateSquadScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
