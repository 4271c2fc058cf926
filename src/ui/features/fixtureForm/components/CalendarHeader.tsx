import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, IconButton, Row, Text } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

/** The props that react-native-calendars passes to `customHeader`, which it leaves untyped. */
type CalendarHeaderProps = {
  month: { toString: (pattern: string) => string };
  addMonth: (monthCount: number) => void;
};

export function CalendarHeader({ month, addMonth }: CalendarHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={styles.header}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          size={28}
          color="primary"
          label={t('fixtureForm.schedule.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Text variant="heading" role="heading">
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-right"
          size={28}
          color="primary"
          label={t('fixtureForm.schedule.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </Row>
      <View aria-hidden style={styles.weekdays}>
        {t('fixtureForm.schedule.weekdays', { returnObjects: true }).map(weekday => (
          <Text
            key={weekday}
            variant="badge"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {weekday}
          </Text>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The top padding keeps the buttons clear of the sheet's drag area.
  header: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1 },
});
