import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function NotificationsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
