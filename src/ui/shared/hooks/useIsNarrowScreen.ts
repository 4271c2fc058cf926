import { useScaledWidth } from './useScaledWidth';

const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowScreen(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}
