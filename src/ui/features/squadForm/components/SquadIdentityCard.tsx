import { t } from 'i18next';
import type { ReactNode } from 'react';

import { formatPence } from '@domain/money';
import { Column, HeroCard, IconTile, Row, Text } from '@ui/shared/components';
import { getSportStyle } from '@ui/shared/theme/sports';

type SquadIdentityCardProps = { name: string; sport: string; feePence: number | null };

function describeFee(feePence: number): string {
  return feePence === 0
    ? t('squadForm.free')
    : t('squadForm.feePerPlayer', { fee: formatPence(feePence) });
}

export function SquadIdentityCard({ name, sport, feePence }: SquadIdentityCardProps): ReactNode {
  const details = feePence === null ? [sport] : [sport, describeFee(feePence)];
  return (
    <HeroCard sport={sport}>
      <Row gap="md">
        <IconTile icon={getSportStyle(sport).icon} tone="accent" size={56} />
        <Column isFlexible>
          <Text variant="heading" color="onHeader" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="onHeaderSecondary">
            {details.join(' · ')}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
