import { t } from 'i18next';
import { z } from 'zod';

import { parseFee } from '@domain/money';

/** Returns a schema that trims text and checks its length. */
export function buildTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, t('forms.tooLong', { maxLength }));
}

/** Returns a schema that converts typed pounds to pence. */
export function buildFeeSchema(): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseFee(text);
    if ('error' in result) {
      context.addIssue(t(`forms.feeErrors.${result.error}`));
      return z.NEVER;
    }
    return result.pence;
  });
}
