import type { ReactNode } from 'react';

import { ScreenScrollView } from '@ui/shared/components';

import { FixturesSkeleton } from '../components/FixturesSkeleton';

export function FixturesTab(): ReactNode {
  return (
    <ScreenScrollView>
      <FixturesSkeleton />
    </ScreenScrollView>
  );
}
