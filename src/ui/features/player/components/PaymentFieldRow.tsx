import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, Touchable } from '@ui/shared/components';
import { useCopyText } from '@ui/shared/hooks/useCopyText';
import { heights, spacing } from '@ui/shared/theme';

import type { PaymentField } from '../listPaymentFields';

export function PaymentFieldRow({ name, value, formattedValue }: PaymentField): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const label = t(`player.details.${name}.label`);

  return (
    <Touchable
      label={t(`player.details.${name}.copy`, { value: formattedValue })}
      onPress={() => copyText(label, value)}
      style={styles.row}
    >
      <Row isFlexible canWrap justify="space-between" style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="label" isTabular style={styles.value}>
          {formattedValue}
        </Text>
      </Row>
      <Icon name="content-copy" size={20} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: heights.touchTarget,
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
  },
  texts: { rowGap: 0 },
  value: { maxWidth: '100%' },
});
