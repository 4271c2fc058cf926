import type { ReactNode } from 'react';

import { Screen } from '@ui/shared/components';

export function SignInScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
