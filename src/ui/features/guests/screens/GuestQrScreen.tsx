import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function GuestQrScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
