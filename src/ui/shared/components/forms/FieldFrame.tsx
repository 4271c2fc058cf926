import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { colors, heights, radii, spacing } from '@ui/shared/theme';

import { Column, Row } from '../layout/Flex';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

export type FieldFrameProps = { label: string; hint?: string; error?: string };

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  return (
    <Column style={styles.field}>
      <Text aria-hidden variant="caption" color="textSecondary">
        {label}
      </Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle-outline" size={18} color="errorText" />
      <Text role="alert" accessibilityLiveRegion="polite" variant="caption" color="errorText">
        {message}
      </Text>
    </Row>
  );
}

type InputState = { isFocused?: boolean; hasError: boolean };

/** Returns the bordered box that every kind of input shares. */
export function getInputBoxStyle({ isFocused, hasError }: InputState): ViewProps['style'] {
  return [styles.box, (isFocused || hasError) && styles.highlighted, hasError && styles.invalid];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: heights.input,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surface,
  },
  // The padding shrinks by the border's extra width, so the content does not move.
  highlighted: {
    paddingHorizontal: 13,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  invalid: { borderColor: colors.errorText },
});
