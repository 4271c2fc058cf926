import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Squad } from '@domain/contracts';
import { findGuardConflicts } from '@domain/leadTimes';
import { Chip, ChipGroup, Notice, Section, Sheet, SyncBadge } from '@ui/shared/components';

import { useScheduleEditor } from '../hooks/useScheduleEditor';
import { useUnsyncedSquadFields } from '../hooks/useUnsyncedSquadFields';
import { LeadTimeForm } from './LeadTimeForm';
import { ScheduleCard } from './ScheduleCard';

export function ScheduleEditor({ squad }: { squad: Squad }): ReactNode {
  const { t } = useTranslation();
  const editor = useScheduleEditor(squad);
  const isUnsynced = useUnsyncedSquadFields(squad.id).includes('reminderLeadHours');
  const leadHours = squad.reminderLeadHours;
  const conflicts = findGuardConflicts(leadHours);

  function addLeadTime(hours: number): void {
    editor.toggleLeadTime(hours);
    editor.closeAddSheet();
  }

  return (
    <Section title={t('settings.schedule.title')} trailing={isUnsynced && <SyncBadge />}>
      <ScheduleCard leadHours={leadHours} description={t('settings.schedule.organiserAudience')}>
        <ChipGroup>
          {editor.leadHourOptions.map(hours => (
            <Chip
              key={hours}
              role="checkbox"
              label={t('settings.schedule.hours', { hours })}
              isSelected={leadHours.includes(hours)}
              onPress={() => editor.toggleLeadTime(hours)}
            />
          ))}
          <Chip icon="plus" label={t('settings.schedule.add')} onPress={editor.openAddSheet} />
        </ChipGroup>
        {conflicts.length > 0 && (
          <Notice
            icon="timer-alert-outline"
            tone="warning"
            title={conflicts
              .map(conflict => t('settings.schedule.conflictTitle', conflict))
              .join('\n')}
            message={t('settings.schedule.conflictMessage')}
          />
        )}
      </ScheduleCard>
      <Sheet
        isOpen={editor.isAddSheetOpen}
        label={t('settings.schedule.addTitle')}
        onClose={editor.closeAddSheet}
      >
        <LeadTimeForm existingLeadHours={leadHours} onAdd={addLeadTime} />
      </Sheet>
    </Section>
  );
}
