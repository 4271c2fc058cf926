import { t } from 'i18next';

import type { Squad } from '@domain/contracts';
import { getFirstName } from '@domain/names';
import type { IconName } from '@ui/shared/components';

/** `squad` is a player's, so its `owedPence` and `claimCount` cover their own rows only. */
export function describeOwnBalance(squad: Squad): { icon: IconName; message: string } {
  const name = getFirstName(squad.organiserName);
  if (squad.owedPence === 0) {
    return { icon: 'check-circle', message: t('squad.ownBalance.paidUp') };
  }
  if (squad.claimCount > 0) {
    const message = t('squad.ownBalance.claimed', { name, count: squad.claimCount });
    return { icon: 'timer-sand', message };
  }
  return { icon: 'bank-outline', message: t('squad.ownBalance.unpaid', { name }) };
}
