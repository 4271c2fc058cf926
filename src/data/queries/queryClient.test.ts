import { ApiError } from '@data/api/errors';

import { queryKeys } from './keys';
import { createQueryClient } from './queryClient';

const PAYMENT_DETAILS_KEY = queryKeys.paymentInstructions('fixture-1');
const PAYMENT_DETAILS = { accountNumber: '01234567' };

async function getPaymentDetailsAfterFailure(queryKey, status) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(PAYMENT_DETAILS_KEY, PAYMENT_DETAILS);
  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(new ApiError(status, null)),
  });
  return queryClient.getQueryData(PAYMENT_DETAILS_KEY);
}

it('deletes cached payment details when their route responds with 403', async () => {
  expect(await getPaymentDetailsAfterFailure(PAYMENT_DETAILS_KEY, 403)).toBeUndefined();
});

it('deletes cached payment details when their fixture responds with 403', async () => {
  expect(await getPaymentDetailsAfterFailure(queryKeys.fixture('fixture-1'), 403)).toBeUndefined();
});

it('keeps cached payment details after a server error', async () => {
  expect(await getPaymentDetailsAfterFailure(PAYMENT_DETAILS_KEY, 500)).toEqual(PAYMENT_DETAILS);
});
