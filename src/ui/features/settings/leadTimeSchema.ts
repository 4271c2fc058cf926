import { t } from 'i18next';
import { z } from 'zod';

import { MAX_LEAD_HOURS } from '@domain/leadTimes';

/** Returns a schema that converts typed hours, such as `36` or `36 h`, to a new lead time. */
export function buildLeadTimeSchema(
  existingLeadHours: number[],
): z.ZodType<{ hours: number }, { hours: string }> {
  const rangeMessage = t('settings.schedule.outOfRange', { maxHours: MAX_LEAD_HOURS });
  return z.object({
    hours: z
      .string()
      .trim()
      .regex(/^\d+\s*(h|hrs?|hours?)?$/i, rangeMessage)
      .transform(text => parseInt(text, 10))
      .refine(hours => hours >= 1 && hours <= MAX_LEAD_HOURS, rangeMessage)
      .refine(hours => !existingLeadHours.includes(hours), t('settings.schedule.duplicate')),
  });
}
