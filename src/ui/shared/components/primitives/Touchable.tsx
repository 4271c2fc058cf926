import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

type TouchableProps = Omit<PressableProps, 'aria-label' | 'accessibilityLabel' | 'style'> & {
  label: string;
  style?: ViewProps['style'];
};

/** The base of every control: it requires an accessibility label, and shows press feedback. */
export function Touchable({ label, role = 'button', style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
