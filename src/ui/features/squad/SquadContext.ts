import { createContext } from 'react';

import type { Squad } from '@domain/contracts';
import { useRequiredContext } from '@platform/useRequiredContext';

export const SquadContext = createContext<Squad | null>(null);

/** Returns the squad that `SquadScreen` has loaded for its tabs. */
export function useCurrentSquad(): Squad {
  return useRequiredContext(SquadContext);
}
