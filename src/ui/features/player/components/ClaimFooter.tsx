import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Fixture } from '@domain/contracts';
import { Button, ScreenFooter } from '@ui/shared/components';

import type { PlayerPayment } from '../describePlayerPayment';
import { usePlayerActions } from '../hooks/usePlayerActions';

type ClaimFooterProps = { fixture: Fixture; payment: PlayerPayment };

export function ClaimFooter({
  fixture,
  payment: { status, attendee },
}: ClaimFooterProps): ReactNode {
  const { t } = useTranslation();
  const { claimPayment } = usePlayerActions(fixture, attendee);
  if (status !== 'unpaid' && status !== 'payableInAdvance') {
    return null;
  }
  return (
    <ScreenFooter>
      <Button
        label={t('player.claim')}
        variant={status === 'unpaid' ? 'primary' : 'secondary'}
        onPress={claimPayment}
      />
    </ScreenFooter>
  );
}
