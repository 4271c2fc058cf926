import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';

import { Text, Touchable } from '@ui/shared/components';
import { colors, heights, radii } from '@ui/shared/theme';

type CalendarDayProps = Pick<CalendarProps, 'marking' | 'state' | 'onPress'> & { date?: DateData };

export function CalendarDay({ date, marking = {}, state, onPress }: CalendarDayProps): ReactNode {
  const { t } = useTranslation();
  if (date === undefined) {
    return null;
  }
  const { selected: isSelected = false, today: isToday, marked: hasFixture } = marking;
  const labelParts = [
    format(parseISO(date.dateString), 'EEEE d MMMM yyyy'),
    isToday && t('dates.today'),
    hasFixture && t('fixtureForm.schedule.hasFixture'),
  ];
  // The library reports the days of adjacent months as disabled, but they can be selected.
  const textColor = state === 'disabled' ? 'textPlaceholder' : 'textPrimary';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress?.(date)}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text
        variant={state === 'disabled' ? 'body' : 'label'}
        color={isSelected ? 'onPrimary' : textColor}
      >
        {date.day}
      </Text>
      {hasFixture && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    width: heights.touchTarget,
    height: heights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.input,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: 3,
    width: 5,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  selectedDot: { backgroundColor: colors.onPrimary },
});
