import { t } from 'i18next';
import { z } from 'zod';

import {
  MAX_PAYMENT_LINK_LENGTH,
  MAX_REFERENCE_LENGTH,
  normaliseBankNumber,
} from '@domain/bankDetails';
import type { PaymentDetailsInput } from '@domain/contracts';
import { MAX_NAME_LENGTH } from '@domain/names';
import { buildTextSchema } from '@ui/shared/validation/schemas';

/** The server stores a blank optional field as null. */
export type PaymentDetailsValues = Record<keyof PaymentDetailsInput, string>;

function buildBankNumberSchema(pattern: RegExp, message: string): z.ZodString {
  return z
    .string()
    .overwrite(normaliseBankNumber)
    .refine(bankNumber => bankNumber === '' || pattern.test(bankNumber), message);
}

/** Checks presence and length. The IBAN's checksum and the link's syntax are left to the server. */
export function buildPaymentDetailsSchema(): z.ZodType<PaymentDetailsValues, PaymentDetailsValues> {
  return z
    .object({
      accountName: buildTextSchema(MAX_NAME_LENGTH).min(
        1,
        t('settings.paymentForm.accountNameRequired'),
      ),
      sortCode: buildBankNumberSchema(/^\d{6}$/, t('forms.fieldErrors.sort_code_invalid')),
      accountNumber: buildBankNumberSchema(
        /^\d{8}$/,
        t('forms.fieldErrors.account_number_invalid'),
      ),
      iban: buildBankNumberSchema(
        /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/,
        t('forms.fieldErrors.iban_invalid'),
      ),
      paymentLinkUrl: buildTextSchema(MAX_PAYMENT_LINK_LENGTH),
      referenceHint: buildTextSchema(MAX_REFERENCE_LENGTH),
    })
    .refine(({ sortCode, accountNumber }) => sortCode || !accountNumber, {
      path: ['sortCode'],
      error: t('forms.fieldErrors.sort_code_required'),
    })
    .refine(({ sortCode, accountNumber }) => accountNumber || !sortCode, {
      path: ['accountNumber'],
      error: t('forms.fieldErrors.account_number_required'),
    })
    .refine(({ accountNumber, iban, paymentLinkUrl }) => accountNumber || iban || paymentLinkUrl, {
      path: ['accountNumber'],
      error: t('forms.fieldErrors.payment_method_required'),
    });
}
