import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFixtureList } from '@data/queries/fixtures';
import type { Squad } from '@domain/contracts';
import { findFixtureToPay, getOwnDebtPence, isAwaitingReply, sumOwnClaims } from '@domain/home';
import { formatPence } from '@domain/money';
import { formatDate } from '@ui/shared/format/dates';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';

import { describePlayerBalance } from '../describeBalance';
import { FixtureShortcut } from './FixtureShortcut';
import { PlayerHeroCard } from './PlayerHeroCard';
import { SquadCard } from './SquadCard';

type PlayerSquadCardProps = { squad: Squad; isHero: boolean };

export function PlayerSquadCard({ squad, isHero }: PlayerSquadCardProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { nextFixture } = squad;
  // `squad` holds only the total debt, which is usually for a fixture already played.
  const fixtures = useFixtureList(squad.id).data ?? (nextFixture ? [nextFixture] : []);
  const fixtureToPay = findFixtureToPay(fixtures);
  const CardComponent = isHero ? PlayerHeroCard : SquadCard;

  return (
    <CardComponent
      squad={squad}
      balance={describePlayerBalance(squad.owedPence, sumOwnClaims(fixtures))}
    >
      {nextFixture && isAwaitingReply(nextFixture, now) && (
        <FixtureShortcut
          fixtureId={nextFixture.id}
          icon="calendar-question"
          message={t('home.replyPrompt')}
          actionLabel={t('home.reply')}
        />
      )}
      {fixtureToPay && (
        <FixtureShortcut
          fixtureId={fixtureToPay.id}
          icon="cash-clock"
          message={t('home.paymentPrompt', {
            amount: formatPence(getOwnDebtPence(fixtureToPay)),
            date: formatDate(fixtureToPay.kickoffAt),
          })}
          actionLabel={t('home.pay')}
        />
      )}
    </CardComponent>
  );
}
