import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '@ui/shared/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  size?: 'regular' | 'large';
};

export function Badge({ label, tone = 'neutral', icon, size = 'regular' }: BadgeProps): ReactNode {
  const { content, container } = tones[tone];
  return (
    <View style={[styles.badge, styles[size], { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text variant={size === 'large' ? 'caption' : 'badge'} color={content} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    borderRadius: radii.pill,
  },
  regular: { paddingVertical: spacing.xs, paddingHorizontal: 10 },
  large: { paddingVertical: 6, paddingHorizontal: spacing.md },
});
