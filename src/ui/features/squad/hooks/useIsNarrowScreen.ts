import { useScaledWidth } from '@ui/features/ledger/hooks/useScaledWidth';

const MIN_REGULAR_WIDTH = 375;

export function useIsNarrowScreen(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}
