import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FixtureSummary } from '@domain/contracts';
import { DEFAULT_DURATION_MIN, DURATION_RANGE } from '@domain/fixtureDraft';
import {
  FieldFrame,
  getInputBoxStyle,
  Icon,
  Notice,
  Row,
  Section,
  Text,
} from '@ui/shared/components';
import { formatTime } from '@ui/shared/format/dates';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { colors } from '@ui/shared/theme';

import type { FixtureForm } from '../hooks/useFixtureForm';
import { isIntegerInRange } from '../schema';
import { DateField } from './DateField';
import { FieldPair } from './FieldPair';
import { StepperField } from './StepperField';
import { TimeField } from './TimeField';

const DURATION_STEP_MIN = 15;

type ScheduleSectionProps = {
  form: FixtureForm;
  otherFixtures: FixtureSummary[];
  pastKickoffWarning: string;
};

export function ScheduleSection({
  form,
  otherFixtures,
  pastKickoffWarning,
}: ScheduleSectionProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { value: kickoffAt, onChange } = useController({ control, name: 'kickoffAt' }).field;
  const durationText = useWatch({ control, name: 'durationMin' });
  const now = useCurrentTime([kickoffAt]);

  return (
    <Section title={t('fixtureForm.schedule.title')}>
      <FieldPair>
        <DateField timestamp={kickoffAt} otherFixtures={otherFixtures} onChange={onChange} />
        <TimeField timestamp={kickoffAt} onChange={onChange} />
      </FieldPair>
      {kickoffAt <= now && (
        <Notice
          tone="warning"
          icon="history"
          title={t('fixtureForm.schedule.pastKickoff')}
          message={pastKickoffWarning}
        />
      )}
      <FieldPair>
        <StepperField
          form={form}
          name="durationMin"
          label={t('fixtureForm.duration.label')}
          decrementLabel={t('fixtureForm.duration.decrement')}
          incrementLabel={t('fixtureForm.duration.increment')}
          range={DURATION_RANGE}
          step={DURATION_STEP_MIN}
          startValue={DEFAULT_DURATION_MIN}
        />
        {isIntegerInRange(durationText, DURATION_RANGE) && (
          <EndTime timestamp={kickoffAt + Number(durationText) * millisecondsInMinute} />
        )}
      </FieldPair>
    </Section>
  );
}

function EndTime({ timestamp }: { timestamp: number }): ReactNode {
  const { t } = useTranslation();
  const label = t('fixtureForm.duration.endTime');
  const time = formatTime(timestamp);
  return (
    <FieldFrame label={label}>
      <Row
        accessible
        role="group"
        aria-label={`${label}, ${time}`}
        style={[getInputBoxStyle({ hasError: false }), styles.readOnly]}
      >
        <Icon name="flag-checkered" size={20} color="textSecondary" />
        <Text variant="label" color="textSecondary">
          {time}
        </Text>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  readOnly: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
});
