import { QueryCache, QueryClient } from '@tanstack/react-query';

import { isAccessDenied, NetworkError } from '@data/api/errors';

import { deleteRevokedPaymentInstructions } from './revokedPaymentInstructions';

const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  const queryCache: QueryCache = new QueryCache({
    // Data that the user may no longer see is deleted, with everything under its key.
    onError: (error, { queryKey }) => {
      if (isAccessDenied(error)) {
        queryCache.findAll({ queryKey }).forEach(query => query.setState({ data: undefined }));
      }
    },
    onSuccess: () => deleteRevokedPaymentInstructions(queryClient),
  });
  const queryClient: QueryClient = new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (retryCount, error) => error instanceof NetworkError && retryCount < MAX_RETRY_COUNT,
      },
      // Mutations are the writes that need a connection, so offline they fail instead of pausing.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  // Payment details that were on screen when access ended become inactive only on unmounting.
  queryCache.subscribe(({ type }) => {
    if (type === 'observerRemoved') {
      deleteRevokedPaymentInstructions(queryClient);
    }
  });
  return queryClient;
}
