import { buildDirectionsUrl } from '@domain/venue/directions';
import type { Venue } from '@domain/venue/types';
import { usePlatform } from '@platform/context';
import { useOpenUrl } from '@ui/shared/hooks/useOpenUrl';

export function useOpenDirections(venue: Venue): () => void {
  const { links } = usePlatform();
  const openUrl = useOpenUrl();
  return () => openUrl(buildDirectionsUrl(venue, links.mapsScheme));
}
