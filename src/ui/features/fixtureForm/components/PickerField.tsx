import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import {
  FieldFrame,
  getInputBoxStyle,
  Icon,
  type IconName,
  Text,
  Touchable,
} from '@ui/shared/components';
import { fontFamilies } from '@ui/shared/theme';

type PickerFieldProps = { label: string; value: string; icon: IconName; onPress: () => void };

/** A button that looks like an input, and opens a picker. */
export function PickerField({ label, value, icon, onPress }: PickerFieldProps): ReactNode {
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label}>
      <Touchable
        label={`${label}, ${value}`}
        onPress={handlePress}
        style={[getInputBoxStyle({ hasError: false }), styles.box]}
      >
        <Icon name={icon} size={20} color="primary" />
        <Text variant="label" style={styles.value}>
          {value}
        </Text>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 0 },
  value: { fontFamily: fontFamilies.semiBold },
});
