import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@ui/shared/theme';

import { PitchMarkings } from '../graphics/PitchMarkings';

type HeroCardProps = ViewProps & { sport: string };

/** The deep green card with the markings of the squad's sport. */
export function HeroCard({ sport, style, children, ...props }: HeroCardProps): ReactNode {
  return (
    <View style={[styles.card, style]} {...props}>
      <PitchMarkings sport={sport} top={-60} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.header,
  },
});
