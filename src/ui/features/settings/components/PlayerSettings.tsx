import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Squad } from '@domain/contracts';
import { SquadIdentityCard } from '@ui/features/squadForm/components/SquadIdentityCard';
import { ActionRow, Badge, CardList, Row, Section } from '@ui/shared/components';

import { LeaveSquadSheet } from './LeaveSquadSheet';
import { ScheduleCard } from './ScheduleCard';

export function PlayerSettings({ squad }: { squad: Squad }): ReactNode {
  const { t } = useTranslation();
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);

  return (
    <>
      <SquadIdentityCard name={squad.name} sport={squad.sport} feePence={squad.defaultFeePence} />
      <Section title={t('settings.schedule.title')}>
        <ScheduleCard
          leadHours={squad.reminderLeadHours}
          description={t('settings.schedule.playerAudience', { name: squad.organiserName })}
        >
          <Row canWrap>
            {squad.reminderLeadHours.map(hours => (
              <Badge
                key={hours}
                icon="bell-outline"
                size="large"
                label={t('settings.schedule.hours', { hours })}
              />
            ))}
          </Row>
        </ScheduleCard>
      </Section>
      <Section title={t('settings.squadSection')}>
        <CardList>
          <ActionRow
            icon="exit-run"
            label={t('settings.leave.action')}
            variant="destructive"
            onPress={() => setIsLeaveSheetOpen(true)}
          />
        </CardList>
      </Section>
      <LeaveSquadSheet
        squad={squad}
        isOpen={isLeaveSheetOpen}
        onClose={() => setIsLeaveSheetOpen(false)}
      />
    </>
  );
}
