import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@ui/shared/components';
import { colors, heights, radii, spacing } from '@ui/shared/theme';

type AvailabilityOptionProps = {
  availability: 'in' | 'out';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export function AvailabilityOption({
  availability,
  isSelected,
  isDisabled = false,
  onPress,
}: AvailabilityOptionProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`player.availability.${availability}`);
  const unselectedColor = isDisabled ? 'textSecondary' : 'textPrimary';
  const contentColor = isSelected ? 'onPrimary' : unselectedColor;

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles[availability], isDisabled && styles.disabled]}
    >
      <Icon name={availability === 'in' ? 'check' : 'close'} size={20} color={contentColor} />
      <Text variant="label" color={contentColor}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: heights.button,
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.outlineStrong,
  },
  in: { borderColor: colors.primary, backgroundColor: colors.primary },
  out: { borderColor: colors.neutralText, backgroundColor: colors.neutralText },
  disabled: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
});
