import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function EditFixtureScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
