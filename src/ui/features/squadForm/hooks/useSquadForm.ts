import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Squad } from '@domain/contracts';
import { formatDecimalPounds } from '@domain/money';
import { MAX_NAME_LENGTH } from '@domain/names';
import { LISTED_SPORTS } from '@ui/shared/theme/sports';
import { buildFeeSchema, buildTextSchema } from '@ui/shared/validation/schemas';

export type SquadFormOutput = Pick<Squad, 'name' | 'sport' | 'defaultFeePence'>;

/** Fields have their API names, which the server's errors use. The fee is typed in pounds. */
type SquadFormInput = Record<keyof SquadFormOutput, string>;

export type SquadFormState = UseFormReturn<SquadFormInput, unknown, SquadFormOutput>;

function buildSquadSchema(): z.ZodType<SquadFormOutput, SquadFormInput> {
  return z.object({
    name: buildTextSchema(MAX_NAME_LENGTH).min(1, t('squadForm.nameRequired')),
    sport: buildTextSchema(MAX_NAME_LENGTH).min(1, t('squadForm.sportRequired')),
    defaultFeePence: buildFeeSchema(),
  });
}

export function useSquadForm(squad?: Squad): SquadFormState {
  return useForm<SquadFormInput, unknown, SquadFormOutput>({
    resolver: zodResolver(buildSquadSchema()),
    defaultValues: {
      name: squad?.name ?? '',
      sport: squad?.sport ?? LISTED_SPORTS[0],
      defaultFeePence: squad ? formatDecimalPounds(squad.defaultFeePence) : '',
    },
  });
}
