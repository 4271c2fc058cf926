import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function ChooseNameScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
