import { createContext } from 'react';

import type { Squad } from '@domain/contracts';
import { useRequiredContext } from '@platform/useRequiredContext';

export const SquadContext = createContext<Squad | null>(null);

/** Returns the squad that `SquadScreen` has loaded for its tabs. */
export function useCurrentSquad(): Squad {
  return useRequiredContext(SquadContext);
}

export const OpenInviteSheetContext = createContext<(() => void) | null>(null);

/** `SquadScreen` owns the sheet, so it stays open when a join removes the control that opened it. */
export function useOpenInviteSheet(): () => void {
  return useRequiredContext(OpenInviteSheetContext);
}
