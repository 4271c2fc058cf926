import { QueryObserver } from '@tanstack/react-query';

import { queryKeys } from './keys';
import { createQueryClient } from './queryClient';
import { BATCH_WINDOW_MS, createRefreshScheduler } from './refreshScheduler';

let queryClient, scheduleRefresh;

function observeQuery(queryKey, options = { initialData: 'cached' }) {
  const queryFn = jest.fn(() => new Promise(() => {}));
  const observerOptions = { queryKey, queryFn, staleTime: Infinity, ...options };
  new QueryObserver(queryClient, observerOptions).subscribe(() => {});
  return queryFn;
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = createQueryClient();
  scheduleRefresh = createRefreshScheduler(queryClient);
});

afterEach(() => jest.useRealTimers());

it('merges the refreshes of one window into one request', async () => {
  const fetchSquads = observeQuery(queryKeys.squads);

  scheduleRefresh({});
  scheduleRefresh({});
  await jest.advanceTimersByTimeAsync(BATCH_WINDOW_MS);

  expect(fetchSquads).toHaveBeenCalledTimes(1);
});

it('does not request squad-wide data while the ledger is loading', async () => {
  const fetchSquads = observeQuery(queryKeys.squads);
  observeQuery(queryKeys.ledger('fixture-1'));

  scheduleRefresh({});
  await jest.advanceTimersByTimeAsync(BATCH_WINDOW_MS);

  expect(fetchSquads).not.toHaveBeenCalled();
});

it('restarts a first fetch that is in flight', async () => {
  const fetchSquads = observeQuery(queryKeys.squads, {});

  scheduleRefresh({});
  await jest.advanceTimersByTimeAsync(BATCH_WINDOW_MS);

  expect(fetchSquads).toHaveBeenCalledTimes(2);
});
