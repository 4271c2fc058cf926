import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '@platform/context';
import { FormTextField, IconButton } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { type FixtureForm, USER_EDIT_OPTIONS } from '../hooks/useFixtureForm';
import type { IntegerRange } from '../schema';

type StepperFieldProps = {
  form: FixtureForm;
  name: 'capacity' | 'durationMin';
  label: string;
  decrementLabel: string;
  incrementLabel: string;
  placeholder?: string;
  range: IntegerRange;
  step: number;
  /** The value that either button sets while the field holds no number. */
  startValue: number;
};

/** An integer that is typed, or moved to the adjacent multiple of `step` with two buttons. */
export function StepperField({
  form,
  name,
  decrementLabel,
  incrementLabel,
  range,
  step,
  startValue,
  ...fieldProps
}: StepperFieldProps): ReactNode {
  const { haptics } = usePlatform();

  function stepValue(direction: 1 | -1): void {
    const value = Number.parseInt(form.getValues(name), 10);
    const stepCount = direction === 1 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
    const nextValue = Number.isNaN(value) ? startValue : stepCount * step;
    const clampedValue = Math.min(range.max, Math.max(range.min, nextValue));
    form.setValue(name, String(clampedValue), USER_EDIT_OPTIONS);
    haptics.playSelection();
  }

  return (
    <FormTextField
      selectTextOnFocus
      control={form.control}
      name={name}
      inputMode="numeric"
      enterKeyHint="done"
      style={styles.input}
      leading={
        <View style={styles.button}>
          <IconButton
            icon="minus"
            size={20}
            color="primary"
            label={decrementLabel}
            onPress={() => stepValue(-1)}
          />
        </View>
      }
      trailing={
        <View style={styles.button}>
          <IconButton
            icon="plus"
            size={20}
            color="primary"
            label={incrementLabel}
            onPress={() => stepValue(1)}
          />
        </View>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center' },
  // The buttons extend over the field's padding, so the placeholder fits on a 320 pt screen.
  button: { zIndex: 1, marginHorizontal: -spacing.lg },
});
