import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimePickerProps } from '@platform/types';
import { Column, Text, Touchable } from '@ui/shared/components';
import { colors, radii } from '@ui/shared/theme';

const UNITS = [
  { unit: 'hours', label: 'Hour', options: Array.from({ length: 24 }, (_, index) => index) },
  {
    unit: 'minutes',
    label: 'Minute',
    options: Array.from({ length: 12 }, (_, index) => index * 5),
  },
] as const;

export function FakeTimePicker({ value, onChange }: TimePickerProps): ReactNode {
  return UNITS.map(({ unit, label, options }) => (
    <Column key={unit} role="radiogroup" aria-label={label} gap="xs">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={styles.grid}>
        {options.map(option => {
          const isSelected = value[unit] === option;
          const digits = String(option).padStart(2, '0');
          return (
            <Touchable
              key={option}
              role="radio"
              label={digits}
              aria-checked={isSelected}
              onPress={() => onChange({ ...value, [unit]: option })}
              style={[styles.cell, isSelected && styles.selectedCell]}
            >
              <Text variant="label" color={isSelected ? 'onPrimary' : 'textPrimary'} isTabular>
                {digits}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Column>
  ));
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  cell: { width: `${100 / 6}%`, height: 44, alignItems: 'center', justifyContent: 'center' },
  selectedCell: { borderRadius: radii.input, backgroundColor: colors.primary },
});
