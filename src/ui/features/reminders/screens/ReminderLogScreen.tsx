import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function ReminderLogScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
