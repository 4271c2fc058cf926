import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { heights } from '@ui/shared/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type TextButtonProps = { label: string; onPress: () => void; accessibilityLabel?: string };

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
}: TextButtonProps): ReactNode {
  return (
    <Touchable label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Text variant="labelSmall" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: heights.touchTarget,
    minHeight: heights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
