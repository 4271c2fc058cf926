import type { ReactNode } from 'react';

import type { Fixture } from '@domain/contracts';
import { Screen } from '@ui/shared/components';

export function LedgerScreen({ fixture }: { fixture: Fixture }): ReactNode {
  return <Screen title={fixture.squadName}>{null}</Screen>;
}
