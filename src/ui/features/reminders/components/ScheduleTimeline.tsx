import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScheduleStep, ScheduleStepStatus } from '@domain/reminderLog';
import { Column, Icon, type IconName, Row, Text } from '@ui/shared/components';
import { type ColorName, colors, radii, spacing } from '@ui/shared/theme';

import { describeTrigger, formatStepLabel } from '../describeReminders';

/** More labels than this fit on a 320 pt screen only in their compact form. */
const MAX_FULL_LABEL_COUNT = 6;

type MarkerStyle = { fill: ColorName; icon?: { name: IconName; color: ColorName } };

const MARKERS_BY_STATUS: Record<ScheduleStepStatus, MarkerStyle> = {
  done: { fill: 'onHeaderAccent', icon: { name: 'check', color: 'header' } },
  skipped: { fill: 'headerOverlay', icon: { name: 'minus', color: 'onHeaderSecondary' } },
  next: { fill: 'onHeader', icon: { name: 'bell', color: 'header' } },
  upcoming: { fill: 'headerOverlay' },
};

type StepMarkerProps = { status: ScheduleStepStatus; isFirst: boolean; isLast: boolean };

function StepMarker({ status, isFirst, isLast }: StepMarkerProps): ReactNode {
  const { fill, icon } = MARKERS_BY_STATUS[status];
  return (
    <View style={styles.track}>
      <View style={[styles.connector, isFirst && styles.hidden]} />
      <Row justify="center" style={[styles.marker, { backgroundColor: colors[fill] }]}>
        {icon && <Icon {...icon} size={15} />}
      </Row>
      <View style={[styles.connector, isLast && styles.hidden]} />
    </View>
  );
}

export function ScheduleTimeline({ steps }: { steps: ScheduleStep[] }): ReactNode {
  const { t } = useTranslation();
  const isCompact = steps.length > MAX_FULL_LABEL_COUNT;
  return (
    <View style={styles.timeline}>
      {steps.map(({ offsetHours, status }, index) => (
        <Column
          key={offsetHours}
          accessible
          role="group"
          aria-label={`${describeTrigger(offsetHours)}: ${t(`reminders.stepStatus.${status}`)}`}
          isFlexible
          gap="xs"
        >
          <StepMarker status={status} isFirst={index === 0} isLast={index === steps.length - 1} />
          <Text
            variant="badge"
            color={status === 'next' ? 'onHeader' : 'onHeaderSecondary'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatStepLabel(offsetHours, isCompact)}
          </Text>
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  track: { flexDirection: 'row', alignItems: 'center' },
  connector: { flex: 1, height: 2, backgroundColor: colors.headerOverlay },
  hidden: { opacity: 0 },
  marker: { width: 22, height: 22, borderRadius: radii.pill },
});
