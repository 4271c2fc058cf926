import '@ui/shared/i18n';

import { buildPaymentDetailsSchema, type PaymentDetailsValues } from './paymentDetailsSchema';

function parseValues(values: Partial<PaymentDetailsValues>) {
  return buildPaymentDetailsSchema().safeParse({
    accountName: 'Alex Doyle',
    sortCode: '',
    accountNumber: '',
    iban: '',
    paymentLinkUrl: '',
    referenceHint: '',
    ...values,
  });
}

it.each([
  { sortCode: '04 00 04', accountNumber: '0123 4567' },
  { iban: 'gb82 west 1234 5698 7654 32' },
  { paymentLinkUrl: 'monzo.me/sam' },
])('accepts %j as the only payment method', values => {
  expect(parseValues(values).success).toBe(true);
});

it.each([
  [{ accountName: ' ' }, 'accountName', 'Enter the name on the account.'],
  [{ sortCode: '04-00-0' }, 'sortCode', 'A sort code has 6 digits.'],
  [{ accountNumber: '0123456' }, 'accountNumber', 'An account number has 8 digits.'],
  [{ accountNumber: '01234567' }, 'sortCode', 'Add the sort code for this account.'],
  [{ sortCode: '040004' }, 'accountNumber', 'Add the account number for this sort code.'],
  [{ iban: 'GB82 WEST' }, 'iban', "That IBAN isn't valid. Check it for typos."],
  [{ referenceHint: 'F'.repeat(19) }, 'referenceHint', 'Use 18 characters or fewer.'],
  [{ iban: ' - ' }, 'accountNumber', 'Add an account number, an IBAN or a payment link.'],
])('refuses %j with an error on %s', (values, fieldName, expectedMessage) => {
  expect(parseValues(values).error?.issues[0]).toMatchObject({
    path: [fieldName],
    message: expectedMessage,
  });
});
