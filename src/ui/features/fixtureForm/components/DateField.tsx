import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';

import type { FixtureSummary } from '@domain/contracts';
import { Icon, Row, Sheet, Text } from '@ui/shared/components';
import { formatDate } from '@ui/shared/format/dates';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { colors, spacing } from '@ui/shared/theme';

import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';
import { PickerField } from './PickerField';

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: colors.surface, weekVerticalMargin: 1 };

type DateFieldProps = {
  timestamp: number;
  /** The calendar marks the day of each one that is not cancelled. */
  otherFixtures: FixtureSummary[];
  onChange: (timestamp: number) => void;
};

function buildMarkedDates(
  selectedAt: number,
  now: number,
  fixtures: FixtureSummary[],
): CalendarProps['markedDates'] {
  const markings = [
    { timestamp: selectedAt, selected: true },
    { timestamp: now, today: true },
    ...fixtures
      .filter(({ status }) => status !== 'cancelled')
      .map(({ kickoffAt }) => ({ timestamp: kickoffAt, marked: true })),
  ];
  const markedDates: CalendarProps['markedDates'] = {};
  for (const { timestamp, ...marking } of markings) {
    const isoDate = formatIsoDate(timestamp);
    markedDates[isoDate] = { ...markedDates[isoDate], ...marking };
  }
  return markedDates;
}

function formatIsoDate(timestamp: number): string {
  return format(timestamp, 'yyyy-MM-dd');
}

/** Edits the date of `timestamp`, and keeps its local time. */
export function DateField({ timestamp, otherFixtures, onChange }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('fixtureForm.schedule.date');

  function selectDay({ year, month, day }: DateData): void {
    onChange(set(timestamp, { year, month: month - 1, date: day }).getTime());
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        icon="calendar-blank-outline"
        value={formatDate(timestamp)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} label={label} onClose={() => setIsOpen(false)}>
        <Calendar
          enableSwipeMonths
          disableMonthChange
          firstDay={MONDAY}
          current={formatIsoDate(timestamp)}
          markedDates={buildMarkedDates(timestamp, now, otherFixtures)}
          customHeader={CalendarHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={styles.calendar}
          onDayPress={selectDay}
        />
        <Row aria-hidden justify="center">
          <Icon name="circle" size={7} color="primary" />
          <Text variant="caption" color="textSecondary">
            {t('fixtureForm.schedule.hasFixture')}
          </Text>
        </Row>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The margin fits seven touch targets across a 320 pt screen.
  // The height fits six weeks, so the month buttons do not move between months.
  calendar: { minHeight: 376, marginHorizontal: -spacing.gutter },
});
