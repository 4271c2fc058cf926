import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function CreateFixtureScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
