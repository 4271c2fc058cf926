import { useQueries } from '@tanstack/react-query';

import { useApiClient } from '@data/session/context';
import type { Squad } from '@domain/contracts';

import { getFixtureOptions } from './fixtures';
import { getLedgerOptions } from './ledger';
import { getPaymentInstructionsOptions } from './paymentDetails';

/** Keeps each squad's next fixture cached and current, so that it opens at once and offline. */
export function useNextFixturePrefetch(squads: Squad[]): void {
  const api = useApiClient();
  const queries = squads.flatMap(({ role, nextFixture }) => {
    if (nextFixture === null) {
      return [];
    }
    const getRoleOptions = role === 'organiser' ? getLedgerOptions : getPaymentInstructionsOptions;
    return [getFixtureOptions(api, nextFixture.id), getRoleOptions(api, nextFixture.id)];
  });
  useQueries({ queries: queries.map(options => ({ ...options, notifyOnChangeProps: [] })) });
}
