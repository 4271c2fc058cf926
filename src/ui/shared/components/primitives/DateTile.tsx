import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '@ui/shared/theme';

import { Text } from './Text';

type DateTileProps = { timestamp: number; isUpcoming: boolean };

export function DateTile({ timestamp, isUpcoming }: DateTileProps): ReactNode {
  const { content, container } = isUpcoming ? tones.primary : tones.neutral;
  return (
    <View style={[styles.tile, { backgroundColor: colors[container] }]}>
      <Text variant="badge" color={content}>
        {format(timestamp, 'MMM').toUpperCase()}
      </Text>
      <Text variant="heading" color={content}>
        {format(timestamp, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 48,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.input,
  },
});
