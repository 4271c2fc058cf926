import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone, tones } from '@ui/shared/theme';

import { Icon, type IconName } from './Icon';

type IconTileProps = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'primary', size = 44 }: IconTileProps): ReactNode {
  const { content, container } = tones[tone];
  const dimensions = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, dimensions, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
