import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@ui/shared/theme';

import { Avatar } from './Avatar';
import { Text } from './Text';

const MAX_VISIBLE_COUNT = 3;

type AvatarStackProps = {
  people: { id: string; name: string }[];
  background?: 'surface' | 'headerInset';
};

export function AvatarStack({ people, background = 'surface' }: AvatarStackProps): ReactNode {
  const hiddenCount = people.length - MAX_VISIBLE_COUNT;
  return (
    <View aria-hidden style={styles.stack}>
      {people.slice(0, MAX_VISIBLE_COUNT).map(person => (
        <View key={person.id} style={[styles.ring, { backgroundColor: colors[background] }]}>
          <Avatar id={person.id} name={person.name} size={28} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text
          variant="caption"
          color={background === 'surface' ? 'textSecondary' : 'onHeaderSecondary'}
          style={styles.hiddenCount}
        >
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm },
  ring: { marginLeft: -spacing.sm, padding: 2, borderRadius: radii.pill },
  hiddenCount: { marginLeft: spacing.xs },
});
