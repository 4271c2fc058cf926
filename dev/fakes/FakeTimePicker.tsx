import type { ReactNode } from 'react';

import type { TimePickerProps } from '@platform/types';
import { Chip, ChipGroup, Column, Text } from '@ui/shared/components';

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
    <Column key={unit} role="radiogroup" aria-label={label}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <ChipGroup>
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            label={String(option).padStart(2, '0')}
            isSelected={value[unit] === option}
            onPress={() => onChange({ ...value, [unit]: option })}
          />
        ))}
      </ChipGroup>
    </Column>
  ));
}
