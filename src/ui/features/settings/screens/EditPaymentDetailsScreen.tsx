import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function EditPaymentDetailsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
