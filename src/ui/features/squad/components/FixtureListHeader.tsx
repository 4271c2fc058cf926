import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listSetupSteps } from '@domain/squadSetup';
import { Column, Section } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import type { FixtureSchedule } from '../hooks/useFixtureSchedule';
import { useCurrentSquad } from '../SquadContext';
import { OrganiserSummary } from './OrganiserSummary';
import { PlayerSummary } from './PlayerSummary';
import { SetupChecklist } from './SetupChecklist';
import { UpcomingSection } from './UpcomingSection';

/** Everything above the past fixtures. */
export function FixtureListHeader({ schedule }: { schedule: FixtureSchedule }): ReactNode {
  const { t } = useTranslation();
  const squad = useCurrentSquad();
  const isOrganiser = squad.role === 'organiser';
  const remainingSteps = listSetupSteps(squad, schedule.hasFixtures).filter(step => !step.isDone);
  return (
    <Column gap="lg" style={styles.header}>
      {isOrganiser ? <OrganiserSummary /> : <PlayerSummary />}
      {isOrganiser && remainingSteps.length > 0 && <SetupChecklist steps={remainingSteps} />}
      <UpcomingSection schedule={schedule} />
      {schedule.pastFixtures.length > 0 && <Section title={t('squad.past')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter },
});
