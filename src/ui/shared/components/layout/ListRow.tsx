import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { heights, spacing } from '@ui/shared/theme';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { Column, Row } from './Flex';

type ListRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** The text of `leading` and `trailing`, for the accessibility label of a pressable row. */
  accessibilityDetail?: string;
  /** A second control, rendered beside the pressable area instead of inside it. */
  control?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  accessibilityDetail,
  control,
  hasChevron = false,
  onPress,
}: ListRowProps): ReactNode {
  const label = [title, subtitle, accessibilityDetail].filter(Boolean).join(', ');
  const content = (
    <>
      {leading}
      <Row isFlexible>
        <Row isFlexible canWrap style={styles.textsAndTrailing}>
          <Column style={styles.texts}>
            <Text variant="label">{title}</Text>
            {subtitle !== undefined && (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </Column>
          {trailing}
        </Row>
        {hasChevron && <Icon name="chevron-right" color="iconMuted" />}
      </Row>
    </>
  );

  return (
    <Row gap="xs" style={styles.row}>
      {onPress ? (
        <Touchable label={label} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14 },
  textsAndTrailing: { rowGap: spacing.xs },
  // `trailing` wraps below the texts if it would leave them less than this width.
  texts: { flexGrow: 1, flexBasis: 90 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: heights.row,
    paddingVertical: spacing.sm,
  },
});
