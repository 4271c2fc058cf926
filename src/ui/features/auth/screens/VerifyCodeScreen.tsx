import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function VerifyCodeScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
